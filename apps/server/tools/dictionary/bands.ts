import { HARDEST_BAND } from '@english-podcast/core/levels';
import type { ExamTag } from '@english-podcast/core/wire/dictionary';
import { britishSpelling } from './british';
import type { Draft, Drafts } from './drafts';

const BAND_OF_TAG: Record<ExamTag, number> = {
  zk: 0,
  gk: 0,
  cet4: 1,
  cet6: 2,
  ky: 3,
  ielts: 4,
  toefl: 4,
  gre: HARDEST_BAND,
};
/** A learner at each level also knows words this common, whether or not the syllabus lists them. */
const RANK_KNOWN_AT_BAND = [1500, 3000, 5000, 6500, 9000];
/** The IELTS and TOEFL lists run far past what a candidate knows. */
const RAREST_KNOWN_RANK = 14_000;
/** Written corpora miss what is mostly said: the uses in 51 million spoken words that make a word known. */
const SPOKEN_KNOWN_AT_BAND = [2500, 1200, 700, 500, 300];

/** Affixes whose meaning a learner can work out, with the stem's ending and the bands that they add. */
const AFFIXES: [RegExp, string, number][] = [
  [/ily$/, 'y', 0],
  [/ally$/, '', 0],
  [/ly$/, '', 0],
  [/ly$/, 'le', 0],
  [/iness$/, 'y', 1],
  [/(ness|ful|less|ment)$/, '', 1],
  [/(er|or|able)$/, '', 1],
  [/(.)\1er$/, '$1', 1],
  [/wards$/, 'ward', 0],
  [/(er|or|able|ion)$/, 'e', 1],
  [/^(un|non-?|re)/, '', 1],
];

function firstBand(limits: number[], isKnown: (limit: number) => boolean): number {
  const band = limits.findIndex(isKnown);
  return band < 0 ? HARDEST_BAND : band;
}

function ownBand({ tags, rank, spokenCount, naming, senses }: Draft): number {
  const heard = naming === 'rarely' ? spokenCount : 0;
  if (senses[0]?.pos === 'int.' && heard > 100) return 0;
  return Math.min(
    firstBand(RANK_KNOWN_AT_BAND, (limit) => rank <= limit),
    firstBand(SPOKEN_KNOWN_AT_BAND, (limit) => heard >= limit),
    ...tags
      .map((tag) => BAND_OF_TAG[tag])
      .filter((band) => band < BAND_OF_TAG.ky || rank <= RAREST_KNOWN_RANK),
  );
}

function partBand(drafts: Drafts, part: string): number {
  const draft = drafts.get(part);
  return draft ? ownBand(draft) : HARDEST_BAND;
}

function familyBands(drafts: Drafts, { key, bases }: Draft): number[] {
  const parts = key.split('-');
  const bandOf = (stem: string) => {
    const draft = drafts.get(stem);
    return draft?.senses.length && stem.length > 3 ? ownBand(draft) : HARDEST_BAND;
  };
  return [
    bandOf(britishSpelling(key)),
    ...(parts.length > 1 ? [Math.max(...parts.map((part) => partBand(drafts, part))) + 1] : []),
    ...bases.map(({ lemma }) => bandOf(lemma)),
    ...AFFIXES.filter(([affix]) => affix.test(key)).map(
      ([affix, ending, added]) => bandOf(key.replace(affix, ending)) + added,
    ),
  ];
}

/** A phrase is no easier than its hardest word, and a common compound is only a step past it. */
function phraseBand(drafts: Drafts, draft: Draft): number {
  const words = draft.key.split(' ').flatMap((word) => drafts.get(word) ?? []);
  const hardestWord = Math.max(
    0,
    ...words.filter(({ key, senses }) => senses.length > 0 && key !== "one's").map(ownBand),
  );
  return Math.max(hardestWord, Math.min(ownBand(draft), draft.isCommon ? hardestWord + 1 : HARDEST_BAND));
}

export function assignBands(drafts: Drafts): void {
  for (const draft of drafts.values()) {
    draft.band = draft.key.includes(' ')
      ? phraseBand(drafts, draft)
      : Math.min(ownBand(draft), ...familyBands(drafts, draft));
  }
}
