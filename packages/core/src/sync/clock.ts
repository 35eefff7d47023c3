/** A stamp for an edit made now: later than the stamp it replaces, even when the clock is behind it. */
export function stampAfter(previousMs: number, nowMs: number): number {
  return Math.max(nowMs, previousMs + 1);
}
