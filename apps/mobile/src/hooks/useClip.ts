import type { Clip } from '@english-podcast/core/words/clip';
import { useEffect, useEffectEvent, useState } from 'react';
import { ClipPlayer, type ClipStatus } from '../services/clipPlayer';
import { stopSound } from '../services/sound';
import { usePlaybackUrl } from './usePlaybackUrl';

/** On a weak signal, a question in text is better than a spinner. */
const PATIENCE_MS = 5000;

/** Plays a clip once as soon as it has loaded, or calls `onUnavailable`. */
export function useClip({ videoId, startMs, endMs }: Clip, onUnavailable: () => void) {
  const { data: uri, failureCount } = usePlaybackUrl(videoId);
  const [clipPlayer, setClipPlayer] = useState<ClipPlayer>();
  const [status, setStatus] = useState<ClipStatus>('loading');

  useEffect(() => {
    if (!uri) return;
    stopSound();
    const started = new ClipPlayer(uri, { videoId, startMs, endMs });
    const stopWatching = started.status.subscribe(setStatus);
    setClipPlayer(started);
    return () => {
      stopWatching();
      started.dispose();
    };
  }, [uri, videoId, startMs, endMs]);

  const giveUp = useEffectEvent(onUnavailable);
  const hasFailed = status === 'failed' || failureCount > 0;
  useEffect(() => {
    if (hasFailed) return giveUp();
    if (status !== 'loading') return;
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [status, hasFailed]);

  return { clipPlayer, status };
}
