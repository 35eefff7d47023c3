import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useShelf } from '../../hooks/useShelf';
import { useWatchState } from '../../hooks/useWatchState';
import { formatClock } from '../../lib/format';
import { colors, radius, space } from '../../lib/theme';
import { Beside } from '../ui/Beside';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Thumbnail } from './Thumbnail';

type Placement = { style?: StyleProp<ViewStyle> };

function StartedVideo({ video, style }: Placement & { video: VideoItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = formatClock(useWatchState(video).leftMs);
  return (
    <Card onPress={() => navigation.navigate('Player', { videoId: video.id })} style={[styles.card, style]}>
      <Beside
        leading={<Thumbnail video={video} style={styles.thumbnail} />}
        trailing={<Icon name="play-circle" size={32} color={colors.primary} />}
      >
        <Text variant="caption" color={colors.primary}>
          {t('discover.mine.started.title')} · {t('discover.video.timeLeft', { time })}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {video.title}
        </Text>
      </Beside>
    </Card>
  );
}

/** The video that was last left part-way. Draws nothing when there is none. */
export function ContinueWatching({ style }: Placement) {
  const video = useShelf('started').videos?.find(({ isUnavailable }) => !isUnavailable);
  return video ? <StartedVideo video={video} style={style} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  thumbnail: { width: 96, borderRadius: radius.sm },
});
