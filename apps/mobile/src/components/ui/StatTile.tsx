import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function StatTile({ value, label, tone, symbol, onPress, testID }: Props) {
  const { fill, border, strong, text } = tones[tone];
  const style = [styles.tile, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <View style={styles.figure}>
        {symbol}
        <Text variant="heading" color={strong} maxFontSizeMultiplier={1.3} testID={testID}>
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
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.row,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 2 },
});
