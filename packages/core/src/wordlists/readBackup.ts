import { z } from 'zod';
import type { WordDraft } from '../vocabulary/draft';
import { vocabRecordSchema } from '../wire/vocabulary';
import { exampleSchema } from '../wire/subtitles';
import type { BackupColumn } from './backupColumns';
import type { CellRow } from './cells';
import { plainHeading } from './columns';
import { unguardCell } from './formulaGuard';
import { type WordList, WordListError } from './wordList';

const { shape } = vocabRecordSchema;
const time = shape.dueAt
  .transform((iso) => Date.parse(iso))
  .pipe(
    z
      .int()
      .min(0)
      .max(Date.UTC(9999, 0, 1)),
  );
const examples = z.array(exampleSchema);

const asText = (cell: string) => cell;
const asLabel = (cell: string) => cell.toLowerCase();
const asTime = (cell: string) => cell.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
const asList = (cell: string) => cell.split('|');

export function isBackupHeader(cells: string[]): boolean {
  const headings = cells.map(plainHeading);
  return headings.includes('stage') && headings.includes('dueat');
}

function readDraft({ line, cells }: CellRow, headings: string[]): WordDraft {
  const text = (column: BackupColumn) => unguardCell(cells[headings.indexOf(plainHeading(column))] ?? '');
  const value = <T>(column: BackupColumn, read: (cell: string) => unknown, schema: z.ZodType<T>) => {
    const cell = text(column).trim();
    try {
      return cell === '' ? undefined : schema.parse(read(cell));
    } catch {
      const shown = JSON.stringify(cell.slice(0, 40));
      throw new WordListError(
        'badValue',
        `${shown} is not a valid ${column}. Restore or empty the cell.`,
        line,
      );
    }
  };

  const word = text('word').trim();
  const stage = value('stage', Number, shape.stage);
  const dueAt = value('dueAt', asTime, time);
  const visibleExample = { en: text('exampleEn'), zh: text('exampleZh'), form: word };
  return {
    word,
    gloss: text('gloss'),
    phonetic: text('phonetic'),
    note: text('note'),
    stage,
    dueAt,
    createdAt: value('createdAt', asTime, time),
    source: value('source', asLabel, shape.source) ?? 'import',
    sourceContentId: value('sourceContentId', asText, shape.sourceContentId) ?? '',
    tags: value('tags', asList, shape.tags),
    forms: value('forms', asList, shape.forms),
    examples: value('examples', JSON.parse, examples) ?? (visibleExample.en === '' ? [] : [visibleExample]),
    reviews: value('reviews', JSON.parse, shape.reviews),
  };
}

export function readBackup(header: string[], rows: CellRow[]): WordList {
  const headings = header.map(plainHeading);
  return { format: 'backup', rows: rows.map((row) => ({ line: row.line, draft: readDraft(row, headings) })) };
}
