import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '../../lib/theme';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?(): void }) {
  if (onPress) return <Touchable {...rest} onPress={onPress} style={[styles.card, style]} />;
  return <View {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.row,
    padding: space.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: shadows.card,
  },
});
