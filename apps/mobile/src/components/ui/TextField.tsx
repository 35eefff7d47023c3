import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radius, space, typography } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder only, as a search box does. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, icon, error, style, onFocus, onBlur, ...rest }: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.inputBorder}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
      </View>
      {error ? (
        <Text role="alert" variant="small" color={colors.danger}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.row,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
