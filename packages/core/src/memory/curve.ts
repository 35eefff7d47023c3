import { answersOf, type VocabEntry } from '../vocabulary/entry';
import { dueCutoff, INTERVAL_DAYS } from '../vocabulary/schedule';

const DAY_MS = 86_400_000;

/** Chosen to draw well. It is not measured, and no figure from it is shown. */
const STRENGTH_WHEN_DUE = 0.55;

/** The picture ends at this many intervals; words later than that gather at its edge. */
export const LATEST_PLACE = 2;

/** How strong a memory is drawn, from 1 down, once a share of its interval has passed. */
export function strengthAt(share: number): number {
  return STRENGTH_WHEN_DUE ** Math.max(0, share);
}

function intervalMs(stage: number): number {
  return (INTERVAL_DAYS[stage] ?? INTERVAL_DAYS[0]) * DAY_MS;
}

/** The share of its interval that a word has waited: 0 when just reviewed, 1 when due. */
function placeOf({ stage, dueAt }: VocabEntry, now: number): number {
  return Math.min(Math.max(1 + (now - dueAt) / intervalMs(stage), 0), LATEST_PLACE);
}

/** How many words stand at each of `steps + 1` even places along the curve. Only due words reach the due place. */
export function countByPlace(live: readonly VocabEntry[], now: number, steps: number): number[] {
  const counts = new Array<number>(steps + 1).fill(0);
  const dueStep = steps / LATEST_PLACE;
  const cutoff = dueCutoff(now);
  for (const entry of live) {
    const nearest = Math.round(placeOf(entry, now) * dueStep);
    const step = entry.dueAt < cutoff ? Math.max(nearest, dueStep) : Math.min(nearest, dueStep - 1);
    counts[step] = (counts[step] ?? 0) + 1;
  }
  return counts;
}

/** One fall of the curve, from a review (or the saving of the word) to the next. */
export interface Fall {
  from: number;
  to: number;
  intervalMs: number;
  /** Absent for the fall that is still going on. */
  wasRemembered?: boolean;
}

/** A word's latest falls. The last runs to its due date, or to now when that has passed. */
export function fallsOf(entry: VocabEntry, now: number, limit: number): Fall[] {
  const falls: Fall[] = [];
  let from = entry.createdAt;
  for (const { at, stage, correct } of answersOf(entry).filter(({ counted }) => counted)) {
    if (at > from) falls.push({ from, to: at, intervalMs: intervalMs(stage), wasRemembered: correct });
    from = Math.max(from, at);
  }
  // An imported or revived word's present interval began after its last logged answer, or before it was saved.
  const interval = intervalMs(entry.stage);
  const began = Math.min(
    falls.length > 0 ? Math.max(from, entry.dueAt - interval) : entry.dueAt - interval,
    now,
  );
  const current = { from: began, to: Math.max(entry.dueAt, now, began + 1), intervalMs: interval };
  return [...falls.filter(({ to }) => to <= began), current].slice(-limit);
}
