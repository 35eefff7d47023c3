import { useCallback, useSyncExternalStore } from 'react';
import type { Playback, PlaybackState } from '../services/playback';

/** One plain value of the playback's state, which changes fifty times a second. Undefined without a playback. */
export function usePlaybackState<Value>(
  playback: Playback | undefined,
  select: (state: PlaybackState) => Value,
) {
  const subscribe = useCallback(
    (onChange: () => void) => playback?.store.subscribe(onChange) ?? (() => undefined),
    [playback],
  );
  return useSyncExternalStore(subscribe, () => playback && select(playback.state));
}
