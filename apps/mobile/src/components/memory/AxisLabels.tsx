import { StyleSheet, View } from 'react-native';
import { colors } from '../../lib/theme';
import { Text } from '../ui/Text';

/** The most at which three labels still fit one line. */
const MAX_SCALE = 1.5;

/** Outside the drawing, so that the labels grow with the device's text size. */
export function AxisLabels({ labels }: { labels: string[] }) {
  const alignmentAt = (index: number) => {
    if (index === 0) return 'left';
    return index === labels.length - 1 ? 'right' : 'center';
  };
  return (
    <View style={styles.axis}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          maxFontSizeMultiplier={MAX_SCALE}
          color={colors.muted}
          style={{ flex: 1, textAlign: alignmentAt(index) }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
});
