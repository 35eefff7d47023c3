import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  idle: { fill: colors.card, border: colors.border, text: colors.text },
  selected: { fill: colors.primaryTint, border: colors.primary, text: colors.primary },
  right: { fill: tones.green.fill, border: colors.success, text: colors.success },
  wrong: { fill: tones.red.fill, border: colors.danger, text: colors.danger },
} as const;
export type OptionState = keyof typeof LOOKS;

interface Props {
  label: string;
  state: OptionState;
  onPress(): void;
  disabled?: boolean;
}

/** One answer of a question: selected first, then shown as right or wrong. */
export function Option({ label, state, onPress, disabled }: Props) {
  const { fill, border, text } = LOOKS[state];
  return (
    <Touchable
      role="radio"
      aria-checked={state !== 'idle'}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, { backgroundColor: fill, borderColor: border }]}
    >
      <Text color={text} centered style={styles.label}>
        {label}
      </Text>
      {state === 'right' && <Icon name="checkmark-circle" color={text} />}
      {state === 'wrong' && <Icon name="close-circle" color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.row,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
