import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { PREPARE_AFTER_MS, type VideoActions } from '../../hooks/useVideoActions';
import { colors, radius, space } from '../../lib/theme';
import type { ListedVideo } from '../../services/videoCache';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DetailsButton } from './DetailsButton';
import { Thumbnail } from './Thumbnail';
import { VideoLabels } from './VideoLabels';
import { bylineOf, chineseTitleOf, reasonOf } from './videoText';

const PLAY_DISC = 36;

interface Props {
  video: ListedVideo;
  actions: VideoActions;
  width?: DimensionValue;
}

export const PickCard = memo(function PickCard({ video, actions, width }: Props) {
  const { t } = useTranslation();
  const reason = reasonOf(video, useLanguage());
  return (
    <Card testID="video-pick" style={[styles.card, { width }]}>
      <Touchable
        disabled={video.isUnavailable}
        unstable_pressDelay={PREPARE_AFTER_MS}
        onPressIn={() => actions.prepare(video)}
        onPress={() => actions.play(video)}
        style={styles.grow}
      >
        <Thumbnail video={video} style={styles.thumbnail} />
        <View style={styles.banner}>
          <View style={styles.titles}>
            <Text variant="strong" color={colors.inverse} numberOfLines={2}>
              {video.title}
            </Text>
            {video.titleZh ? (
              <Text variant="small" color={colors.inverse} numberOfLines={1}>
                {chineseTitleOf(video, t)}
              </Text>
            ) : null}
          </View>
          <View style={styles.play}>
            <Icon name="play" size={18} color={colors.violet} />
          </View>
        </View>
        <View style={styles.facts}>
          <View style={styles.grow}>
            {reason ? (
              <Text variant="small" numberOfLines={2}>
                {reason}
              </Text>
            ) : null}
            <Text variant="caption" color={colors.muted} numberOfLines={2}>
              {bylineOf(video, t)}
            </Text>
          </View>
          <VideoLabels video={video} t={t} />
        </View>
      </Touchable>
      {!video.isUnavailable && <DetailsButton video={video} t={t} onPress={actions.showDetails} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  thumbnail: { width: '100%' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
    backgroundColor: colors.violet,
  },
  titles: { flex: 1 },
  play: {
    width: PLAY_DISC,
    height: PLAY_DISC,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  facts: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.row, paddingVertical: space.row - 2 },
});
