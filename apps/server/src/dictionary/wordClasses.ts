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

type Affinities = Partial<Record<WordClass, number>>;

const NO_VERB: Affinities = { verb: -4, third: -4, modal: -4 };
const AFTER_VERB: Affinities = {
  verb: -2.5,
  third: -3,
  past: -1.5,
  modal: -3,
  determiner: 1,
  object: 1.5,
  preposition: 0.7,
  adverb: 0.7,
  to: 1,
};
const AFTER_NOUN: Affinities = {
  adjective: -1.2,
  determiner: -1,
  preposition: 1,
  be: 1,
  conjunction: 0.5,
  pause: 0.5,
};
const AFTER_SUBJECT: Affinities = {
  noun: -3.5,
  plural: -3.5,
  adjective: -2.5,
  preposition: -2,

  ing: -1,
  past: 1.5,
  modal: 2,
  be: 1.5,
  have: 1.5,
  adverb: 0.5,
  pause: -2,
  determiner: -2,
};

/** How much likelier than usual (as a natural logarithm) each class is straight after another. */
export const AFFINITY: Record<WordClass, Affinities> = {
  determiner: {
    ...NO_VERB,
    noun: 1.5,
    plural: 1.2,
    adjective: 1.5,
    past: -1.2,
    ing: -2.2,
    adverb: -1.5,
    preposition: -3,
    be: -3,
    have: -3,
    pause: -3,
    determiner: -2,
    conjunction: -3,

    subject: -3,
    singularSubject: -3,
    to: -3,
  },
  adjective: {
    ...NO_VERB,
    noun: 1.2,
    plural: 1.2,
    past: -2,
    ing: -1.5,
    adverb: -1,
    determiner: -2,
    object: -2,
  },
  number: { ...NO_VERB, noun: 0.5, plural: 1.5 },
  noun: { ...AFTER_NOUN, verb: -1.8, third: 0.7, noun: -0.2, plural: -0.2, object: -1.5 },
  plural: { ...AFTER_NOUN, verb: 0.7, third: -2.5, noun: -2, plural: -2, object: -1.5 },
  subject: { ...AFTER_SUBJECT, verb: 2, third: -2 },
  singularSubject: { ...AFTER_SUBJECT, verb: -1, third: 2.5 },
  object: { noun: -1.5, plural: -1.5, third: -1, modal: -1, adverb: 0.7, preposition: 0.5, pause: 0.5 },
  verb: AFTER_VERB,
  third: AFTER_VERB,
  past: { ...AFTER_VERB, preposition: 1.2 },
  ing: AFTER_VERB,
  modal: {
    verb: 2.5,
    be: 2,
    have: 2,
    adverb: 1,
    subject: 0.5,
    noun: -2.5,
    plural: -2.5,
    adjective: -2,
    past: -2.5,
    third: -3,
    preposition: -2,
    determiner: -1,
  },
  to: {
    verb: 2.2,
    be: 2,
    have: 2,
    noun: -4,
    plural: -4,
    adjective: -3,
    past: -4,
    third: -4,
    ing: -4,
    determiner: -4,
    preposition: -3,
    modal: -4,
  },
  preposition: {
    ...NO_VERB,
    determiner: 1.2,
    object: 1,
    noun: 0.3,
    plural: 0.5,
    ing: 1,
    past: -2,
    adverb: -1,
    pause: -1.5,
    preposition: -1.5,
    subject: -1.5,
    be: -2,
  },
  be: {
    ...NO_VERB,
    ing: 2,
    past: 1,
    adjective: 1.5,
    adverb: 0.7,
    intensifier: 1,
    determiner: 0.7,
    preposition: 0.5,
    noun: -1,
    plural: -1,
  },
  have: { ...NO_VERB, past: 2, determiner: 1, to: 1, adverb: 0.5, ing: -1 },
  adverb: { verb: 0.5, past: 0.7, adjective: 0.7, ing: 0.5, noun: -1.5, plural: -1.5, pause: 0.3 },
  intensifier: { adjective: 2, adverb: 1.5, verb: -2.5, third: -2.5, past: -1, ing: -1.5, noun: -0.7 },
  conjunction: { subject: 1, singularSubject: 1, determiner: 0.5, object: -1, pause: -1.5 },
  interjection: { pause: 2.5, subject: 0.5, noun: -1, plural: -1 },
  pause: {
    subject: 1,
    singularSubject: 1,
    interjection: 1,
    conjunction: 1,
    object: -1.5,
    third: -1.5,
    past: -1,
    modal: -0.5,
  },
};

/** For pairs not listed above; 0 for the other classes. */
export const UNLISTED_AFFINITY: Affinities = { interjection: -3.5 };
