import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** While covered it is not drawn and takes no touch or focus, but keeps its layout, so its lists keep their place. */
export function Coverable({ isCovered, style, ...rest }: ViewProps & { isCovered: boolean }) {
  return <View {...rest} aria-hidden={isCovered} style={[style, isCovered && styles.covered]} />;
}

const styles = StyleSheet.create({
  covered: {
    pointerEvents: 'none',
    ...(Platform.OS === 'web' ? ({ contentVisibility: 'hidden' } as ViewStyle) : { opacity: 0 }),
  },
});
