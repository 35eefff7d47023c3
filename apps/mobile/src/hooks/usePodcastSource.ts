import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { useState } from 'react';
import { mediaUrl } from '../lib/serverAddress';
import { useDownloads } from './useDownloads';
import { useIsOnline } from './useIsOnline';
import { useToday } from './useToday';
import { useTodaysPodcast } from './useTodaysPodcast';

export interface PodcastSource {
  episode: PodcastEpisode;
  uri: string;
  isDownloaded: boolean;
}

/** What the podcast screen plays. Neither midnight nor a returning network swaps it under the listener. */
export function usePodcastSource() {
  const [date] = useState(useToday());
  const { query, episode: suggested } = useTodaysPodcast(date);
  const downloads = useDownloads();
  const isOnline = useIsOnline();
  const [chosenId, choose] = useState<string>();

  const available = [query.data, ...(downloads ?? []).map((download) => download.episode)];
  const episode = available.find((one) => one && one.id === chosenId) ?? suggested;
  if (episode && episode.id !== chosenId) choose(episode.id);

  function source(): PodcastSource | undefined {
    if (!episode || !downloads) return undefined;
    const download = downloads.find((one) => one.episode.id === episode.id);
    // A download made before buying Pro lacks the fifth pass, but offline it is better than nothing.
    const isUsable = download && (download.episode.passes.length === episode.passes.length || !isOnline);
    if (isUsable) return { ...download, isDownloaded: true };
    return { episode, uri: mediaUrl(episode.audioUrl), isDownloaded: false };
  }

  return { query, source: source(), choose };
}
