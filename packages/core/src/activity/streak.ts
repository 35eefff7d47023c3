import { shiftDate } from '../calendar';
import { type ActivityRecords, recordsOfKind } from './records';

/** An episode makes the day active once this much of it has really been played. */
export const ACTIVE_PLAY_MS = 60_000;

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: string | null;
}

export function streakOf(records: ActivityRecords, today: string): Streak {
  const dates = recordsOfKind(records, 'active')
    .map(({ id }) => id)
    .sort();
  let lastActiveDate: string | null = null;
  let run = 0;
  let longest = 0;
  for (const date of dates) {
    run = lastActiveDate === shiftDate(date, -1) ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastActiveDate = date;
  }
  // The last date can be tomorrow after a flight west.
  const isAlive = lastActiveDate !== null && lastActiveDate >= shiftDate(today, -1);
  return { current: isAlive ? run : 0, longest, lastActiveDate };
}
