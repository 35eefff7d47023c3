import { readRows } from './cells';
import { type Columns, columnsFromContent, columnsFromHeader, draftFromCells } from './columns';
import { textOfHtml } from './htmlText';
import type { WordList } from './wordList';

const SETTING =
  /^#(separator|html|tags|columns|notetype|deck|if matches|(?:tags|guid|deck|notetype) column):(.*)$/gim;

/** A spreadsheet may have put the setting lines in quotes. */
const COMMENT = /^(#|"#[a-z ]+:)/i;

/** Up to three lines above the one that Anki writes first. A line with a second cell is a word. */
const TITLE = /^\n{0,10}(?:(?!"?#|.*\t.*\S).+\n{1,10}){1,3}(?="?#separator:)/i;

const SEPARATORS: Record<string, string> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  space: ' ',
  pipe: '|',
  colon: ':',
};

/** The parts of a card's back as `writeAnki` labels them. */
const OWN_PARTS = ['phonetic', 'gloss', 'exampleEn', 'exampleZh', 'note'] as const;
const OWN_COLUMNS: Columns = {
  word: 0,
  ...Object.fromEntries(OWN_PARTS.map((part, index) => [part, index + 1])),
};
const OWN_PATTERNS = OWN_PARTS.map((part) => new RegExp(`<div class="${part}">([^<]*(?:<br>[^<]*)*)</div>`));

/** Blanks what stands above the settings, so that the lines keep their numbers. */
function withoutTitle(text: string): string {
  return text.replace(TITLE, (title) => title.replace(/.+/g, ''));
}

/** The settings in the `#` lines at the top of an Anki text file; empty for any other file. */
export function ankiSettings(text: string): Map<string, string> {
  const top = /^(?:"?#.*(?:\n|$)|\n){0,100}/.exec(withoutTitle(text))?.[0].replaceAll('"', '') ?? '';
  return new Map([...top.matchAll(SETTING)].map(([, name = '', value = '']) => [name.toLowerCase(), value]));
}

export function ankiSeparator(settings: Map<string, string>): string | undefined {
  const named = settings.get('separator') ?? '';
  const name = /[a-z]+/.exec(named.toLowerCase())?.[0];
  return Object.entries(SEPARATORS).find(([key, mark]) => (name ? key === name : mark === named[0]))?.[1];
}

export function readAnki(text: string, settings: Map<string, string>, separator: string): WordList {
  const isHtml = !/^\s*false/i.test(settings.get('html') ?? '');
  const rows = readRows(withoutTitle(text), separator, COMMENT);
  const plainRows = rows.map((row) => (isHtml ? { ...row, cells: row.cells.map(textOfHtml) } : row));
  const ankiOwnColumns = [...settings]
    .filter(([name]) => name.endsWith(' column'))
    .map(([, number]) => Number.parseInt(number) - 1);
  const columns =
    columnsFromHeader(settings.get('columns')?.split(separator) ?? []) ??
    columnsFromContent(plainRows, ankiOwnColumns);

  return {
    format: 'anki',
    rows: plainRows.map(({ line, cells }, index) => {
      const draft = draftFromCells(cells, columns);
      const back = rows[index]?.cells[columns.gloss ?? -1] ?? '';
      const parts = OWN_PATTERNS.map((pattern) => textOfHtml(pattern.exec(back)?.[1] ?? ''));
      const isOwnCard = back.includes('<div class="gloss">') && parts.some((part) => part !== '');
      return { line, draft: isOwnCard ? draftFromCells([draft.word, ...parts], OWN_COLUMNS) : draft };
    }),
  };
}
