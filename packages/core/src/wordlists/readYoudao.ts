import { Parser } from 'htmlparser2';
import { lineCounter } from './cells';
import { draftFromCells } from './columns';
import { checkRowCount, type WordList, WordListError, type WordRow } from './wordList';

const FIELDS = ['word', 'trans', 'phonetic'];
const COLUMNS = { word: 0, gloss: 1, phonetic: 2 };
const MAX_DEPTH = 8;

export function readYoudao(text: string): WordList {
  if (!/<wordbook[\s>]/.test(text) || !text.includes('</wordbook>')) {
    throw new WordListError(
      'badXml',
      'This XML is not a whole Youdao word book: <wordbook> is missing or cut off.',
    );
  }
  const lineAt = lineCounter(text);
  const rows: WordRow[] = [];
  const open: string[] = [];
  let item = { line: 1, cells: ['', '', ''] };

  const parser: Parser = new Parser(
    {
      onopentagname(name) {
        const line = lineAt(parser.startIndex);
        if (open.length >= MAX_DEPTH || (name === 'item' && open.includes('item'))) {
          throw new WordListError('badXml', 'a tag before this one is not closed.', line);
        }
        open.push(name);
        if (name === 'item') item = { line, cells: ['', '', ''] };
      },
      ontext(content) {
        const field = FIELDS.indexOf(open[2] ?? '');
        if (field !== -1) item.cells[field] += content;
      },
      onclosetag(name) {
        open.pop();
        if (name !== 'item') return;
        rows.push({ line: item.line, draft: draftFromCells(item.cells, COLUMNS) });
        checkRowCount(rows.length);
      },
    },
    { xmlMode: true },
  );
  parser.end(text);
  return { format: 'youdao', rows };
}
