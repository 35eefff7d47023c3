import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { colors } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SKIP_SECONDS = 5;

function Skip({ playback, direction }: { playback: Playback | undefined; direction: 1 | -1 }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(direction > 0 ? 'player.forward5' : 'player.back5')}
      onPress={() => playback?.seek(playback.state.positionMs + direction * SKIP_SECONDS * 1000)}
      style={styles.skip}
    >
      <View style={[styles.arrow, direction < 0 && styles.mirrored]}>
        <Icon name="reload-outline" size={34} color={colors.text} />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.seconds}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

interface Props {
  playback: Playback | undefined;
  /** Further controls at each end of the row. */
  before?: ReactNode;
  after?: ReactNode;
}

export function Transport({ playback, before, after }: Props) {
  const { t } = useTranslation();
  const action =
    usePlaybackState(playback, ({ isPlaying, hasEnded }) => {
      if (hasEnded) return 'replay';
      return isPlaying ? 'pause' : 'play';
    }) ?? 'play';
  return (
    <View style={styles.row}>
      {before}
      <Skip playback={playback} direction={-1} />
      <IconButton
        icon={action === 'replay' ? 'refresh' : action}
        label={t(`player.${action}`)}
        color={colors.inverse}
        size={26}
        disabled={!playback}
        onPress={() => (action === 'pause' ? playback?.pause() : playback?.play())}
        style={styles.play}
      />
      <Skip playback={playback} direction={1} />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  skip: { alignItems: 'center', justifyContent: 'center' },
  arrow: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
  seconds: { fontWeight: '700' },
  play: { width: 54, height: 54, backgroundColor: colors.primary },
});
