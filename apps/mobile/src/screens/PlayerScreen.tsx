import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VideoDetailsSheet } from '../components/discover/VideoDetailsSheet';
import { chineseTitleOf } from '../components/discover/videoText';
import { PlayerControls } from '../components/player/PlayerControls';
import { Transcript } from '../components/player/Transcript';
import { VideoStage } from '../components/player/VideoStage';
import { Bar } from '../components/ui/Bar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Loaded } from '../components/ui/StateView';
import { CaptureNotice } from '../components/word/CaptureNotice';
import { useLanguage } from '../hooks/useLanguage';
import { useSubtitles } from '../hooks/useSubtitles';
import { useVideo } from '../hooks/useVideo';
import { useVideoEpisode } from '../hooks/useVideoEpisode';
import { isRemoved } from '../lib/api';
import { space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';

function Player({ videoId, startMs }: ScreenProps<'Player'>['route']['params']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const details = useVideo(videoId);
  const subtitles = useSubtitles(videoId);
  const video = details.data;
  const { playback, isCapped, sourceError, retry } = useVideoEpisode(videoId, video, startMs);
  const [showsDetails, setShowsDetails] = useState(false);
  const title = video?.title ?? t('player.title');

  if (isRemoved(sourceError)) {
    const onPress = () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
    return (
      <Screen title={title}>
        <EmptyState
          icon="videocam-off-outline"
          title={t('discover.video.unavailable')}
          action={{ label: t('discover.mine.browse'), onPress }}
        />
      </Screen>
    );
  }

  const hasNoSource = !playback && Boolean(sourceError ?? details.error);
  const retryAll = () => {
    if (!video) void details.refetch();
    if (!subtitles.data) void subtitles.refetch();
    retry();
  };

  return (
    <Screen
      title={title}
      subtitle={language === 'zh' ? video && chineseTitleOf(video, t) : video?.channel}
      scrolls={false}
      actions={
        video && (
          <IconButton
            icon="information-circle-outline"
            label={t('player.about')}
            onPress={() => setShowsDetails(true)}
          />
        )
      }
      footer={
        <PlayerControls
          playback={playback}
          lines={subtitles.data?.lines ?? []}
          durationMs={(video?.durationSec ?? 0) * 1000}
        />
      }
    >
      <VideoStage playback={playback} isCapped={isCapped} hasNoSource={hasNoSource} onRetry={retryAll}>
        <Bar>
          <CaptureNotice source="video" style={styles.notice} />
        </Bar>
      </VideoStage>
      {(subtitles.data || !hasNoSource) && (
        <Loaded query={subtitles}>
          {(track) => <Transcript playback={playback} video={video} track={track} />}
        </Loaded>
      )}
      {showsDetails && video && <VideoDetailsSheet video={video} onClose={() => setShowsDetails(false)} />}
    </Screen>
  );
}

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>) {
  return <Player key={`${params.videoId}@${params.startMs}`} {...params} />;
}

const styles = StyleSheet.create({
  notice: { margin: space.sm },
});
