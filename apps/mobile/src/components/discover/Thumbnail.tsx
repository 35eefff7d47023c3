import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useWatchState } from '../../hooks/useWatchState';
import { formatClock } from '../../lib/format';
import { mediaUrl } from '../../lib/serverAddress';
import { colors, radius, space } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Picture } from './Picture';

export const THUMBNAIL_RATIO = 16 / 9;
export const ROW_THUMBNAIL_WIDTH = 128;
const BADGE_TEXT = { variant: 'caption', color: colors.inverse, maxFontSizeMultiplier: 1.3 } as const;

function WatchMarks({ isWatched, share, isForLater }: ReturnType<typeof useWatchState>) {
  const { t } = useTranslation();
  const percent = Math.round(share * 100);
  return (
    <>
      {isWatched && (
        <Text {...BADGE_TEXT} style={[styles.badge, styles.watched]}>
          {t('discover.video.watched')}
        </Text>
      )}
      {isForLater && (
        <View role="img" aria-label={t('discover.details.removeLater')} style={[styles.badge, styles.later]}>
          <Icon name="bookmark" size={12} color={colors.inverse} />
        </View>
      )}
      {share > 0 && (
        <View role="img" aria-label={t('discover.video.progress', { percent })} style={styles.track}>
          <View style={[styles.played, { width: `${percent}%` }]} />
        </View>
      )}
    </>
  );
}

/** A video's picture, with its length and how far the learner has got. */
export function Thumbnail({ video, style }: { video: VideoItem; style: StyleProp<ViewStyle> }) {
  const watch = useWatchState(video);
  return (
    <View style={[styles.frame, style]}>
      <Picture url={mediaUrl(video.thumbnailUrl)} />
      <Text {...BADGE_TEXT} style={[styles.badge, styles.length]}>
        {formatClock(video.durationSec * 1000)}
      </Text>
      {(watch.isWatched || watch.isForLater || watch.share > 0) && <WatchMarks {...watch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: THUMBNAIL_RATIO, overflow: 'hidden', backgroundColor: colors.border },
  badge: {
    position: 'absolute',
    paddingHorizontal: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.overlay,
  },
  length: { right: space.xs, bottom: space.xs + 2 },
  watched: { left: space.xs, top: space.xs, backgroundColor: colors.success },
  later: { right: space.xs, top: space.xs, paddingVertical: space.xs },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.primarySoft },
  played: { height: 4, backgroundColor: colors.primary },
});
