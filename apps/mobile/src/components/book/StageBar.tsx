import { LAST_STAGE, MASTERED_STAGE } from '@english-podcast/core/vocabulary/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../lib/theme';

const STEPS = Array.from({ length: LAST_STAGE }, (_, index) => index + 1);

/** One rising bar for each stage reached. */
export function StageBar({ stage }: { stage: number }) {
  const { t } = useTranslation();
  const reached = stage >= MASTERED_STAGE ? colors.success : colors.primary;
  return (
    <View role="img" aria-label={t('book.stage', { stage, last: LAST_STAGE })} style={styles.bars}>
      {STEPS.map((step) => (
        <View
          key={step}
          style={[
            styles.bar,
            { height: 3 + 2 * step, backgroundColor: step <= stage ? reached : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: radius.xs },
});
