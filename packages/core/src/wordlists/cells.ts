import Papa from 'papaparse';
import { checkRowCount, MAX_WORD_LIST_ROWS, WordListError } from './wordList';

export interface CellRow {
  line: number;
  cells: string[];
  hasBadQuote: boolean;
}

/** Room for titles and a header above the rows of a full book. */
const HEADING_ROWS = 20;

/** Turns rising offsets in a text into line numbers. */
export function lineCounter(text: string): (offset: number) => number {
  let line = 1;
  let nextBreak = text.indexOf('\n');
  return (offset) => {
    while (nextBreak !== -1 && nextBreak < offset) {
      line += 1;
      nextBreak = text.indexOf('\n', nextBreak + 1);
    }
    return line;
  };
}

/** The first rows that hold anything, with the line on which each starts. */
export function sampleRows(text: string, delimiter: string, limit: number, comment?: RegExp): CellRow[] {
  const rows: CellRow[] = [];
  const lineAt = lineCounter(text);
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row, however few are wanted.
    fastMode: false,
    step: ({ data: cells, errors, meta }, parser) => {
      const isComment = comment?.test(text.slice(start, start + 40));
      if (!isComment && cells.some((cell) => cell.trim() !== '')) {
        rows.push({ line: lineAt(start), cells, hasBadQuote: errors.length > 0 });
      }
      start = meta.cursor;
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

export function readRows(text: string, delimiter: string, comment?: RegExp): CellRow[] {
  const rows = sampleRows(text, delimiter, MAX_WORD_LIST_ROWS + HEADING_ROWS + 1, comment);
  checkRowCount(rows.length - HEADING_ROWS);
  const broken = rows.find((row) => row.hasBadQuote);
  if (broken) {
    throw new WordListError('badQuote', 'a quotation mark opens a cell and is not closed.', broken.line);
  }
  return rows;
}
