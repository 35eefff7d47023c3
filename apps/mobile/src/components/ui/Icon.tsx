import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, radius, type Tone, tones } from '../../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.muted }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

export function IconTile({ name, tone, size = 40 }: { name: IconName; tone: Tone; size?: number }) {
  const { fill, border, strong } = tones[tone];
  const box = { width: size, height: size, borderRadius: radius.md, borderWidth: 1 };
  return (
    <View
      style={[
        box,
        { backgroundColor: fill, borderColor: border, alignItems: 'center', justifyContent: 'center' },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={strong} />
    </View>
  );
}
