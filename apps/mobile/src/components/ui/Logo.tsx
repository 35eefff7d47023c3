import { View } from 'react-native';
import { colors } from '../../lib/theme';
import { Icon } from './Icon';

export function Logo({ size }: { size: number }) {
  const box = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[box, { backgroundColor: colors.primary, alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name="headset" size={size * 0.6} color={colors.inverse} />
    </View>
  );
}
