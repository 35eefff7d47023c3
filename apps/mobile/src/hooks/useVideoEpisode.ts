import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { api } from '../lib/api';
import { mediaUrl } from '../lib/serverAddress';
import { getPreference } from '../stores/activity';
import { captureWords } from '../stores/capture';
import { useEpisode } from './useEpisode';
import { usePlaybackUrl } from './usePlaybackUrl';

async function captureKeyWords(videoId: string): Promise<void> {
  if (!getPreference('autoCapture')) return;
  const params = { learnerLevel: getPreference('level'), capture: true };
  const { data } = await api.get<List<KeyWord>>(`/videos/${videoId}/key-words`, { params });
  await captureWords(data.items, 'video');
}

/** A video's playback. Watching it to the end for the first time adds its key words to the book. */
export function useVideoEpisode(videoId: string, video: VideoItem | undefined, startMs: number | undefined) {
  const source = usePlaybackUrl(videoId);
  const { playback, isCapped, retry } = useEpisode(video && source.data, {
    contentId: videoId,
    contentType: 'video',
    metadata: { title: video?.title, artist: video?.channel, artwork: video && mediaUrl(video.thumbnailUrl) },
    durationMs: (video?.durationSec ?? 0) * 1000,
    startMs,
    autoplay: true,
    onEnd(isFirstTime) {
      if (isFirstTime) captureKeyWords(videoId).catch(() => undefined);
    },
  });
  return {
    playback,
    isCapped,
    sourceError: source.isFetching ? null : source.error,
    retry: () => void source.refetch().then(retry),
  };
}
