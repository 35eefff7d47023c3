import { decodeHTMLStrict } from 'entities';
import { toRows, type Word } from '../cue';
import { CLOCK, parseClock } from './clock';

const PLAIN_TAG = String.raw`</?(?:[ibus]|em|strong|c|ruby|rt)(?:\.[\w.-]{0,200})?>`;
const TAG_WITH_ATTRIBUTES = String.raw`</?(?:font|span|lang|v)(?:[. ][^<>\n]{0,200})?>`;
const OVERRIDE = String.raw`\{\\[^{}\n]{0,200}\}|\{/?[ibu]\}`;
const KNOWN_MARKUP = new RegExp(`${PLAIN_TAG}|${TAG_WITH_ATTRIBUTES}|${OVERRIDE}`, 'gi');
const LINE_BREAK = /<br ?\/?>|\\N/g;
const WORD_TIME = new RegExp(`<(${CLOCK})>`);
const VOICE = /<v(?:\.[\w.-]{0,200})? ([^<>\n]{1,200})>/;

export function hasWordTimes(markup: string): boolean {
  return WORD_TIME.test(markup);
}

export function voiceOf(markup: string): string | undefined {
  return VOICE.exec(markup)?.[1];
}

/** In a cue with word times, the first word of a row has no tag: it starts with the cue. */
export function readMarkup(markup: string, firstWordMs: number | undefined): Word[][] {
  const lines = markup.replace(LINE_BREAK, '\n').replaceAll('\\h', ' ').split('\n');
  return lines.flatMap((line) => {
    const parts = line.split(WORD_TIME);
    const pieces: Word[] = [];
    for (let index = 0; index < parts.length; index += 2) {
      const clock = parts[index - 1];
      const text = decodeHTMLStrict((parts[index] ?? '').replace(KNOWN_MARKUP, ''));
      pieces.push({ text, startMs: clock === undefined ? firstWordMs : parseClock(clock) });
    }
    return toRows(pieces);
  });
}
