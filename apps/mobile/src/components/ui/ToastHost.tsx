import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, MAX_APP_WIDTH, radius, shadows, space } from '../../lib/theme';
import { dismissToast, useToast } from '../../stores/toast';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** High enough to clear the tab bar, a screen's footer and the player's controls. */
const ABOVE_BARS = 132;

const useOpenSheets = create(() => 0);

/** A sheet covers the app's own host, so it brings one that takes over while it is open. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }) {
  const toast = useToast((state) => state.toast);
  const isCovered = useOpenSheets((count) => count > 0 && !inSheet);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!inSheet) return;
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, [inSheet]);

  if (!toast || isCovered) return null;
  return (
    <View
      style={[
        styles.place,
        inSheet ? { top: insets.top + space.md } : { bottom: insets.bottom + ABOVE_BARS },
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Text variant="small" color={colors.inverse} style={styles.message}>
          {toast.message}
        </Text>
        {toast.actions?.map(({ label, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              onPress();
            }}
          >
            <Text variant="label" color={colors.primarySoft}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    backgroundColor: colors.text,
    borderRadius: radius.md,
    boxShadow: shadows.raised,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: space.row, paddingHorizontal: space.sm },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
});
