import type { Context } from '../context';

const HOUR_MS = 3_600_000;

/** Today's date this many hours east of Greenwich. */
export function dateAt({ now }: Context, hoursEast: number): string {
  return new Date(now().getTime() + hoursEast * HOUR_MS).toISOString().slice(0, 10);
}

/** Dated content is out as soon as its day has begun anywhere. */
export const latestDateOnEarth = (context: Context) => dateAt(context, 14);
export const earliestDateOnEarth = (context: Context) => dateAt(context, -12);
