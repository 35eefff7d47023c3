import { HARDEST_BAND } from '@english-podcast/core/levels';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { entryOf } from '../dictionary/lookUp';

export type LemmaProfile = Map<string, { count: number; band: number }>;

/** How often each lemma is said. Names and figures are left out, since nobody has to learn them. */
export function lemmaProfile(lines: readonly { tokens: readonly Token[] }[]): LemmaProfile {
  const profile: LemmaProfile = new Map();
  for (const { lemma, isName } of lines.flatMap((line) => line.tokens)) {
    if (!lemma || isName) continue;
    const counted = profile.get(lemma);
    if (counted) counted.count += 1;
    else profile.set(lemma, { count: 1, band: entryOf(lemma)?.band ?? HARDEST_BAND });
  }
  return profile;
}
