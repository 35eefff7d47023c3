import { Image, View } from 'react-native';
import badge from '../../../assets/badge.png';

/** Not drawn by expo-image, which would add to the first download. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Image source={badge} fadeDuration={0} style={{ width: size, height: size }} />
    </View>
  );
}
