import type { VocabEntry } from '../vocabulary/entry';
import { BACKUP_COLUMNS, type BackupColumn } from './backupColumns';
import { guardCell } from './formulaGuard';

/** Without it, Excel reads UTF-8 as the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function quoted(cell: string): string {
  return /[",;\t\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function listAsJson(items: object[]): string {
  return items.length === 0 ? '' : JSON.stringify(items);
}

function backupCells(entry: VocabEntry): Record<BackupColumn, string> {
  return {
    word: entry.word,
    gloss: entry.gloss,
    phonetic: entry.phonetic,
    note: entry.note,
    exampleEn: entry.examples[0]?.en ?? '',
    exampleZh: entry.examples[0]?.zh ?? '',
    stage: String(entry.stage),
    dueAt: new Date(entry.dueAt).toISOString(),
    createdAt: new Date(entry.createdAt).toISOString(),
    source: entry.source,
    sourceContentId: entry.sourceContentId,
    tags: entry.tags.join('|'),
    forms: entry.forms.join('|'),
    examples: listAsJson(entry.examples.map((example) => ({ ...example, addedAt: undefined }))),
    reviews: listAsJson(entry.reviews),
  };
}

/** A CSV from which `readWordList` restores the entries whole. */
export function writeBackup(entries: readonly VocabEntry[]): string {
  const rows = entries
    .map(backupCells)
    .map((cells) => BACKUP_COLUMNS.map((column) => quoted(guardCell(cells[column]))).join(','));
  return `${BYTE_ORDER_MARK}${[BACKUP_COLUMNS.join(','), ...rows].join('\r\n')}\r\n`;
}

/** Also hides a first character that would start a comment in Anki or a formula in a spreadsheet. */
function asHtml(text: string): string {
  return text
    .replace(/[&<>"\t]|^[#=+\-@]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

function cardBack({ phonetic, gloss, examples, note }: VocabEntry): string {
  const part = (name: string, text: string) =>
    text === '' ? '' : `<div class="${name}">${asHtml(text)}</div>`;
  return [
    part('phonetic', phonetic && `/${phonetic}/`),
    part('gloss', gloss),
    ...examples.map(({ en, zh }) => `<br>${part('exampleEn', en)}${part('exampleZh', zh)}`),
    note && `<br>${part('note', note)}`,
  ].join('');
}

/** Two fields and tags, so that it fits the Basic note type of any Anki collection. */
export function writeAnki(entries: readonly VocabEntry[]): string {
  const settings = ['#separator:Tab', '#html:true', '#columns:Front\tBack\tTags', '#tags column:3'];
  const notes = entries.map((entry) =>
    [asHtml(entry.word), cardBack(entry), entry.tags.join(' ')].map(quoted).join('\t'),
  );
  return `${[...settings, ...notes].join('\n')}\n`;
}
