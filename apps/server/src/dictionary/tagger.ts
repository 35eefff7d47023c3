import type { Reading } from './readings';
import { AFFINITY, UNLISTED_AFFINITY } from './affinity';

export interface Slot {
  readings: Reading[];
  /** Whether punctuation, or the start of the line, comes before the word. */
  followsPause: boolean;
}

interface Path {
  score: number;
  reading?: Reading;
  previous?: Path;
}

const RULED_OUT = -7;

function step(from: Reading | undefined, to: Reading, acrossPause: boolean): number {
  const opening = AFFINITY.pause[to.wordClass] ?? 0;
  if (!from) return opening;
  const before = from.endsAs ?? from.wordClass;
  if (to.needsSubject && !acrossPause && (before === 'determiner' || before === 'adjective'))
    return RULED_OUT;
  const affinities = AFFINITY[before];
  return acrossPause
    ? (affinities.pause ?? 0) + opening
    : (affinities[to.wordClass] ?? UNLISTED_AFFINITY[to.wordClass] ?? 0);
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
    const earlier = paths;
    paths = readings.map((reading) => {
      const { path, score } = bestPath(earlier, (from) => step(from.reading, reading, followsPause));
      return { reading, previous: path, score: score + reading.weight };
    });
  }

  const closing = ({ reading }: Path) =>
    (reading && AFFINITY[reading.endsAs ?? reading.wordClass].pause) ?? 0;
  const chosen: Reading[] = [];
  for (let { path } = bestPath(paths, closing); path?.reading; path = path.previous)
    chosen.push(path.reading);
  return chosen.reverse();
}
