import { idsOnShelf, type Shelf } from '@english-podcast/core/catalog/shelves';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchVideosById } from '../services/catalog';
import { type ListedVideo, listedVideos, VIDEO_LISTS_KEY } from '../services/videoCache';
import { getPreference, useActivity } from '../stores/activity';

async function fetchShelf(shelf: Shelf) {
  const askedIds = idsOnShelf(useActivity.getState().records, shelf);
  const items: ListedVideo[] = await fetchVideosById(askedIds, getPreference('level'));
  return { askedIds, pages: [{ items }] };
}

/**
 * The videos in Continue watching or Watch later. The ids stay out of the query's key, so that a shelf
 * changed offline still shows what was kept, with newcomers taken from the other lists.
 */
export function useShelf(shelf: Shelf) {
  const client = useQueryClient();
  const ids = useActivity(useShallow(({ records }) => idsOnShelf(records, shelf)));
  const query = useQuery({
    queryKey: [...VIDEO_LISTS_KEY, shelf],
    queryFn: () => fetchShelf(shelf),
    enabled: ids.length > 0,
  });
  const { data, refetch } = query;

  const asked = useMemo(() => new Set(data?.askedIds), [data]);
  const unaskedIds = data ? ids.filter((id) => !asked.has(id)).join() : '';
  useEffect(() => {
    if (unaskedIds) void refetch();
  }, [unaskedIds, refetch]);

  const videos = useMemo(() => {
    const newcomers = listedVideos(client).filter(({ id }) => !asked.has(id));
    const known = new Map([...newcomers, ...(data?.pages[0]?.items ?? [])].map((video) => [video.id, video]));
    const found = ids.flatMap((id) => known.get(id) ?? []);
    return data || found.length > 0 || ids.length === 0 ? found : undefined;
  }, [asked, client, data, ids]);

  return { query, videos };
}
