import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { Playback } from '../services/playback';
import { type Episode, startEpisode } from '../stores/episodes';
import { useFreeCap } from './useFreeCap';

/**
 * An episode's playback, for as long as the screen is open and `uri` stays the same. There is none until
 * `uri` is known, and none past a free learner's episodes for the day: the Paywall opens instead.
 */
export function useEpisode(uri: string | undefined, episode: Episode) {
  const navigation = useNavigation();
  const [playback, setPlayback] = useState<Playback>();
  const [attempt, setAttempt] = useState(0);
  const isCapped = !useFreeCap('episode').allows(episode.contentId) && uri !== undefined;

  const latest = useRef(episode);
  useLayoutEffect(() => {
    latest.current = episode;
  });

  const hasStarted = useRef(false);
  const start = useEffectEvent((source: string) => {
    // After a retry or a change of source, it goes on from the saved position.
    const startMs = hasStarted.current ? undefined : episode.startMs;
    hasStarted.current = true;
    const autoplay = episode.autoplay && navigation.isFocused();
    return startEpisode(source, {
      ...episode,
      startMs,
      autoplay,
      onEnd: (isFirstTime) => latest.current.onEnd(isFirstTime),
    });
  });

  useEffect(() => {
    if (!uri) return;
    if (isCapped) {
      navigation.navigate('Paywall', { reason: 'episodes' });
      return;
    }
    const { playback: started, stop } = start(uri);
    setPlayback(started);
    const stopWatching = navigation.addListener('blur', () => started.pause());
    return () => {
      stopWatching();
      stop();
      setPlayback(undefined);
    };
  }, [uri, isCapped, attempt, navigation]);

  return { playback, isCapped, retry: () => setAttempt((count) => count + 1) };
}
