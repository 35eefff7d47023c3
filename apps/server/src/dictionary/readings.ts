import { LRUCache } from 'lru-cache';
import type { Base, WordRecord } from './record';
import { baseByRule, splitContraction } from './spelling';
import { findRecord } from './store';
import { classOfPos, FUNCTION_WORDS, INFLECTIONS, type WordClass } from './wordClasses';

/** One thing that a spelling can be: "saw" is the past of "see", a noun, or a verb of its own. */
export interface Reading {
  lemma: string;
  wordClass: WordClass;
  /** The class that the next word sees, where a contraction changes it: "she's" ends like "is". */
  endsAs?: WordClass;
  /** Set on a past form such as "saw" or "left", which after "the" is its namesake instead. */
  needsSubject?: boolean;
  /** Set on a determiner such as "a" or "this". */
  takesSingular?: boolean;
  /** The dictionary label whose senses fit, if the class names one. */
  pos?: string;
  /** Natural logarithm of how often the reading is met, in any unit. */
  weight: number;
}

const LATER_POS_SHARE = 0.3;
const UNLISTED_POS_SHARE = 0.05;
const PARTICIPLE_VERB_SHARE = 0.6;
/** "Better" and "best" compare "good" more often than "well". */
const GOOD_OVER_WELL = 0.7;

const SINGULAR_DETERMINER = /^(an?|this|that|each|every|another)$/;

const recent = new LRUCache<string, Reading[]>({ max: 8000 });

function partsOfSpeech(record: WordRecord): string[] {
  return [...new Set(record.senses.map(({ pos }) => pos))];
}

/** Frequency falls with rank (Zipf's law), and a word's later parts of speech are rarer than its first. */
function frequencyAs(record: WordRecord, pos: string): number {
  const place = partsOfSpeech(record).indexOf(pos);
  return (place < 0 ? UNLISTED_POS_SHARE : LATER_POS_SHARE ** Math.min(place, 2)) / record.rank;
}

function inflectedReading({ lemma, inflection }: Base): Reading[] {
  const base = findRecord(lemma);
  if (!base) return [];
  const { pos, wordClass, share } = INFLECTIONS[inflection];
  // Only a verb ends in -ed or -ing, so meeting that form is itself evidence for the verb.
  const floor = inflection === 'past' || inflection === 'ing' ? PARTICIPLE_VERB_SHARE / base.rank : 0;
  const weight = Math.log(Math.max(frequencyAs(base, pos), floor) * share);
  const reading = { lemma, wordClass, pos, weight };
  if (lemma === 'do' && inflection !== 'ing') return [reading, { ...reading, wordClass: 'modal' }];
  if (inflection !== 'degree') return [reading];
  const adverb: Reading = {
    lemma,
    wordClass: 'adverb',
    pos: 'adv.',
    weight: Math.log(frequencyAs(base, 'adv.') * share),
  };
  if (lemma === 'well') return [adverb];
  return lemma === 'good' ? [{ ...reading, weight: weight + GOOD_OVER_WELL }] : [reading, adverb];
}

function ownReadings(record: WordRecord): Reading[] {
  const isComparative = record.bases.some(({ inflection }) => inflection === 'degree');

  return partsOfSpeech(record)
    .filter((pos) => !isComparative || (pos !== 'adj.' && pos !== 'adv.'))
    .map((pos) => ({
      lemma: record.key,
      wordClass: classOfPos(pos),
      pos,
      weight: Math.log(frequencyAs(record, pos) * record.standing),
    }));
}

function baseReadings({ key, senses, bases }: WordRecord): Reading[] {
  const hasNamesake = senses.length > 0 && !key.endsWith('ed');
  return bases
    .flatMap(inflectedReading)
    .map((reading) =>
      hasNamesake && reading.wordClass === 'past' ? { ...reading, needsSubject: true } : reading,
    );
}

const POS_OF_FUNCTION_WORD: Partial<Record<WordClass, string>> = {
  determiner: 'det.',
  subject: 'pron.',
  singularSubject: 'pron.',
  object: 'pron.',
  preposition: 'prep.',
  conjunction: 'conj.',
  intensifier: 'adv.',
};

function functionWordReadings(key: string, classes: WordClass[]): Reading[] {
  return classes.map((wordClass) => ({
    lemma: wordClass === 'be' || wordClass === 'have' ? wordClass : key,
    wordClass,
    pos: POS_OF_FUNCTION_WORD[wordClass],
    takesSingular: wordClass === 'determiner' && SINGULAR_DETERMINER.test(key),
    weight: 0,
  }));
}

function contractionReadings(host: string, ending: string): Reading[] {
  const readings = readingsOf(host);
  if (ending === "n't") {
    const { lemma, wordClass } = likeliest(readings);
    return [
      {
        lemma,
        wordClass: wordClass === 'be' || wordClass === 'have' ? wordClass : 'modal',
        pos: 'aux.',
        weight: 0,
      },
    ];
  }
  const endings: Record<string, WordClass[]> = {
    "'s": FUNCTION_WORDS.has(host) || host === 'here' ? ['be', 'have'] : ['determiner', 'be'],
    "'re": ['be'],
    "'m": ['be'],
    "'ve": ['have'],
    "'ll": ['modal'],
    "'d": ['modal', 'have'],
  };
  return (endings[ending] ?? []).flatMap((endsAs) => readings.map((reading) => ({ ...reading, endsAs })));
}

function findReadings(key: string): Reading[] {
  const classes = FUNCTION_WORDS.get(key);
  if (classes) return functionWordReadings(key, classes);

  const contraction = splitContraction(key);
  if (contraction) return contractionReadings(contraction.host, contraction.ending);

  const record = findRecord(key);
  const unaccented = key.normalize('NFD').replace(/\p{M}/gu, '');
  if (!record && unaccented !== key && findRecord(unaccented)) return readingsOf(unaccented);

  const readings = record
    ? [...ownReadings(record), ...baseReadings(record)]
    : baseByRule(key).flatMap(inflectedReading);
  return readings.length > 0 ? readings : [{ lemma: key, wordClass: 'noun', weight: 0 }];
}

/** Every reading of a `wordKey`; never empty, since an unknown word reads as itself. */
export function readingsOf(key: string): Reading[] {
  let readings = recent.get(key);
  if (!readings) {
    readings = findReadings(key);
    recent.set(key, readings);
  }
  return readings;
}

export function likeliest(readings: Reading[]): Reading {
  return readings.reduce((best, reading) => (reading.weight > best.weight ? reading : best));
}
