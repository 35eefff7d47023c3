import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../lib/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: string;
  height?: number;
}

export const ProgressBar = memo(function ProgressBar({
  label,
  share,
  color = colors.primary,
  height = 8,
}: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height, backgroundColor: color, borderRadius: radius.pill }} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border, borderRadius: radius.pill, overflow: 'hidden' },
});
