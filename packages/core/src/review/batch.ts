import { startOfDay } from 'date-fns/startOfDay';
import { dueEntries } from '../vocabulary/counts';
import type { VocabEntry } from '../vocabulary/entry';
import { dueCutoff } from '../vocabulary/schedule';

export const BATCH_SIZE = 20;

/** A missed word comes back after this many others, and at most this many times. */
const RETURN_AFTER = 3;
const MAX_RETURNS = 2;

/** Early practice is of words that are not due, and moves no stage. */
export type BatchMode = 'due' | 'early';

export interface Turn {
  entryId: string;
  /** The stage when the batch began, so that a missed word returns with the question that it failed. */
  stage: number;
  misses: number;
}

export interface Batch {
  mode: BatchMode;
  /** The turn in hand comes first. */
  waiting: Turn[];
  /** Each word's first answer, in order. */
  firstAnswers: { entryId: string; correct: boolean }[];
}

/** Those due soonest, leaving words already answered today until last. */
function earlyEntries(live: readonly VocabEntry[], now: number): VocabEntry[] {
  const cutoff = dueCutoff(now);
  const today = startOfDay(now).getTime();
  const seenAt = ({ reviews }: VocabEntry) => Math.max(reviews.at(-1)?.at ?? 0, today);
  return live
    .filter(({ dueAt }) => dueAt >= cutoff)
    .sort((first, second) => seenAt(first) - seenAt(second) || first.dueAt - second.dueAt);
}

export function startBatch(live: readonly VocabEntry[], mode: BatchMode, now: number): Batch {
  const entries = mode === 'due' ? dueEntries(live, now) : earlyEntries(live, now);
  const waiting = entries.slice(0, BATCH_SIZE).map(({ id, stage }) => ({ entryId: id, stage, misses: 0 }));
  return { mode, waiting, firstAnswers: [] };
}

export function answerTurn(batch: Batch, correct: boolean): Batch {
  const [turn, ...waiting] = batch.waiting;
  if (!turn) return batch;
  if (!correct && turn.misses < MAX_RETURNS)
    waiting.splice(RETURN_AFTER, 0, { ...turn, misses: turn.misses + 1 });
  const first = turn.misses === 0 ? [{ entryId: turn.entryId, correct }] : [];
  return { ...batch, waiting, firstAnswers: [...batch.firstAnswers, ...first] };
}

/** Drops the turns of words that have left the book, as one deleted on another phone has. */
export function keepLive(batch: Batch, isLive: (entryId: string) => boolean): Batch {
  return { ...batch, waiting: batch.waiting.filter(({ entryId }) => isLive(entryId)) };
}

/** Only this answer may move a stage. A retry just after midnight would otherwise find its word due again. */
export function isGraded({ mode, waiting }: Batch): boolean {
  return mode === 'due' && waiting[0]?.misses === 0;
}

/** A missed word counts for half of its share until it will not come back, so the bar never retreats. */
export function progressOf({ waiting, firstAnswers }: Batch): { done: number; total: number; share: number } {
  const done = firstAnswers.length;
  const returning = waiting.filter(({ misses }) => misses > 0).length;
  const total = done + waiting.length - returning;
  return { done, total, share: (done - returning / 2) / total };
}

/** The next day with words due, and how many. Undefined for an empty book. */
export function nextDue(live: readonly VocabEntry[]): { dueAt: number; count: number } | undefined {
  if (live.length === 0) return undefined;
  const dueAt = live.reduce((soonest, entry) => Math.min(soonest, entry.dueAt), Infinity);
  const cutoff = dueCutoff(dueAt);
  return { dueAt, count: live.filter((entry) => entry.dueAt < cutoff).length };
}
