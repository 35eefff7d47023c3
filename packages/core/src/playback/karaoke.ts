export interface Span {
  startMs: number;
  endMs: number;
}

/** A line stays highlighted through a breath, but not through a long silence. */
const HELD_AFTER_LINE_MS = 2000;

/** The index of the last span that has started by `timeMs`, or -1. Spans are in order of their starts. */
export function lastStarted(spans: readonly Span[], timeMs: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.startMs ?? Infinity) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export interface KaraokePosition {
  /** The last line to have started, or -1. */
  line: number;
  isSpoken: boolean;
  /** The word of that line with startMs ≤ t < endMs, or -1. */
  word: number;
}

export function karaokeAt(
  lines: readonly (Span & { words: readonly Span[] })[],
  timeMs: number,
): KaraokePosition {
  const line = lastStarted(lines, timeMs);
  const current = lines[line];
  if (!current) return { line, isSpoken: false, word: -1 };
  const word = lastStarted(current.words, timeMs);
  return {
    line,
    isSpoken: timeMs < current.endMs + HELD_AFTER_LINE_MS,
    word: timeMs < (current.words[word]?.endMs ?? 0) ? word : -1,
  };
}
