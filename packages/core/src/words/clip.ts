import type { Example } from '../wire/subtitles';

export interface Clip {
  videoId: string;
  startMs: number;
  endMs: number;
}

/** The stretch of video in which an example was spoken, if it came from one. */
export function clipOf({ contentType, contentId, startMs, endMs }: Example): Clip | undefined {
  if (contentType !== 'video' || !contentId || startMs === undefined || endMs === undefined) return undefined;
  return endMs > startMs ? { videoId: contentId, startMs, endMs } : undefined;
}
