import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radius, space } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const mayWrap = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, mayWrap && styles.wrapping]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, mayWrap ? styles.fitted : styles.equal, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? colors.primary : colors.muted} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: radius.md },
  wrapping: { flexWrap: 'wrap' },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, maxWidth: '100%' },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.track,
  },
  chosen: { backgroundColor: colors.card },
});
