import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREPARE_AFTER_MS, type VideoActions } from '../../hooks/useVideoActions';
import { colors, radius, space } from '../../lib/theme';
import type { ListedVideo } from '../../services/videoCache';
import { Beside } from '../ui/Beside';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DetailsButton } from './DetailsButton';
import { ROW_THUMBNAIL_WIDTH, Thumbnail } from './Thumbnail';
import { TranscriptHit } from './TranscriptHit';
import { VideoLabels } from './VideoLabels';
import { bylineOf, chineseTitleOf } from './videoText';

interface Props {
  video: ListedVideo;
  actions: VideoActions;
  /** Why it was picked, where the list shows that. */
  reason?: string;
  /** The list's own: a translation hook in each part of each row slows scrolling. */
  t: TFunction;
}

export const VideoRow = memo(function VideoRow({ video, actions, reason, t }: Props) {
  const { hit, isUnavailable } = video;
  return (
    <Card testID="video-row" style={styles.card}>
      <View>
        <Touchable
          disabled={isUnavailable}
          unstable_pressDelay={PREPARE_AFTER_MS}
          onPressIn={() => actions.prepare(video)}
          onPress={() => actions.play(video)}
          style={styles.body}
        >
          <Beside
            align="flex-start"
            leading={<Thumbnail video={video} style={[styles.thumbnail, isUnavailable && styles.faded]} />}
          >
            <Text variant="label" numberOfLines={2} style={styles.title}>
              {video.title}
            </Text>
            {video.titleZh ? (
              <Text variant="small" numberOfLines={1}>
                {chineseTitleOf(video, t)}
              </Text>
            ) : null}
            <Text variant="caption" color={colors.muted} numberOfLines={2}>
              {bylineOf(video, t)}
            </Text>
          </Beside>
          {reason ? (
            <Text variant="small" color={colors.muted} numberOfLines={2}>
              {reason}
            </Text>
          ) : null}
          <VideoLabels video={video} t={t} />
        </Touchable>
        {!isUnavailable && <DetailsButton video={video} t={t} onPress={actions.showDetails} />}
      </View>
      {hit && !isUnavailable && <TranscriptHit hit={hit} onPress={() => actions.play(video, hit.startMs)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginHorizontal: space.md, marginTop: space.sm },
  body: { gap: space.sm, padding: space.row, paddingBottom: space.row - 2 },
  thumbnail: { width: ROW_THUMBNAIL_WIDTH, maxWidth: '40%', borderRadius: radius.sm },
  faded: { opacity: 0.35 },
  title: { fontSize: 15, fontWeight: '600' },
});
