import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looks = StyleSheet.create({
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  success: { backgroundColor: colors.success, borderColor: colors.success },
  destructive: { backgroundColor: colors.danger, borderColor: colors.danger },
  outline: { backgroundColor: colors.card, borderColor: colors.primarySoft },
  text: { backgroundColor: colors.clear, borderColor: colors.clear },
});

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof looks;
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
  const text = variant === 'outline' || variant === 'text' ? colors.primary : colors.inverse;
  const isOff = Boolean(disabled || isBusy);
  return (
    <Touchable
      {...rest}
      disabled={isOff}
      style={[styles.button, looks[variant], compact && styles.compact, isOff && styles.off, style]}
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
