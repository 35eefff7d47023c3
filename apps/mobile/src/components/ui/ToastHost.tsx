import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, MAX_APP_WIDTH, radius, shadows, space, TAB_BAR_HEIGHT } from '../../lib/theme';
import { dismissToast, useToast, useToastFloor } from '../../stores/toast';
import { Bar } from './Bar';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useOpenSheets = create(() => 0);

/** A sheet covers the app's own host, so it brings one that takes over while it is open. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }) {
  const toast = useToast((state) => state.toast);
  const isCovered = useOpenSheets((count) => count > 0 && !inSheet);
  const insets = useSafeAreaInsets();
  const floor = useToastFloor(({ height }) => height) ?? insets.bottom + TAB_BAR_HEIGHT;

  useEffect(() => {
    if (!inSheet) return;
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, [inSheet]);

  if (!toast || isCovered) return null;
  return (
    <View style={[styles.place, inSheet ? { top: insets.top + space.md } : { bottom: floor + space.sm }]}>
      <Bar role="alert" style={styles.toast}>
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
      </Bar>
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
