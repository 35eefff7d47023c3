import { tokenize } from '@english-podcast/core/text/tokens';
import type { DraftLine } from '../../src/subtitles/draft';

/** What the player relies on, as a list of the ways in which these lines break it. */
export function faultsIn(lines: DraftLine[]): string[] {
  const faults: string[] = [];
  let previousEndMs = 0;
  for (const line of lines) {
    const fault = (name: string) => faults.push(`${name}: ${JSON.stringify(line)}`);
    if (!Number.isInteger(line.startMs + line.endMs)) fault('fractional time');
    if (line.startMs < previousEndMs || line.endMs <= line.startMs) fault('line out of order');
    if (line.textEn.trim() === '') fault('no text');
    previousEndMs = line.endMs;
    if (!line.times) continue;
    if (line.times.length !== tokenize(line.textEn).length) fault('times do not match tokens');
    let wordEndMs = line.startMs;
    for (const [startMs, endMs] of line.times) {
      if (startMs < wordEndMs || endMs <= startMs || endMs > line.endMs) fault('word out of order');
      wordEndMs = endMs;
    }
  }
  return faults;
}
