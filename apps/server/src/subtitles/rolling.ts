import { isTimed, textOf, type Cue } from './cue';

/** Between two rolling cues, YouTube shows the finished row alone for 10 ms. */
const FLASH_MS = 50;
const ADJACENT_MS = 500;

/** Automatic captions show each row two or three times as it scrolls up. This keeps its first showing. */
export function withoutRollingRepeats(cues: Cue[]): Cue[] {
  const repeats = cues.map((cue, index) => repeatedRowCount(cues[index - 1], cue));
  const copies = cues.map((cue, index) => repeats[index] === cue.rows.length && isCopy(cues[index - 1], cue));
  const tallCues = cues.filter((cue) => cue.rows.length > 1).length;
  const scrolled = cues.filter((cue, index) => repeats[index] && repeats[index] < cue.rows.length).length;
  const isRolling = copies.includes(true) || (scrolled >= 2 && scrolled * 2 > tallCues);
  if (!isRolling) return cues;

  const kept: Cue[] = [];
  for (const [index, cue] of cues.entries()) {
    const last = kept.at(-1);
    if (copies[index] && last) last.endMs = Math.max(last.endMs, cue.endMs);
    else kept.push({ ...cue, rows: cue.rows.slice(Math.min(repeats[index] ?? 0, cue.rows.length - 1)) });
  }
  return kept;
}

/** How many of a cue's first rows are the last rows of the cue before it. */
function repeatedRowCount(previous: Cue | undefined, cue: Cue): number {
  if (!previous || cue.startMs - previous.endMs > ADJACENT_MS) return 0;
  for (let count = Math.min(previous.rows.length, cue.rows.length, 4); count > 0; count--) {
    if (textOf(previous.rows.slice(-count).flat()) === textOf(cue.rows.slice(0, count).flat())) return count;
  }
  return 0;
}

/** The same text again was said again, unless it only flashes or has lost the word times that it had. */
function isCopy(previous: Cue | undefined, cue: Cue): boolean {
  const hasWordTimes = (rows: Cue['rows']) => rows.some((row) => row.slice(1).some(isTimed));
  const lostWordTimes = hasWordTimes(previous?.rows.slice(-1) ?? []) && !hasWordTimes(cue.rows);
  return cue.endMs - cue.startMs <= FLASH_MS || lostWordTimes;
}
