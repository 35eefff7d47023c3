import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import {
  type InfiniteData,
  type QueryPersister,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchVideoPage, type VideoListQuery } from '../services/catalog';
import { type ListedVideo, VIDEO_LISTS_KEY, type VideoPages } from '../services/videoCache';
import { getPreference } from '../stores/activity';
import { useIsPro } from '../stores/entitlement';
import { useFinishedIds } from './useWatchState';

const PAGES_KEPT_ON_DEVICE = 3;

/** Saving a long list again with each new page would stall its scrolling, so only its start is kept. */
function keepingFirstPages(keep: QueryPersister | undefined): QueryPersister {
  return (fetch, context, query) => {
    const pages = (query.state.data as VideoPages | undefined)?.pages.length ?? 0;
    return keep && pages < PAGES_KEPT_ON_DEVICE ? keep(fetch, context, query) : fetch(context);
  };
}

/** A list that is not in view keeps its videos, and catches up when it is in view again. */
export function useVideoList(listQuery: VideoListQuery, isInView: boolean) {
  const client = useQueryClient();
  const isSearch = listQuery.q !== undefined;
  const hitsHaveChinese = useIsPro() && isSearch;
  const queryKey = useMemo(
    () => [...VIDEO_LISTS_KEY, listQuery, hitsHaveChinese],
    [listQuery, hitsHaveChinese],
  );
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchVideoPage({ ...listQuery, cursor: pageParam }, getPreference('level')),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: List<VideoItem>) => page.nextCursor,
    enabled: isInView,
    meta: { keep: !isSearch },
    persister: keepingFirstPages(client.getDefaultOptions().queries?.persister) as never,
  });

  // The server may not have heard yet of a video that was finished a moment ago.
  const hiddenIds = useFinishedIds(listQuery.unwatched === true);
  const pages = query.data?.pages;
  const videos = useMemo((): ListedVideo[] | undefined => {
    const hidden = new Set(hiddenIds);
    return pages?.flatMap((page) => page.items).filter(({ id }) => !hidden.has(id));
  }, [pages, hiddenIds]);

  const { refetch } = query;
  const refresh = useCallback(() => {
    client.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (list) =>
        list && {
          pages: list.pages.slice(0, PAGES_KEPT_ON_DEVICE - 1),
          pageParams: list.pageParams.slice(0, PAGES_KEPT_ON_DEVICE - 1),
        },
    );
    return refetch();
  }, [client, queryKey, refetch]);

  return { query, videos, refresh };
}

export type VideoListState = ReturnType<typeof useVideoList>;
