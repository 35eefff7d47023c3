import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../lib/theme';
import { IconButton } from '../ui/IconButton';

interface Props {
  video: VideoItem;
  t: TFunction;
  onPress(video: VideoItem): void;
}

/** Lies over a corner of the area that plays the video, since one control may not hold another. */
export function DetailsButton({ video, t, onPress }: Props) {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color={colors.muted}
      label={t('discover.video.details', { title: video.title })}
      onPress={() => onPress(video)}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: 0, bottom: 0 } });
