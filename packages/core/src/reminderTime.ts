import { addDays } from 'date-fns/addDays';

/** A scheduler refuses a time that has passed by the moment it reads it. */
const LEAST_NOTICE_MS = 2000;

/** The moment at which the local clock shows this HH:mm, on the day of `day`. */
export function atTimeOfDay(time: string, day: Date | number): number {
  return new Date(day).setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
}

export function timeOfDay(moment: Date): string {
  return [moment.getHours(), moment.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

export function nextOccurrence(time: string, now: number): number {
  const today = atTimeOfDay(time, now);
  return today > now + LEAST_NOTICE_MS ? today : atTimeOfDay(time, addDays(now, 1));
}
