import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, space, type Tone, tones } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Undefined while it is not known, which shows as a dash. */
  value: string | number | undefined;
  label: string;
  tone: Tone;
  /** Drawn before the number. */
  symbol?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** Side by side, or one under the other when the text is large. */
export function StatTiles({ children }: { children: ReactNode }) {
  return <View style={[styles.tiles, !useIsLargeText() && styles.row]}>{children}</View>;
}

export function StatTile({ value, label, tone, symbol, onPress, testID }: Props) {
  const { fill, border, strong, text } = tones[tone];
  const style = [
    styles.tile,
    useIsLargeText() ? styles.wide : styles.narrow,
    { backgroundColor: fill, borderColor: border },
  ];
  const content = (
    <>
      <View style={styles.figure}>
        {symbol}
        <Text variant="heading" color={strong} testID={testID}>
          {value ?? '–'}
        </Text>
      </View>
      <Text variant="caption" color={text} centered>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignSelf: 'stretch', gap: space.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    paddingVertical: space.row,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  narrow: { flex: 1, paddingHorizontal: space.xs },
  wide: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.row, paddingHorizontal: space.row },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 2 },
});
