import type { Glossary } from '@english-podcast/core/wire/dictionary';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { entryOf } from './lookUp';

/** The entry of every lemma and phrase in a track, so that a tap needs no request. */
export function glossaryFor(lines: readonly { tokens: readonly Token[] }[]): Glossary {
  const keys = new Set<string>();
  for (const { lemma, phrase } of lines.flatMap((line) => line.tokens)) {
    if (lemma) keys.add(lemma);
    if (phrase) keys.add(phrase);
  }
  const glossary: Glossary = {};
  for (const key of keys) {
    const entry = entryOf(key);
    if (entry) glossary[key] = entry;
  }
  return glossary;
}
