import { AFFINITY, UNLISTED_AFFINITY } from './affinity';
import type { Reading } from './readings';
import type { WordClass } from './wordClasses';

export interface Slot {
  readings: Reading[];
  /** Whether punctuation, or the start of the line, comes before the word. */
  followsPause: boolean;
}

export interface TaggedWord {
  key: string;
  reading: Reading;
  followsPause: boolean;
}

interface Path {
  score: number;
  reading?: Reading;
  previous?: Path;
  /** The class of the word before this one, unless a pause parts them. */
  earlier?: WordClass;
}

const RULED_OUT = -7;
const UNFINISHED_NOUN_PHRASE = -2;
const JOINED_ALIKE = 1.5;
const DISTANT_SHARE = 0.6;
const GOVERNING = new Set<WordClass>(['subject', 'singularSubject', 'modal', 'to', 'be', 'have']);
const MODIFIERS = new Set<WordClass>(['adjective', 'ing', 'past']);
const IN_NOUN_PHRASE = new Set<WordClass>(['noun', 'plural', 'number', 'adjective']);
const JOINERS = new Set(['and', 'or']);

function affinity(before: WordClass, next: WordClass): number {
  return AFFINITY[before][next] ?? UNLISTED_AFFINITY[next] ?? 0;
}

function endClass(reading: Reading): WordClass {
  return reading.endsAs ?? reading.wordClass;
}

/** What the word before last adds to a pair's affinity. */
function reach({ earlier }: Path, from: Reading, next: WordClass): number {
  if (!earlier) return 0;
  const before = endClass(from);
  // "The past" and "the writing" end in a noun.
  if (earlier === 'determiner' && MODIFIERS.has(before))
    return IN_NOUN_PHRASE.has(next) ? 0 : UNFINISHED_NOUN_PHRASE;
  if (JOINERS.has(from.lemma)) return next === earlier ? JOINED_ALIKE : 0;
  // In "we often work" and "does it work", the first word still governs the last.
  const isPassedOver =
    before === 'adverb' ? GOVERNING.has(earlier) : earlier === 'modal' && before === 'singularSubject';
  return isPassedOver ? affinity(earlier, next) * DISTANT_SHARE : 0;
}

function isRuledOut(from: Reading, to: Reading): boolean {
  const before = endClass(from);
  if (to.needsSubject) return before === 'determiner' || before === 'adjective';
  return to.wordClass === 'plural' && from.takesSingular === true;
}

function closing(path: Path): number {
  const { reading } = path;
  return reading ? affinity(endClass(reading), 'pause') + reach(path, reading, 'pause') : 0;
}

function step(path: Path, to: Reading, acrossPause: boolean): number {
  const from = path.reading;
  if (!from || acrossPause) return closing(path) + (AFFINITY.pause[to.wordClass] ?? 0);
  if (isRuledOut(from, to)) return RULED_OUT;
  return affinity(endClass(from), to.wordClass) + reach(path, from, to.wordClass);
}

function bestPath(paths: Path[], gain: (path: Path) => number): { path: Path | undefined; score: number } {
  let best: { path: Path | undefined; score: number } = { path: undefined, score: -Infinity };
  for (const path of paths) {
    const score = path.score + gain(path);
    if (score > best.score) best = { path, score };
  }
  return best;
}

/** The likeliest run of readings through a line, one for each slot (Viterbi's algorithm). */
export function chooseReadings(slots: Slot[]): Reading[] {
  let paths: Path[] = [{ score: 0 }];
  for (const { readings, followsPause } of slots) {
    const rivals = paths;
    paths = readings.map((reading) => {
      const { path, score } = bestPath(rivals, (from) => step(from, reading, followsPause));
      const earlier = path?.reading && !followsPause ? endClass(path.reading) : undefined;
      return { reading, previous: path, earlier, score: score + reading.weight };
    });
  }

  const chosen: Reading[] = [];
  for (let { path } = bestPath(paths, closing); path?.reading; path = path.previous)
    chosen.push(path.reading);
  return chosen.reverse();
}
