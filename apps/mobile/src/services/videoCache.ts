import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { QueryClient } from '@tanstack/react-query';

/** The start of the key of every query whose answer depends on the learner's level or book. */
export const CATALOG_KEY = ['catalog'] as const;
export const VIDEO_LISTS_KEY = [...CATALOG_KEY, 'lists'] as const;

/** `isUnavailable` is set on the device, and lasts until the list is next fetched without the video. */
export type ListedVideo = VideoItem & { isUnavailable?: true };

/** The shape that every query under `VIDEO_LISTS_KEY` holds. */
export interface VideoPages {
  pages: { items: ListedVideo[] }[];
}

export function listedVideos(client: QueryClient): ListedVideo[] {
  return client
    .getQueriesData<VideoPages>({ queryKey: VIDEO_LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items);
}

export function markUnavailable(client: QueryClient, id: string): void {
  const mark = (video: ListedVideo): ListedVideo =>
    video.id === id ? { ...video, isUnavailable: true } : video;
  for (const query of client.getQueryCache().findAll({ queryKey: VIDEO_LISTS_KEY })) {
    client.setQueryData<VideoPages>(
      query.queryKey,
      (list) =>
        list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(mark) })) },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}
