import { LAST_STAGE, MASTERED_STAGE } from '@english-podcast/core/vocabulary/schedule';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRepeatedText } from '../../hooks/useRepeatedText';
import { colors, radius } from '../../lib/theme';

const STEP = 6;

/** Fills as a word climbs the stages, and turns green once it is mastered. */
export const StageBar = memo(function StageBar({ stage }: { stage: number }) {
  const label = useRepeatedText('book.stage', { stage, last: LAST_STAGE });
  return (
    <View role="img" aria-label={label} style={styles.track}>
      <View
        style={[styles.fill, stage >= MASTERED_STAGE && styles.mastered, { width: STEP * (stage + 1) }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { width: STEP * (LAST_STAGE + 1), backgroundColor: colors.border, borderRadius: radius.pill },
  fill: { height: STEP, backgroundColor: colors.primary, borderRadius: radius.pill },
  mastered: { backgroundColor: colors.success },
});
