import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Days until the next review, by stage. */
export const INTERVAL_DAYS = [1, 2, 4, 7, 15, 30, 60] as const;
export const LAST_STAGE = INTERVAL_DAYS.length - 1;

/** From this stage on, a word has survived a fortnight's gap. */
export const MASTERED_STAGE = 5;

export interface Schedule {
  stage: number;
  dueAt: number;
}

export function scheduleAtStage(stage: number, now: number): Schedule {
  return { stage, dueAt: addDays(now, INTERVAL_DAYS[stage] ?? INTERVAL_DAYS[0]).getTime() };
}

export function scheduleAfterAnswer(stage: number, correct: boolean, now: number): Schedule {
  return scheduleAtStage(correct ? Math.min(stage + 1, LAST_STAGE) : 0, now);
}

/** The coming local midnight: an entry is due from the start of the day that holds its `dueAt`. */
export function dueCutoff(now: number): number {
  return startOfDay(addDays(now, 1)).getTime();
}

export function isDue(entry: { dueAt: number }, now: number): boolean {
  return entry.dueAt < dueCutoff(now);
}
