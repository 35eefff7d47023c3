import { addDays } from 'date-fns/addDays';
import type { VocabEntry } from './entry';
import { dueCutoff } from './schedule';

const SUMMARY_DAYS = 7;

/** Enough to show Home's figures for the coming week before the book itself has been read. */
export interface BookSummary {
  live: number;
  days: { cutoff: number; due: number }[];
}

export interface BookCounts {
  live: number;
  due: number;
}

function countBefore(live: readonly VocabEntry[], cutoff: number): number {
  return live.reduce((count, entry) => (entry.dueAt < cutoff ? count + 1 : count), 0);
}

export function countBook(live: readonly VocabEntry[], now: number): BookCounts {
  return { live: live.length, due: countBefore(live, dueCutoff(now)) };
}

/** The whole backlog, longest waiting first. */
export function dueEntries(live: readonly VocabEntry[], now: number): VocabEntry[] {
  const cutoff = dueCutoff(now);
  return live.filter((entry) => entry.dueAt < cutoff).sort((first, second) => first.dueAt - second.dueAt);
}

export function summarise(live: readonly VocabEntry[], now: number): BookSummary {
  const cutoffs = Array.from({ length: SUMMARY_DAYS }, (_, ahead) =>
    dueCutoff(addDays(now, ahead).getTime()),
  );
  const last = Math.max(...cutoffs);
  const dueSoon = live.filter((entry) => entry.dueAt < last);
  return {
    live: live.length,
    days: cutoffs.map((cutoff) => ({ cutoff, due: countBefore(dueSoon, cutoff) })),
  };
}

/** Undefined once the summary is too old, or was made in another time zone. */
export function countsFromSummary(summary: BookSummary, now: number): BookCounts | undefined {
  const cutoff = dueCutoff(now);
  const today = summary.days.find((day) => day.cutoff === cutoff);
  return today && { live: summary.live, due: today.due };
}
