import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

export interface VideoActions {
  play(video: VideoItem, startMs?: number): void;
  showDetails(video: VideoItem): void;
}

/** What a screen's videos do when tapped, and the props of its details sheet while that is open. */
export function useVideoActions() {
  const navigation = useNavigation();
  const [video, setVideo] = useState<VideoItem>();
  const actions = useMemo(
    (): VideoActions => ({
      play({ id }, startMs) {
        setVideo(undefined);
        navigation.navigate('Player', { videoId: id, startMs });
      },
      showDetails: setVideo,
    }),
    [navigation],
  );
  const details = video && { video, onClose: () => setVideo(undefined), onPlay: () => actions.play(video) };
  return { actions, details };
}
