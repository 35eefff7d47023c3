import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone, tones } from '../../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Asked for at launch, so that the first screen's icons come with it. After a failure each icon asks again. */
export function loadIconFont(): void {
  Ionicons.loadFont().catch(() => undefined);
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.muted }: Props) {
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});

export function IconTile({ name, tone, size = 40 }: { name: IconName; tone: Tone; size?: number }) {
  const { fill, border, strong } = tones[tone];
  const box = { width: size, height: size, borderRadius: radius.md, borderWidth: 1 };
  return (
    <View style={[box, styles.centered, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
