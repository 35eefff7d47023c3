import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { colors, radius, space } from '../../lib/theme';
import type { Playback } from '../../services/playback';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RATES = [0.5, 0.75, 1, 1.25, 1.5].map((value) => ({ value, label: `${value}×` }));

export function SpeedButton({ playback }: { playback: Playback | undefined }) {
  const { t } = useTranslation();
  const rate = usePlaybackState(playback, (state) => state.rate) ?? 1;
  const [isChoosing, setChoosing] = useState(false);
  const choose = (chosen: number) => {
    playback?.setRate(chosen);
    setChoosing(false);
  };
  return (
    <>
      <Touchable
        aria-label={t('player.speedIs', { rate })}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Text variant="label" color={rate === 1 ? colors.text : colors.primary}>{`${rate}×`}</Text>
      </Touchable>
      {isChoosing && (
        <Sheet title={t('player.speed')} onClose={() => setChoosing(false)}>
          <Segmented label={t('player.speed')} options={RATES} value={rate} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
});
