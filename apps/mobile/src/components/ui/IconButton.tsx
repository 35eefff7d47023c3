import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  size?: number;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = colors.text,
  size = 24,
  style,
  ...rest
}: Props) {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, rest.disabled && styles.off, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  off: { opacity: 0.4 },
});
