import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

/** The calendar date on the device's own clock, as YYYY-MM-DD. */
export function localDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

export function shiftDate(date: string, days: number): string {
  // Noon exists on every day, whatever the clocks do at midnight.
  return localDate(addDays(new Date(`${date}T12:00:00`), days));
}
