import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import type { Candidate } from './candidates';
import { type Place, writeCursor } from './cursor';

const PAGE_VIDEOS = 20;
const LATER_BATCH_VIDEOS = 100;
const MAX_BATCHES = 2;

export interface VideoSource {
  candidates(after: Place | undefined, limit: number): Promise<Candidate[]>;
  /** The items of those candidates that belong in the list, in order. */
  select(candidates: Candidate[]): Promise<VideoItem[]>;
}

/**
 * Fills a page from a source that may turn candidates down. The work for one request is bounded, so a page
 * can be short or even empty and still have a cursor.
 */
export async function readPage(
  source: VideoSource,
  start: Place | undefined,
  limit = PAGE_VIDEOS,
): Promise<List<VideoItem>> {
  const items: VideoItem[] = [];
  let after = start;
  for (let batch = 0; batch < MAX_BATCHES && items.length < limit; batch += 1) {
    const size = batch === 0 ? limit : LATER_BATCH_VIDEOS;
    const found = await source.candidates(after, size + 1);
    const candidates = found.slice(0, size);
    items.push(...(await source.select(candidates)));
    const lastShown = items.length > limit ? items[limit - 1] : undefined;
    if (!lastShown && found.length <= size) return { items, nextCursor: null };
    after = lastShown ? candidates.find(({ id }) => id === lastShown.id) : candidates.at(-1);
  }
  return { items: items.slice(0, limit), nextCursor: after ? writeCursor(after) : null };
}
