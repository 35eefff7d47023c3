import type { SubtitleLine, SubtitleTrack } from '@english-podcast/core/wire/subtitles';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';
import { useIsPro } from '../stores/entitlement';

export function subtitlesQuery(videoId: string, isPro: boolean) {
  return {
    queryKey: ['subtitles', videoId, isPro],
    queryFn: async () => (await api.get<SubtitleTrack>(`/videos/${videoId}/subtitles`)).data,
  };
}

/** After a purchase the free track is not shown meanwhile: each of its lines would ask for a translation. */
export function useSubtitles(videoId: string) {
  return useQuery({ ...subtitlesQuery(videoId, useIsPro()), refetchOnWindowFocus: false });
}

export function translationQuery({ videoId, index, textEn }: SubtitleLine) {
  return {
    queryKey: ['translation', textEn],
    queryFn: async ({ signal }: { signal: AbortSignal }) =>
      (await api.post<{ textZh: string }>('/translate', { videoId, index }, { signal })).data.textZh,
    staleTime: Infinity,
    retry: false,
  };
}
