import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser the other tabs lie under the open one, where they would still take the keyboard's focus. */
export function TabScene({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isCovered && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: 'hidden' } as ViewStyle });
