import { type ActivityRecords, recordsOfKind } from './records';

export const FREE_DAILY_CAPS = { episode: 3, game: 3, pattern: 1 } as const;
export type CappedKind = keyof typeof FREE_DAILY_CAPS;

export function usedOn(records: ActivityRecords, kind: CappedKind, date: string): string[] {
  return recordsOfKind(records, kind)
    .filter(({ value }) => value === date)
    .map(({ id }) => id);
}

/** Whether a free learner may open this episode, game or pattern. What was opened today stays open. */
export function fitsFreeCap(usedToday: readonly string[], kind: CappedKind, id: string): boolean {
  return usedToday.includes(id) || usedToday.length < FREE_DAILY_CAPS[kind];
}
