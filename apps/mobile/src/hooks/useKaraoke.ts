import { karaokeAt, type KaraokePosition } from '@english-podcast/core/playback/karaoke';
import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Playback } from '../services/playback';

export type Karaoke = StoreApi<KaraokePosition>;

/** The spoken line and word, as a store, so that each line can watch its own part of it. */
export function useKaraoke(playback: Playback | undefined, lines: SubtitleLine[]): Karaoke {
  const [karaoke] = useState(() => createStore(() => karaokeAt(lines, playback?.state.positionMs ?? -1)));
  useLayoutEffect(() => {
    if (!playback) return;
    const follow = () => {
      const position = karaokeAt(lines, playback.state.positionMs);
      if (!shallow(position, karaoke.getState())) karaoke.setState(position);
    };
    follow();
    return playback.store.subscribe(follow);
  }, [karaoke, playback, lines]);
  return karaoke;
}
