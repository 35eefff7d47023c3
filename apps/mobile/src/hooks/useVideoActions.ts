import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getIsPro } from '../stores/entitlement';
import { prefetchPlaybackUrl } from './usePlaybackUrl';
import { subtitlesQuery } from './useSubtitles';

/** A finger that starts a scroll has mostly moved on by then, and so fetches nothing. A browser's own default. */
export const PREPARE_AFTER_MS = 50;

export interface VideoActions {
  /** For a finger that has come down on a video, and may go on to play it. */
  prepare(video: VideoItem): void;
  play(video: VideoItem, startMs?: number): void;
  showDetails(video: VideoItem): void;
}

/** What a screen's videos do when tapped, and the props of its details sheet while that is open. */
export function useVideoActions() {
  const navigation = useNavigation();
  const client = useQueryClient();
  const [video, setVideo] = useState<VideoItem>();
  const actions = useMemo(
    (): VideoActions => ({
      prepare({ id }) {
        prefetchPlaybackUrl(client, id);
        void client.prefetchQuery(subtitlesQuery(id, getIsPro()));
      },
      play({ id }, startMs) {
        setVideo(undefined);
        navigation.navigate('Player', { videoId: id, startMs });
      },
      showDetails: setVideo,
    }),
    [client, navigation],
  );
  const details = video && { video, onClose: () => setVideo(undefined), onPlay: () => actions.play(video) };
  return { actions, details };
}
