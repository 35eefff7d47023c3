import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../lib/theme';

/** Drawn, since the web's Switch is an input, which may not sit inside the row that is the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, backgroundColor: colors.inputBorder, borderRadius: radius.pill },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, backgroundColor: colors.card, borderRadius: radius.pill },
});
