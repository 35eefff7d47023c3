import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { prefetchPlaybackUrl } from './usePlaybackUrl';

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
      prepare: ({ id }) => prefetchPlaybackUrl(client, id),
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
