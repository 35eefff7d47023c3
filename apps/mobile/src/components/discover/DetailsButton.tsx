import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../lib/theme';
import { IconButton } from '../ui/IconButton';

/** Lies over a corner of the area that plays the video, since one control may not hold another. */
export function DetailsButton({ video, onPress }: { video: VideoItem; onPress(video: VideoItem): void }) {
  const { t } = useTranslation();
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
