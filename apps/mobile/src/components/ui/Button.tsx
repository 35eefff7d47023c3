import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { fill: colors.primary, border: colors.primary, text: colors.inverse },
  success: { fill: colors.success, border: colors.success, text: colors.inverse },
  destructive: { fill: colors.danger, border: colors.danger, text: colors.inverse },
  outline: { fill: colors.card, border: colors.primarySoft, text: colors.primary },
  text: { fill: colors.clear, border: colors.clear, text: colors.primary },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy,
  compact,
  disabled,
  style,
  ...rest
}: Props) {
  const { fill, border, text } = VARIANTS[variant];
  const isOff = Boolean(disabled || isBusy);
  const look = { backgroundColor: fill, borderColor: border };
  return (
    <Touchable
      {...rest}
      disabled={isOff}
      style={[styles.button, look, compact && styles.compact, isOff && styles.off, style]}
    >
      {isBusy ? <Spinner color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text variant={compact ? 'label' : 'strong'} color={text} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.row, gap: space.xs },
  off: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
