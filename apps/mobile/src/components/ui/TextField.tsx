import { type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { scaledText } from '../../lib/textScale';
import { colors, radius, space, typography } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text, TextScaleLimit } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder only, as a search box does. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, icon, error, style, onFocus, onBlur, ...rest }: Props) {
  const [isFocused, setFocused] = useState(Boolean(rest.autoFocus));
  const maxScale = useContext(TextScaleLimit);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.inputBorder}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={maxScale}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={scaledText([styles.input, rest.multiline && styles.growing, style], maxScale)}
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

/** A browser needs to be told that a field of several lines grows with its text. Phones ignore it. */
const GROWS = { fieldSizing: 'content' };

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
  growing: { maxHeight: 200, ...GROWS },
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
