import { stripVTControlCharacters } from 'node:util';
import { decodeText } from './decodeText';
import { countHan } from './subtitles/chineseText';

const OTHER_SCRIPTS = /^(EUC-|Shift_JIS|KOI8|ISO-8859-[5-8]|windows-(125[1356]|874))/;
const MIN_BIG5_CHARACTERS = 60;

/** A few Chinese characters in an old encoding also pass for Japanese, Korean or other Chinese characters. */
function isMisread(text: string, encoding: string): boolean {
  if (encoding === 'Big5') return countHan(text) < MIN_BIG5_CHARACTERS;
  return encoding === 'GB18030' ? /\p{Co}/u.test(text) : OTHER_SCRIPTS.test(encoding);
}

/** An editor's file with one kind of line end and of space, and no colour codes from a terminal. */
export function plainTextOf(bytes: Uint8Array): { text: string; isMisread: boolean } {
  const { text, encoding } = decodeText(Buffer.from(bytes));
  return {
    text: stripVTControlCharacters(text)
      .replace(/\r+\n?/g, '\n')
      .replaceAll('\u00A0', ' '),
    isMisread: isMisread(text, encoding),
  };
}
