import { HARDEST_BAND } from '@english-podcast/core/levels';
import type { ExamTag } from '@english-podcast/core/wire/dictionary';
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
const VERY_OFTEN_SPOKEN = 2500;

/** Affixes whose meaning a learner can work out, with the stem's ending and the bands that they add. */
const AFFIXES: [RegExp, string, number][] = [
  [/ily$/, 'y', 0],
  [/ally$/, '', 0],
  [/ly$/, '', 0],
  [/ly$/, 'le', 0],
  [/iness$/, 'y', 1],
  [/(ness|ful|less|ment)$/, '', 1],
  [/(er|or|able)$/, '', 1],
  [/(er|or|able|ion)$/, 'e', 1],
  [/^(un|non-?|re)/, '', 1],
  [/iz(e|ation)$/, 'is$1', 0],
  [/is(e|ation)$/, 'iz$1', 0],
  [/(?<=...)or(ite|able|hood)?$/, 'our$1', 0],
  [/our(ite|able|hood)?$/, 'or$1', 0],
  [/ter$/, 'tre', 0],
];

function ownBand({ tags, rank, spokenCount, isName }: Draft): number {
  if (spokenCount >= VERY_OFTEN_SPOKEN && !isName) return 0;
  const byRank = RANK_KNOWN_AT_BAND.findIndex((known) => rank <= known);
  const byTag = tags.map((tag) => BAND_OF_TAG[tag]).filter((band) => band < 3 || rank <= RAREST_KNOWN_RANK);
  return Math.min(byRank < 0 ? HARDEST_BAND : byRank, ...byTag);
}

function familyBands(drafts: Drafts, { key, bases }: Draft): number[] {
  const bandOf = (stem: string) => {
    const draft = drafts.get(stem);
    return draft?.senses.length && stem.length > 3 ? ownBand(draft) : HARDEST_BAND;
  };
  return [
    ...bases.map(({ lemma }) => bandOf(lemma)),
    ...AFFIXES.filter(([affix]) => affix.test(key)).map(
      ([affix, ending, added]) => bandOf(key.replace(affix, ending)) + added,
    ),
  ];
}

export function assignBands(drafts: Drafts): void {
  for (const draft of drafts.values()) {
    const words = draft.key.split(' ');
    const wordBands =
      words.length > 1
        ? words
            .map((word) => drafts.get(word))
            .map((word) => (word?.senses.length && !word.key.includes("'") ? ownBand(word) : 0))
        : [];
    const band = Math.min(ownBand(draft), ...(words.length > 1 ? [] : familyBands(drafts, draft)));
    draft.band = Math.max(band, ...wordBands);
  }
}
