import { Image } from 'expo-image';
import { View } from 'react-native';
import mark from '../../../assets/mark.svg';
import { colors } from '../../lib/theme';

export function Logo({ size }: { size: number }) {
  const box = { width: size, height: size, padding: size * 0.17, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[box, { backgroundColor: colors.primary }]}>
      <Image source={mark} alt="" contentFit="contain" style={{ flex: 1 }} />
    </View>
  );
}
