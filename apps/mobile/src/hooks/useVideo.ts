import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isRemoved } from '../lib/api';
import { fetchVideo } from '../services/catalog';
import { CATALOG_KEY, listedVideos, markUnavailable } from '../services/videoCache';
import { getPreference } from '../stores/activity';

/** Answers at once from any list that holds the video, then asks whether it is still there. */
export function useVideo(videoId: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: [...CATALOG_KEY, 'video', videoId],
    queryFn: () =>
      fetchVideo(videoId, getPreference('level')).catch((error: unknown) => {
        if (isRemoved(error)) markUnavailable(client, videoId);
        throw error;
      }),
    initialData: () => listedVideos(client).find(({ id }) => id === videoId),
    staleTime: 0,
    meta: { keep: false },
  });
}
