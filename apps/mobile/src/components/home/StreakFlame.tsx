import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StillFlame } from './StillFlame';

const FLICKER_MS = 450;
/** Even, so that it ends at rest, and few, so that it neither distracts nor drains the battery. */
const FLICKERS = 6;

/** Flickers each time its screen comes into view. */
export function StreakFlame() {
  const isInView = useIsFocused();
  const flare = useSharedValue(0);

  useEffect(() => {
    if (!isInView) return;
    const rise = withTiming(1, { duration: FLICKER_MS });
    flare.set(withRepeat(rise, FLICKERS, true, undefined, ReduceMotion.System));
    return () => flare.set(0);
  }, [flare, isInView]);

  const flicker = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + 0.2 * flare.get() }, { skewX: `${-6 * flare.get()}deg` }],
  }));

  return (
    <Animated.View testID="streak-flame" style={[styles.flame, flicker]}>
      <StillFlame />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flame: { transformOrigin: 'bottom' },
});
