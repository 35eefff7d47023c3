import type { WordDraft } from '../vocabulary/draft';
import type { CellRow } from './cells';

/** Which cell of a row holds what. */
export type Columns = Partial<Record<keyof typeof HEADINGS, number>>;

const HEADINGS = {
  word: /^(words?|headword|vocab(ulary)?|terms?|phrases?|english|front|[单單][词詞]|生[词詞]|词汇|词条|英文|英语|英文单词|正面)$/,
  gloss:
    /^(gloss|meanings?|definitions?|translations?|chinese|back|[释釋][义義]|解[释釋]|中文|中文释义|中文意思|词义|含义|意思|翻译|背面)$/,
  phonetic: /^(phonetics?|pronunciation|ipa|音[标標]|发音)$/,
  note: /^(notes?|comments?|memo|[笔筆][记記]|[备備][注註])$/,
  exampleEn: /^(examples?|exampleen|examplesentence|sentences?|例句|英文例句)$/,
  exampleZh: /^(examplezh|(example|sentence)translation|例句翻译|例句译文|例句中文)$/,
};

const HEADWORD = /^[A-Za-zÀ-ɏ][A-Za-zÀ-ɏ\d\s'’.\-/()…]*$/;
const PHONETIC = /^[/[].*[/\]]$/;
const CHINESE = /[\u3400-\u9fff]/;
const HAS_TEXT = /[^\d\s.:/-]/;

export function plainHeading(cell: string): string {
  return cell.toLowerCase().replace(/[\s_-]/g, '');
}

export function looksLikeHeadword(cell: string): boolean {
  return HEADWORD.test(cell.trim());
}

/** Undefined unless the cells name a word column and one more: "word,单词" is a row like any other. */
export function columnsFromHeader(cells: string[]): Columns | undefined {
  const headings = cells.map(plainHeading);
  const found = Object.entries(HEADINGS)
    .map(([name, pattern]) => [name, headings.findIndex((heading) => pattern.test(heading))] as const)
    .filter(([, index]) => index !== -1);
  const columns: Columns = Object.fromEntries(found);
  return columns.word !== undefined && found.length > 1 ? columns : undefined;
}

/** Tells the columns of a table that has no header by what most of their cells hold. */
export function columnsFromContent(rows: CellRow[], ignored: number[] = []): Columns {
  const sample = rows.slice(0, 200);
  const width = Math.min(Math.max(0, ...sample.map((row) => row.cells.length)), 50);
  const free = new Set(Array.from({ length: width }, (_, index) => index));
  for (const index of ignored) free.delete(index);

  const take = (fits: (cell: string) => boolean): number | undefined => {
    const column = [...free].find((index) => {
      const cells = sample.map((row) => row.cells[index]?.trim() ?? '').filter((cell) => cell !== '');
      return cells.length > 0 && 2 * cells.filter(fits).length >= cells.length;
    });
    if (column !== undefined) free.delete(column);
    return column;
  };
  const hasText = (cell: string) => HAS_TEXT.test(cell);

  const word = take(looksLikeHeadword) ?? take(hasText);
  const phonetic = take((cell) => PHONETIC.test(cell) && !CHINESE.test(cell));
  const gloss = take((cell) => CHINESE.test(cell)) ?? take(hasText);
  return { word, phonetic, gloss, note: take(hasText) };
}

/** The first transcription in the text, without its slashes or brackets. */
export function barePhonetic(text: string): string {
  return (/[/[]([^/[\]]+)[/\]]/.exec(text)?.[1] ?? text).trim();
}

export function draftFromCells(cells: string[], columns: Columns): WordDraft {
  const cell = (index: number | undefined) => (index === undefined ? '' : (cells[index] ?? '').trim());
  const word = cell(columns.word);
  const en = cell(columns.exampleEn);
  return {
    word,
    gloss: cell(columns.gloss),
    phonetic: barePhonetic(cell(columns.phonetic)),
    note: cell(columns.note),
    examples: en === '' ? [] : [{ en, zh: cell(columns.exampleZh), form: word }],
    source: 'import',
  };
}
