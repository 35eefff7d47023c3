import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Playback } from '../services/playback';
import { getIsPro } from '../stores/entitlement';

/** The word whose sheet is open. The video waits meanwhile, and a free learner gets the Paywall instead. */
export function useTappedWord(playback: Playback | undefined) {
  const navigation = useNavigation();
  const [tapped, setTapped] = useState<{ line: SubtitleLine; tokenIndex: number }>();
  const wasPlaying = useRef(false);

  const tap = useCallback(
    (line: SubtitleLine, tokenIndex: number) => {
      if (!getIsPro()) return navigation.navigate('Paywall', { reason: 'lookUp' });
      wasPlaying.current = playback?.state.isPlaying ?? false;
      playback?.pause();
      setTapped({ line, tokenIndex });
    },
    [navigation, playback],
  );

  useEffect(() => {
    if (tapped || !wasPlaying.current) return;
    wasPlaying.current = false;
    if (navigation.isFocused()) playback?.play();
  }, [tapped, navigation, playback]);

  return { tapped, tap, close: () => setTapped(undefined) };
}
