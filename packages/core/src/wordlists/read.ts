import { type CellRow, readRows, sampleRows } from './cells';
import { columnsFromContent, columnsFromHeader, draftFromCells, looksLikeHeadword } from './columns';
import { textOfHtml } from './htmlText';
import { ankiSeparator, ankiSettings, readAnki } from './readAnki';
import { isBackupHeader, readBackup } from './readBackup';
import { readLines } from './readLines';
import { readYoudao } from './readYoudao';
import { checkRowCount, type WordList, WordListError } from './wordList';

const DELIMITERS = ['\t', ',', ';', '|', '，'];
const SAMPLE_ROWS = 50;
const SAMPLE_CHARACTERS = 200_000;
const HEADER_WITHIN_ROWS = 10;

/** Excel's own first line, which names the separator. */
const SEPARATOR_HINT = /^"?sep=."?(?=\n)/;

function hasTwoCells({ cells }: CellRow): boolean {
  return cells.filter((cell) => cell.trim() !== '').length > 1;
}

function headerIndex(rows: CellRow[]): number {
  return rows.slice(0, HEADER_WITHIN_ROWS).findIndex(({ cells }) => columnsFromHeader(cells));
}

/** The delimiter that reveals a header, or else the one that sets a word apart in most rows. */
function findDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = sampleRows(text.slice(0, SAMPLE_CHARACTERS), delimiter, SAMPLE_ROWS);
    const split = rows.filter((row) => hasTwoCells(row) && row.cells.slice(0, 3).some(looksLikeHeadword));
    return { delimiter, share: headerIndex(rows) === -1 ? split.length / rows.length : Infinity };
  });
  const best = Math.max(...candidates.map(({ share }) => share || 0));
  return best >= 0.5 ? candidates.find(({ share }) => share === best)?.delimiter : undefined;
}

/** "apple, pear, plum" on its own is a list, not a word with its meaning and note. */
function isRunOfWords({ cells }: CellRow): boolean {
  return cells.length > 2 && cells.every((cell) => cell.trim() === '' || looksLikeHeadword(cell));
}

function readHeadless(rows: CellRow[]): WordList {
  const [first] = rows;
  checkRowCount(first?.cells.length ?? 0);
  if (first && rows.length === 1 && isRunOfWords(first)) {
    const words = first.cells.filter((cell) => cell.trim() !== '');
    return {
      format: 'list',
      rows: words.map((word) => ({ line: first.line, draft: draftFromCells([word], { word: 0 }) })),
    };
  }
  const columns = columnsFromContent(rows);
  return {
    format: 'table',
    rows: rows.map(({ line, cells }) => ({ line, draft: draftFromCells(cells, columns) })),
  };
}

function readTable(text: string, delimiter: string): WordList {
  const all = readRows(text, delimiter);
  const headerAt = headerIndex(all);
  const header = all[headerAt]?.cells ?? [];
  const columns = columnsFromHeader(header);
  if (!columns) return readHeadless(all.filter(({ cells }) => !cells[0]?.startsWith('#')));

  const rows = all.slice(headerAt + 1).filter(({ cells }) => cells.join() !== header.join());
  if (isBackupHeader(header)) return readBackup(header, rows);
  const isEudic = header.map((cell) => cell.trim()).includes('解释');
  return {
    format: isEudic ? 'eudic' : 'table',
    rows: rows.map(({ line, cells }) => {
      const draft = draftFromCells(cells, columns);
      return { line, draft: isEudic ? { ...draft, gloss: textOfHtml(draft.gloss) } : draft };
    }),
  };
}

function readAnyFormat(text: string): WordList {
  if (/^\s*<(\?xml|wordbook|!--)/.test(text)) return readYoudao(text);
  const settings = ankiSettings(text);
  if (settings.size > 0) {
    // Saved again from a spreadsheet, the file has a new separator and still names its old one.
    const named = ankiSeparator(settings);
    const isInUse = named !== undefined && text.includes(named);
    return readAnki(text, settings, isInUse ? named : (findDelimiter(text.replace(/^"?#.*$/gm, '')) ?? '\t'));
  }
  const delimiter = findDelimiter(text);
  return delimiter ? readTable(text, delimiter) : readLines(text);
}

/** Reads a word list in any format that we take, telling which by its content. Throws `WordListError`. */
export function readWordList(content: string): WordList {
  if (content.includes('\0')) {
    throw new WordListError('notText', 'This is not a text file. Save it as CSV or text, and import that.');
  }
  const text = content
    .replace(/^\ufeff+/, '')
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_HINT, '');
  const list = readAnyFormat(text);
  checkRowCount(list.rows.length);
  if (list.rows.length === 0) throw new WordListError('empty', 'The file holds no words.');
  return list;
}
