import { passAt } from '@english-podcast/core/podcasts/passes';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { captureWords } from '../stores/capture';
import { useEpisode } from './useEpisode';
import { usePlaybackState } from './usePlaybackState';
import type { PodcastSource } from './usePodcastSource';

const KEY_WORDS_KEPT = 5;

export function usePodcastPlayback({ episode, uri, isDownloaded }: PodcastSource) {
  const { t } = useTranslation();
  const [held, hold] = useState({ uri, isDownloaded, autoplay: true });
  const playing = useEpisode(held.uri, {
    contentId: episode.id,
    contentType: 'podcast',
    metadata: { title: episode.title, artist: t('podcast.title') },
    durationMs: episode.durationMs,
    autoplay: held.autoplay,
    passAt: (positionMs) => passAt(episode, positionMs),
    onEnd(isFirstTime) {
      if (isFirstTime)
        void captureWords(episode.keyWords, 'podcast', { limit: KEY_WORDS_KEPT, onlyAboveLevel: true });
    },
  });
  const { playback } = playing;
  const hasFailed = usePlaybackState(playback, ({ status }) => status === 'failed') ?? false;

  // A refresh brings the same audio under a new signature, which is no reason to interrupt it.
  const shouldSwitch = uri !== held.uri && (hasFailed || isDownloaded !== held.isDownloaded);
  useEffect(() => {
    if (!shouldSwitch) return;
    // A phone's player is not playing while it buffers or after it fails, though nobody paused it.
    const isPaused = playback?.state.status === 'ready' && !playback.state.isPlaying;
    hold({ uri, isDownloaded, autoplay: !isPaused });
  }, [shouldSwitch, uri, isDownloaded, playback]);

  return { ...playing, hasFailed };
}
