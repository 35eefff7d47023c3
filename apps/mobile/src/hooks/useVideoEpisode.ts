import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { mediaUrl } from '../lib/serverAddress';
import { captureVideoWords } from '../stores/videoCapture';
import { useEpisode } from './useEpisode';
import { usePlaybackUrl } from './usePlaybackUrl';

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
      if (isFirstTime) void captureVideoWords(videoId);
    },
  });
  return {
    playback,
    isCapped,
    sourceError: source.isFetching ? null : source.error,
    retry: () => void source.refetch().then(retry),
  };
}
