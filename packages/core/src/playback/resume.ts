const AT_THE_END_MS = 2000;

/** Where an episode starts: where it was left, unless that was its end. */
export function resumePosition(savedMs: number | undefined, durationMs: number): number {
  return savedMs === undefined || savedMs >= durationMs - AT_THE_END_MS ? 0 : savedMs;
}
