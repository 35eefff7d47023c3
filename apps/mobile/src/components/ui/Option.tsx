import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { idle: colors.text, selected: colors.primary, right: colors.success, wrong: colors.danger };
export type OptionState = keyof typeof INKS;

interface Props {
  label: string;
  state: OptionState;
  onPress(): void;
  disabled?: boolean;
}

/** One answer of a question: selected first, then shown as right or wrong. */
export function Option({ label, state, onPress, disabled }: Props) {
  const text = INKS[state];
  return (
    <Touchable
      role="radio"
      aria-checked={state !== 'idle'}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, styles[state]]}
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
  idle: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.primaryTint, borderColor: INKS.selected },
  right: { backgroundColor: tones.green.fill, borderColor: INKS.right },
  wrong: { backgroundColor: tones.red.fill, borderColor: INKS.wrong },
  label: { flexShrink: 1, fontWeight: '500' },
});
