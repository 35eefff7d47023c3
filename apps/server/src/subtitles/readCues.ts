import { plainTextOf } from '../plainText';
import { textOf, type Cue } from './cue';
import { SubtitleError } from './error';
import { isAss, readAss } from './formats/ass';
import { formatClock } from './formats/clock';
import { isJson, readJson } from './formats/json';
import { readSrtOrVtt } from './formats/srtVtt';
import { MAX_CUE_CHARACTERS, MAX_CUES, MAX_SUBTITLE_BYTES, MAX_TRACK_HOURS, MAX_TRACK_WORDS } from './limits';
import { withoutRollingRepeats } from './rolling';

const NOT_SUBTITLES = 'it holds no subtitles (SRT, WebVTT, ASS, YouTube json3 or Whisper JSON)';
/** What Chinese or curly quotes turn into when they are read in the wrong encoding. */
const GARBLED = /[\uFFFD\uFF61-\uFF9F]|(?:(?!\s)[\u0080-\u02FF]){4}|â€|Ã[\u0080-\u009F\u00A1-\u00BF]|锟斤拷/;
const MAX_PIECES = 5 * MAX_TRACK_WORDS;
const SHOWN_WITHOUT_END_MS = 2000;

/** The file's cues in time order, each with text and a length. The format is told from the content. */
export function readCues(bytes: Uint8Array): Cue[] {
  if (bytes.length === 0) throw new SubtitleError('it is empty');
  if (bytes.length > MAX_SUBTITLE_BYTES) {
    throw new SubtitleError(`it is larger than the limit of ${MAX_SUBTITLE_BYTES / 1024 / 1024} MB`);
  }
  const { text, isMisread } = plainTextOf(bytes);
  checkPieceCount(text);
  const cues = readerFor(text)(text).filter((cue) => cue.rows.length > 0);
  if (cues.length === 0) throw new SubtitleError(NOT_SUBTITLES);
  checkCues(cues);
  if (isMisread) throw new SubtitleError('its text would be garbled: save it as UTF-8');
  return withoutRollingRepeats(cues.toSorted((a, b) => a.startMs - b.startMs)).map((cue) =>
    cue.endMs > cue.startMs ? cue : { ...cue, endMs: cue.startMs + SHOWN_WITHOUT_END_MS },
  );
}

/** Refuses, before any parsing, a file of more words, rows and tags than a track within the limits has. */
function checkPieceCount(text: string): void {
  const separator = isJson(text) ? /[,[{]| (?=\p{L})/gu : /[\n<{\\]|[^\S\n]+/g;
  for (let count = 0; separator.test(text); count++) {
    if (count > MAX_PIECES) throw new SubtitleError(`it has more than the limit of ${MAX_TRACK_WORDS} words`);
  }
}

function readerFor(text: string): (text: string) => Cue[] {
  if (isJson(text)) return readJson;
  return isAss(text) ? readAss : readSrtOrVtt;
}

function checkCues(cues: Cue[]): void {
  if (cues.length > MAX_CUES) throw new SubtitleError(`it has more than the limit of ${MAX_CUES} cues`);
  let wordCount = 0;
  for (const cue of cues) {
    const words = cue.rows.flat();
    const text = textOf(words);
    const times = [cue.startMs, cue.endMs, ...words.flatMap((word) => [word.startMs ?? 0, word.endMs ?? 0])];
    if (times.some((ms) => ms < 0 || ms > MAX_TRACK_HOURS * 3_600_000)) {
      throw new SubtitleError(
        `"${text.slice(0, 40)}" is timed outside the limit of ${MAX_TRACK_HOURS} hours`,
      );
    }
    if (text.length > MAX_CUE_CHARACTERS) {
      throw new SubtitleError(
        `the cue at ${formatClock(cue.startMs)} is longer than the limit of ${MAX_CUE_CHARACTERS} characters`,
      );
    }
    if (GARBLED.test(text)) {
      throw new SubtitleError(`the cue at ${formatClock(cue.startMs)} is garbled: save the file as UTF-8`);
    }
    wordCount += words.length;
  }
  if (wordCount > MAX_TRACK_WORDS) {
    throw new SubtitleError(`it has more than the limit of ${MAX_TRACK_WORDS} words`);
  }
}
