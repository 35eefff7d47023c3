import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../lib/theme';
import { keepToastsAbove } from '../../stores/toast';
import { Bar } from './Bar';

interface Props {
  /** True inside a screen's fixed content, which already ends above the home bar. */
  inContent?: boolean;
  children: ReactNode;
}

export function Footer({ inContent, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState<number>();
  useEffect(() => (isFocused && height ? keepToastsAbove(height) : undefined), [isFocused, height]);
  return (
    <Bar
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: space.row + bottom, marginBottom: inContent ? -bottom : 0 }]}
    >
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.row,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
