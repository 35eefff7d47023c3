import { isTimed, spokenKey, type EnglishCue, type Word } from './cue';
import { firstStartingFrom } from './timeSearch';

interface HeardWord {
  key: string;
  startMs: number;
  endMs?: number;
}

/** How far people's cues stray from the speech. */
const SLACK_MS = 2000;
const MIN_MATCHED_SHARE = 0.4;
const MAX_EXTRA_WORDS = 40;
/** Just under the cost of skipping a word, so that a corrected word takes the misheard one's time. */
const REPLACE_COST = 0.9;

/** Gives corrected text the word times of an automatic track of the same speech. */
export function carryWordTimes(cues: EnglishCue[], automatic: Word[]): EnglishCue[] {
  const heard = automatic
    .filter(isTimed)
    .map(({ text, startMs, endMs }) => ({ key: spokenKey(text), startMs, endMs }))
    .filter((word) => word.key !== '')
    .toSorted((a, b) => a.startMs - b.startMs);

  let unused = 0;
  return cues.map((cue) => {
    if (cue.words.some(isTimed)) return cue;
    const spoken = cue.words.filter((word) => spokenKey(word.text) !== '');
    const from = Math.max(unused, firstStartingFrom(heard, cue.startMs - SLACK_MS));
    const to = Math.min(
      firstStartingFrom(heard, cue.endMs + SLACK_MS),
      from + spoken.length + MAX_EXTRA_WORDS,
    );
    const nearby = heard.slice(from, to);
    const keys = spoken.map((word) => spokenKey(word.text));
    const partners = align(keys, nearby, cue);

    const matched = keys.filter((key, index) => nearby[partners[index] ?? -1]?.key === key).length;
    if (matched === 0 || matched < keys.length * MIN_MATCHED_SHARE) return cue;
    unused = from + Math.max(...partners) + 1;
    const words = cue.words.map((word) => {
      const partner = nearby[partners[spoken.indexOf(word)] ?? -1];
      return { text: word.text, startMs: partner?.startMs, endMs: partner?.endMs };
    });
    return { ...cue, words };
  });
}

/** For each written word, the index of its heard word or -1, by the fewest edits. */
function align(written: string[], heard: HeardWord[], cue: EnglishCue): number[] {
  const width = heard.length + 1;
  const costs = new Float64Array((written.length + 1) * width);
  const cost = (row: number, column: number) => costs[row * width + column] ?? Infinity;
  const pairCost = (row: number, column: number) => {
    const word = heard[column - 1];
    if (!word) return Infinity;
    const strayMs = Math.max(0, cue.startMs - word.startMs, word.startMs - cue.endMs + 1);
    if (word.key === written[row - 1]) return cost(row - 1, column - 1) + strayMs / SLACK_MS / 10;
    return strayMs > 0 ? Infinity : cost(row - 1, column - 1) + REPLACE_COST;
  };

  for (let row = 1; row <= written.length; row++) {
    costs[row * width] = row;
    for (let column = 1; column < width; column++) {
      const skipCost = Math.min(cost(row - 1, column), cost(row, column - 1)) + 1;
      costs[row * width + column] = Math.min(pairCost(row, column), skipCost);
    }
  }

  const lastRow = costs.subarray(written.length * width);
  const partners = written.map(() => -1);
  let row = written.length;
  let column = lastRow.indexOf(Math.min(...lastRow));
  while (row > 0 && column > 0) {
    // Skipping comes first, so that of "going to" it is "going" that takes the time of "gonna".
    if (cost(row, column) === cost(row - 1, column) + 1) row--;
    else if (cost(row, column) === cost(row, column - 1) + 1) column--;
    else partners[--row] = --column;
  }
  return partners;
}
