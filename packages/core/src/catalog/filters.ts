export const VIDEO_LENGTHS = ['short', 'medium', 'long'] as const;
export type VideoLength = (typeof VIDEO_LENGTHS)[number];

/** From `least` seconds up to, but not including, `below`. */
export const LENGTH_SECONDS: Record<VideoLength, { least: number; below?: number }> = {
  short: { least: 0, below: 5 * 60 },
  medium: { least: 5 * 60, below: 15 * 60 },
  long: { least: 15 * 60 },
};

export const MAX_QUERY_LENGTH = 200;
export const MAX_PAGE_VIDEOS = 50;
