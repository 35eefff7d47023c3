import { wordKey } from '../text/tokens';
import type { ExamTag } from '../wire/dictionary';
import type { Example } from '../wire/subtitles';

export const WORD_SOURCES = ['video', 'podcast', 'lesson', 'game', 'typed', 'import'] as const;
export type WordSource = (typeof WORD_SOURCES)[number];

/** The parts of an entry that are edited, stamped and merged independently. */
export const PARTS = ['gloss', 'note', 'schedule', 'deletion'] as const;
export type Part = (typeof PARTS)[number];

/** When each part last changed; `entry` is the last change of any kind, a record's `updatedAt`. */
export type Stamps = Record<Part | 'entry', number>;

/** Carried by a new entry's defaults, so that they lose to anything done on another phone. */
export const LOWEST_STAMP = 0;

/** The time of an action: `now` is the phone's clock, which days follow; `stamp` orders edits. */
export interface Moment {
  now: number;
  stamp: number;
}

export interface SavedExample extends Example {
  addedAt: number;
}

export interface Review {
  at: number;
  correct: boolean;
  /** The entry's stage when the question was asked. */
  stage: number;
  /** True for the answer that moved the schedule; false for retries, early practice and games. */
  counted: boolean;
  undone?: true;
}

/** Entries are never changed in place. Times are epoch milliseconds. */
export interface VocabEntry {
  id: string;
  word: string;
  gloss: string;
  phonetic: string;
  tags: ExamTag[];
  forms: string[];
  /** Oldest first. */
  examples: SavedExample[];
  source: WordSource;
  sourceContentId: string;
  note: string;
  stage: number;
  dueAt: number;
  createdAt: number;
  deleted: boolean;
  /** "I know this": the entry is also `deleted`, but still counts as a word that the learner knows. */
  known: boolean;
  /** Oldest first. Read it through `answersOf`. */
  reviews: Review[];
  stamps: Stamps;
}

export function keyOf(entry: { word: string }): string {
  return wordKey(entry.word);
}

/** The review log without the answers that were undone. */
export function answersOf(entry: VocabEntry): Review[] {
  return entry.reviews.filter((review) => !review.undone);
}
