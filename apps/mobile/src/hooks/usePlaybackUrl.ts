import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';
import { mediaUrl } from '../lib/serverAddress';

/** The address is signed and expires, so each opening asks anew, and none changes while it plays. */
export function usePlaybackUrl(videoId: string) {
  return useQuery({
    queryKey: ['playback', videoId],
    queryFn: async () => mediaUrl((await api.get<{ url: string }>(`/videos/${videoId}/playback`)).data.url),
    meta: { keep: false },
    staleTime: Infinity,
    gcTime: 0,
  });
}
