import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '../../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', color = colors.text, centered, style, ...rest }: Props) {
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
