const REMOVED = [
  /has been removed by the uploader/i,
  /removed for violating/i,
  /account associated with this video has been terminated/i,
  /no longer available (due to a copyright claim|because the uploader has closed)/i,
];

/** A time-out, a rate limit, a private video or a bare "unavailable" may all pass, and are not removals. */
export function saysRemoved(complaint: string): boolean {
  return REMOVED.some((pattern) => pattern.test(complaint));
}

export function saysSlowDown(complaint: string): boolean {
  return /HTTP Error 429|rate-limited|try again later|not a bot/i.test(complaint);
}

/** Why a video that the platform refuses to describe will never suit, if the refusal says so. */
export function lastingRefusal(complaint: string): string | undefined {
  if (saysRemoved(complaint)) return 'Removed from the platform';
  if (/members-only|channel's members|Join this channel/i.test(complaint)) return 'For members only';
  return /confirm your age|age-restricted/i.test(complaint) ? 'Age-limited' : undefined;
}
