import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../lib/theme';

interface Props {
  leading?: ReactNode;
  trailing?: ReactNode;
  align?: 'center' | 'flex-start';
  children: ReactNode;
}

/** Text with a picture or a pill at its side. Large text gets the whole width, with them above and below. */
export function Beside({ leading, trailing, align = 'center', children }: Props) {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.column : [styles.row, { alignItems: align }]}>
      {leading}
      <View style={isStacked ? styles.whole : styles.rest}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.row },
  rest: { flex: 1 },
  column: { alignItems: 'flex-start', gap: space.sm },
  whole: { alignSelf: 'stretch' },
});
