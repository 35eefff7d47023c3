import { Switch, View } from 'react-native';
import { colors } from '../../lib/theme';

/** Decoration only: the row around it is the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        thumbColor={colors.card}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
      />
    </View>
  );
}
