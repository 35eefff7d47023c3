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

/** Control characters, which no one types: one stands on each side of a spelling, the other before any other field. */
const EDGE = '\u0001';
const FIELD = '\u0002';

/** A list's folded fields as one text, which is scanned many times faster than its entries one by one. */
interface SearchIndex {
  text: string;
  /** Where each entry's part of the text ends. */
  ends: number[];
}

/** Entries and lists of them never change, so what is worked out from one holds while it lives. */
function remembering<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

const searchTextOf = remembering(({ word, forms, examples, gloss, note }: VocabEntry) => {
  let spellings = EDGE + word + EDGE;
  for (const form of forms) spellings += form + EDGE;
  for (const { form } of examples) spellings += form + EDGE;
  return wordKey(spellings + FIELD + word + FIELD + gloss + FIELD + note);
});

/** Call it ahead of the first search of these entries, which it would otherwise slow. */
export const prepareSearch = remembering((entries: readonly VocabEntry[]): SearchIndex => {
  const texts = entries.map(searchTextOf);
  let end = 0;
  return { text: texts.join(''), ends: texts.map(({ length }) => (end += length)) };
});

/** Finds by word, form, Chinese and note: exact words first, then those that start so, then the rest. */
export function searchEntries(entries: readonly VocabEntry[], query: string): readonly VocabEntry[] {
  const key = wordKey(query);
  if (key === '') return entries;
  const start = EDGE + key;
  const whole = start + EDGE;

  const exact: VocabEntry[] = [];
  const starting: VocabEntry[] = [];
  const others: VocabEntry[] = [];
  const { text, ends } = prepareSearch(entries);
  let place = 0;
  for (let found = text.indexOf(key); found >= 0; found = text.indexOf(key, ends[place])) {
    while (ends[place]! <= found) place++;
    const entry = entries[place]!;
    const own = text.slice(ends[place - 1], ends[place]);
    if (own.includes(start)) (own.includes(whole) ? exact : starting).push(entry);
    else if (own.includes(key, own.indexOf(FIELD))) others.push(entry);
  }
  return exact.concat(starting, others);
}
