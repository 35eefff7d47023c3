import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../lib/api';
import { mediaUrl } from '../lib/serverAddress';

/** Longer than a finger rests on a video before it plays. */
const PREFETCH_KEPT_MS = 3000;

function playbackUrlQuery(videoId: string) {
  return {
    queryKey: ['playback', videoId],
    queryFn: async () => mediaUrl((await api.get<{ url: string }>(`/videos/${videoId}/playback`)).data.url),
    meta: { keep: false },
    staleTime: Infinity,
    gcTime: 0,
  };
}

export function prefetchPlaybackUrl(client: QueryClient, videoId: string): void {
  void client.prefetchQuery({ ...playbackUrlQuery(videoId), gcTime: PREFETCH_KEPT_MS });
}

/** The address is signed and expires, so each opening asks anew, and none changes while it plays. */
export function usePlaybackUrl(videoId: string) {
  const client = useQueryClient();
  const query = useQuery(playbackUrlQuery(videoId));
  useEffect(
    () => () => client.removeQueries({ queryKey: playbackUrlQuery(videoId).queryKey, type: 'inactive' }),
    [client, videoId],
  );
  return query;
}
