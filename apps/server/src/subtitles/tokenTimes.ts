import { tokenize } from '@english-podcast/core/text/tokens';
import { textOf, type Word } from './cue';
import type { TimeSpan } from './draft';

/** With fewer words timed than this, the whole line is lit instead. */
const MIN_TIMED_SHARE = 0.6;

/**
 * A span for each token, from stated times only. An untimed word gets the gap between its neighbours.
 * Where several tokens share one span the first is lit for it, and the others get its last milliseconds.
 */
export function tokenTimes(words: Word[], lineStartMs: number, lineEndMs: number): TimeSpan[] | undefined {
  if (!words.some((word) => word.startMs !== undefined)) return undefined;
  const tokens = tokenize(textOf(words));
  const spans = wordSpans(words, lineStartMs, lineEndMs);

  const times: TimeSpan[] = [];
  let timedCount = 0;
  let wordEnd = -1;
  for (const [index, word] of words.entries()) {
    wordEnd += word.text.length + 1;
    const [startMs, endMs] = spans[index] as TimeSpan;
    for (let isFirst = true; (tokens[times.length]?.start ?? Infinity) < wordEnd; isFirst = false) {
      times.push([isFirst ? startMs : endMs, endMs]);
      if (word.startMs !== undefined) timedCount++;
    }
  }
  const lacksOnlyOne =
    timedCount > 0 && timedCount === tokens.length - 1 && words.at(-1)?.startMs !== undefined;
  if (timedCount === 0 || (timedCount < tokens.length * MIN_TIMED_SHARE && !lacksOnlyOne)) return undefined;
  return inStrictOrder(times, lineStartMs, lineEndMs);
}

function wordSpans(words: Word[], lineStartMs: number, lineEndMs: number): TimeSpan[] {
  let previousEndMs = lineStartMs;
  return words.map((word, index) => {
    const nextStartMs = words.find((later, at) => at > index && later.startMs !== undefined)?.startMs;
    const startMs = word.startMs ?? previousEndMs;
    previousEndMs = word.endMs ?? nextStartMs ?? lineEndMs;
    return [startMs, previousEndMs];
  });
}

/** Every span gets a length, none overlaps the next, and all lie inside the line. */
function inStrictOrder(times: TimeSpan[], lineStartMs: number, lineEndMs: number): TimeSpan[] | undefined {
  if (lineEndMs - lineStartMs < times.length) return undefined;
  let latestMs = lineEndMs;
  for (const [index, span] of [...times.entries()].reverse()) {
    const earliestMs = lineStartMs + index;
    span[1] = Math.min(Math.max(span[1], span[0] + 1, earliestMs + 1), latestMs);
    span[0] = Math.min(Math.max(span[0], earliestMs), span[1] - 1);
    latestMs = span[0];
  }
  return times;
}
