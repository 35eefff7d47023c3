import type { Inflection } from './record';

export type WordClass =
  | 'noun'
  | 'plural'
  | 'verb'
  | 'third'
  | 'past'
  | 'ing'
  | 'adjective'
  | 'adverb'
  | 'intensifier'
  | 'determiner'
  | 'subject'
  | 'singularSubject'
  | 'object'
  | 'preposition'
  | 'to'
  | 'modal'
  | 'be'
  | 'have'
  | 'conjunction'
  | 'number'
  | 'interjection'
  | 'pause';

const CLOSED_CLASSES: [WordClass, string][] = [
  [
    'determiner',
    'a an the my your his her its our their every each another no some any this that these those whose several many',
  ],
  ['subject', 'i we they you who'],
  [
    'singularSubject',
    'he she it this that who which what there someone somebody everyone everybody nobody something nothing everything',
  ],
  [
    'object',
    'me him her us them you it this that these those something anything nothing everything myself yourself himself herself itself ourselves themselves',
  ],
  ['to', 'to gonna wanna gotta'],
  ['preposition', 'to of in on at for with from by into about without after before'],
  ['modal', "could would shall should might must cannot let's"],
  ['be', 'be am is are was were been being'],
  ['have', 'have has had having'],
  ['intensifier', 'very so too quite extremely more most less'],
  ['conjunction', 'and or but if because when that so where how why what'],
  ['adverb', 'not there'],
];

/** Function words, whose classes say more about their neighbours than a dictionary's labels do. */
export const FUNCTION_WORDS = new Map<string, WordClass[]>();
for (const [wordClass, words] of CLOSED_CLASSES) {
  for (const word of words.split(' '))
    FUNCTION_WORDS.set(word, [...(FUNCTION_WORDS.get(word) ?? []), wordClass]);
}

const CLASS_OF_POS: Record<string, WordClass> = {
  'n.': 'noun',
  'v.': 'verb',
  'adj.': 'adjective',
  'adv.': 'adverb',
  'prep.': 'preposition',
  'conj.': 'conjunction',
  'pron.': 'object',
  'det.': 'determiner',
  'art.': 'determiner',
  'aux.': 'modal',
  'num.': 'number',
  'int.': 'interjection',
};

export function classOfPos(pos: string): WordClass {
  return CLASS_OF_POS[pos] ?? 'noun';
}

/** For each inflection: the part of speech that takes it, its class, and its usual share of the lemma's uses. */
export const INFLECTIONS: Record<Inflection, { pos: string; wordClass: WordClass; share: number }> = {
  plural: { pos: 'n.', wordClass: 'plural', share: 0.3 },
  third: { pos: 'v.', wordClass: 'third', share: 0.1 },
  past: { pos: 'v.', wordClass: 'past', share: 0.4 },
  ing: { pos: 'v.', wordClass: 'ing', share: 0.2 },
  degree: { pos: 'adj.', wordClass: 'adjective', share: 0.15 },
};
