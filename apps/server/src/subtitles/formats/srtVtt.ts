import type { Cue } from '../cue';
import { SubtitleError } from '../error';
import { CLOCK, parseClock } from './clock';
import { hasWordTimes, readMarkup, voiceOf } from './markup';

// Files in the wild drop, double and misplace blank lines, which makes parsers that follow the
// standards lose cues silently. Here only a timing line starts a cue.
const TIMING = new RegExp(String.raw`^(?:\d{1,6}\s+)?(${CLOCK})\s*(?:-{1,3}|[–—]) ?>\s*(${CLOCK})(?:\s|$)`);
const DAMAGED_TIMING = /^\d{1,3}[:：]\S{0,20}\s*-->|-->\s*\d{1,3}[:：]\d/;
const CUE_NUMBER = /^\d{1,6}$/;
const VTT_ASIDE = /^(?:NOTE(?:\s|$)|STYLE$|REGION$|WEBVTT)/;

interface Block {
  startMs: number;
  endMs: number;
  lines: string[];
}

export function readSrtOrVtt(text: string): Cue[] {
  const isVtt = /^\s*WEBVTT/i.test(text);
  const { header, blocks } = splitAtTimings(text, isVtt);
  const numbers = [header, ...blocks.slice(0, -1).map((block) => block.lines)].filter(endsWithNumber);
  const isNumbered = numbers.length * 2 >= blocks.length;
  const isWordTimed = hasWordTimes(text);

  let speaker: string | undefined;
  return blocks.map(({ startMs, endMs, lines }, index) => {
    const hasNext = index < blocks.length - 1;
    const markup = (hasNext ? withoutNextLabel(lines, isVtt, isNumbered) : lines).join('\n');
    const voice = voiceOf(markup);
    const newSpeaker = voice !== undefined && voice !== speaker;
    speaker = voice ?? speaker;
    return { startMs, endMs, newSpeaker, rows: readMarkup(markup, isWordTimed ? startMs : undefined) };
  });
}

function splitAtTimings(text: string, isVtt: boolean): { header: string[]; blocks: Block[] } {
  const header: string[] = [];
  const blocks: Block[] = [];
  let inAside = false;
  let previous = '';
  for (const [index, untrimmed] of text.split('\n').entries()) {
    const line = untrimmed.trim();
    const [, start, end] = TIMING.exec(line) ?? [];
    if (line === '' || start) inAside = false;
    else if (isVtt && previous === '' && VTT_ASIDE.test(line)) inAside = true;
    previous = line;

    if (start && end) blocks.push({ startMs: parseClock(start), endMs: parseClock(end), lines: [] });
    else if (inAside) continue;
    else if (DAMAGED_TIMING.test(line)) {
      throw new SubtitleError(`line ${index + 1} has times that cannot be read: "${line.slice(0, 60)}"`);
    } else (blocks.at(-1)?.lines ?? header).push(line);
  }
  return { header, blocks };
}

function endsWithNumber(lines: string[]): boolean {
  return CUE_NUMBER.test(lines.findLast((line) => line !== '') ?? '');
}

/** The lines up to the next timing end with that cue's number or identifier, if it has one. */
function withoutNextLabel(lines: string[], isVtt: boolean, isNumbered: boolean): string[] {
  const lastText = lines.findLastIndex((line) => line !== '');
  const touchesTiming = lastText === lines.length - 1;
  const standsAlone = lines[lastText - 1] === '';
  const isIdentifier = isVtt && touchesTiming && standsAlone;
  const isNumber = endsWithNumber(lines) && (isNumbered || (touchesTiming && standsAlone));
  return isIdentifier || isNumber ? lines.slice(0, lastText) : lines;
}
