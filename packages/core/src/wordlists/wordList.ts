import type { WordDraft } from '../vocabulary/draft';
import { MAX_BOOK_WORDS } from '../vocabulary/limits';

export const WORD_LIST_FORMATS = ['list', 'table', 'anki', 'eudic', 'youdao', 'backup'] as const;
export type WordListFormat = (typeof WORD_LIST_FORMATS)[number];

export const MAX_WORD_LIST_ROWS = MAX_BOOK_WORDS;
export const MAX_WORD_LIST_MEGABYTES = 40;

export interface WordRow {
  line: number;
  /** The word is as the file spells it, not yet a lemma. */
  draft: WordDraft;
}

export interface WordList {
  format: WordListFormat;
  rows: WordRow[];
}

export const WORD_LIST_FAULTS = [
  'empty',
  'notText',
  'badEncoding',
  'tooManyRows',
  'badQuote',
  'badXml',
  'badValue',
] as const;
export type WordListFault = (typeof WORD_LIST_FAULTS)[number];

export class WordListError extends Error {
  constructor(
    readonly fault: WordListFault,
    message: string,
    readonly line?: number,
  ) {
    super(line === undefined ? message : `Line ${line}: ${message}`);
  }
}

export function checkRowCount(count: number): void {
  if (count > MAX_WORD_LIST_ROWS) {
    throw new WordListError('tooManyRows', `The file has more than ${MAX_WORD_LIST_ROWS} rows. Split it up.`);
  }
}
