import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';
import { useIsPro } from '../stores/entitlement';
import { useDownloads } from './useDownloads';

/** `episode` is the one for the learner's local date or, when that cannot be had, the latest download. */
export function useTodaysPodcast(date: string) {
  const isPro = useIsPro();
  const downloads = useDownloads();
  const query = useQuery({
    queryKey: ['podcast', date, isPro],
    queryFn: async () => (await api.get<PodcastEpisode>('/podcasts/today', { params: { date } })).data,
  });
  const latest = downloads?.[0]?.episode;
  const standIn = query.failureCount > 0 || latest?.date === date ? latest : undefined;
  return { query, episode: query.data ?? standIn };
}
