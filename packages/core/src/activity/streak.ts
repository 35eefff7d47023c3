import { millisecondsInDay } from 'date-fns/constants';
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
  // Tomorrow can be active after a flight west. Any later date came from a wrong clock.
  const tomorrow = shiftDate(today, 1);
  const yesterday = shiftDate(today, -1);
  const dates = recordsOfKind(records, 'active')
    .map(({ id }) => id)
    .filter((date) => date <= tomorrow)
    .sort();
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: null };
  let run = 0;
  let lastMidnight = NaN;
  for (const date of dates) {
    // A date alone is read as UTC, where all days are equally long.
    const midnight = Date.parse(date);
    run = midnight - lastMidnight === millisecondsInDay ? run + 1 : 1;
    lastMidnight = midnight;
    streak.longest = Math.max(streak.longest, run);
    streak.lastActiveDate = date;
    if (date >= yesterday) streak.current = Math.max(streak.current, run);
  }
  return streak;
}
