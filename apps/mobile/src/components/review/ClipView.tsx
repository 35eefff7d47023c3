import type { Clip } from '@english-podcast/core/words/clip';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClip } from '../../hooks/useClip';
import { colors, radius, space } from '../../lib/theme';
import { stopSound } from '../../services/sound';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ClipPicture } from './ClipPicture';

/** Leaves a small phone room for the sentence and its answers. */
const MAX_SHARE_OF_SCREEN = 0.23;

interface Props {
  clip: Clip;
  isVeiled: boolean;
  onUnavailable(): void;
}

export function ClipView({ clip, isVeiled, onUnavailable }: Props) {
  const { t } = useTranslation();
  const { clipPlayer, status } = useClip(clip, onUnavailable);
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  const replay = () => {
    stopSound();
    clipPlayer?.play();
  };
  return (
    <View style={[styles.stage, { maxHeight }]}>
      {clipPlayer && <ClipPicture player={clipPlayer.player} isVeiled={isVeiled} height={maxHeight} />}
      {status === 'loading' ? (
        <View style={[styles.cover, styles.loading]}>
          <Spinner color={colors.inverse} />
          <Text variant="label" color={colors.inverse}>
            {t('common.loading')}
          </Text>
        </View>
      ) : (
        <Touchable aria-label={t('review.replayClip')} onPress={replay} style={[styles.cover, styles.corner]}>
          {status === 'stopped' && (
            <View style={styles.replay}>
              <Icon name="refresh" size={16} color={colors.inverse} />
              <Text variant="label" color={colors.inverse}>
                {t('review.replayClip')}
              </Text>
            </View>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: '100%',
    aspectRatio: 16 / 9,
    backgroundColor: colors.video,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.video,
  },
  corner: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: space.sm },
  replay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.row,
    paddingVertical: space.xs,
    backgroundColor: colors.overlay,
    borderRadius: radius.pill,
  },
});
