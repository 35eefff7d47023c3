import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A decorative picture that fills its parent. */
export function Picture({ url }: { url: string }) {
  return <Image source={url} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />;
}
