import { wordKey } from '../text/tokens';
import type { ExamTag } from '../wire/dictionary';
import { answersOf, type VocabEntry, type WordSource } from './entry';
import { dueCutoff, MASTERED_STAGE } from './schedule';

export const BOOK_ORDERS = ['due', 'added', 'alphabet'] as const;
export type BookOrder = (typeof BOOK_ORDERS)[number];

export const PROGRESS_FILTERS = ['due', 'learning', 'mastered', 'missed'] as const;
export type ProgressFilter = (typeof PROGRESS_FILTERS)[number];

export interface BookFilter {
  progress?: ProgressFilter;
  tag?: ExamTag;
  source?: WordSource;
}

const RECENT_ANSWERS = 8;
const OFTEN_MISSED = 2;

function isOftenMissed(entry: VocabEntry): boolean {
  if (entry.reviews.length < OFTEN_MISSED) return false;
  const recent = answersOf(entry).slice(-RECENT_ANSWERS);
  return recent.filter((answer) => !answer.correct).length >= OFTEN_MISSED;
}

const PROGRESS_TESTS: Record<ProgressFilter, (entry: VocabEntry, cutoff: number) => boolean> = {
  due: (entry, cutoff) => entry.dueAt < cutoff,
  learning: (entry) => entry.stage < MASTERED_STAGE,
  mastered: (entry) => entry.stage >= MASTERED_STAGE,
  missed: isOftenMissed,
};

export function filterEntries(entries: readonly VocabEntry[], filter: BookFilter, now: number): VocabEntry[] {
  const { progress, tag, source } = filter;
  const cutoff = dueCutoff(now);
  return entries.filter(
    (entry) =>
      (!progress || PROGRESS_TESTS[progress](entry, cutoff)) &&
      (!tag || entry.tags.includes(tag)) &&
      (!source || entry.source === source),
  );
}

export function sortEntries(entries: readonly VocabEntry[], order: BookOrder): VocabEntry[] {
  if (order === 'due') return [...entries].sort((first, second) => first.dueAt - second.dueAt);
  if (order === 'added') return [...entries].sort((first, second) => second.createdAt - first.createdAt);
  return entries
    .map((entry) => ({ entry, key: entry.word.toLowerCase() }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ entry }) => entry);
}

/** Matches the text in any case, with either apostrophe, and with Chinese punctuation in either width. */
function patternFor(key: string): string {
  return key.replace(/[^a-z0-9 ]/g, (character) => {
    const code = character.charCodeAt(0);
    if (character === "'") return "['’]";
    return code > 32 && code < 127 ? `[\\${character}${String.fromCharCode(code + 0xfee0)}]` : character;
  });
}

/** Each entry's fields, one to a line. Reading them from the entries at each keystroke is several times slower. */
interface SearchTexts {
  spellings: string[];
  texts: string[];
}

const searchTexts = new WeakMap<readonly VocabEntry[], SearchTexts>();

/** Call it ahead of the first search of these entries, which it would otherwise slow. */
export function prepareSearch(entries: readonly VocabEntry[]): SearchTexts {
  const prepared = searchTexts.get(entries) ?? {
    spellings: entries.map(({ word, forms, examples }) =>
      [word, ...forms, ...examples.map(({ form }) => form)].join('\n'),
    ),
    texts: entries.map(({ word, gloss, note }) => [word, gloss, note].join('\n')),
  };
  searchTexts.set(entries, prepared);
  return prepared;
}

/** Finds by word, form, Chinese and note: exact words first, then those that start so, then the rest. */
export function searchEntries(entries: readonly VocabEntry[], query: string): readonly VocabEntry[] {
  const pattern = patternFor(wordKey(query));
  if (pattern === '') return entries;
  const anywhere = new RegExp(pattern, 'i');
  const atStart = new RegExp(`^${pattern}`, 'im');
  const whole = new RegExp(`^${pattern}$`, 'im');

  const exact: VocabEntry[] = [];
  const starting: VocabEntry[] = [];
  const others: VocabEntry[] = [];
  const { spellings, texts } = prepareSearch(entries);
  entries.forEach((entry, index) => {
    const spelt = spellings[index] ?? '';
    if (atStart.test(spelt)) (whole.test(spelt) ? exact : starting).push(entry);
    else if (anywhere.test(texts[index] ?? '')) others.push(entry);
  });
  return [...exact, ...starting, ...others];
}
