import { useMemo, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

export const SWIPE_BUTTON_WIDTH = 88;
const FULL_SWIPE = 220;
const SLOP = 12;
const SETTLE_MS = 160;
const CLICK_FOLLOWS_WITHIN_MS = 50;

/**
 * Swiping for a whole list: a short swipe holds a row open and a long one calls `onFullSwipe`.
 * One gesture serves every row, since one for each would double the cost of drawing them.
 */
export function useRowSwipe(onFullSwipe: (id: string) => void) {
  const [swipedId, setSwipedId] = useState<string>();
  const swipe = useMemo(() => {
    const offset = new Animated.Value(0);
    const row = {
      touched: undefined as string | undefined,
      swiped: undefined as string | undefined,
      restingAt: 0,
      isDragging: false,
    };

    function hold(id: string | undefined): void {
      Object.assign(row, { swiped: id, restingAt: 0 });
      offset.setValue(0);
      setSwipedId(id);
    }

    function settle(toValue: number): void {
      row.restingAt = toValue;
      const animation = Animated.timing(offset, {
        toValue,
        duration: SETTLE_MS,
        useNativeDriver: Platform.OS !== 'web',
      });
      animation.start(({ finished }) => finished && toValue === 0 && hold(undefined));
    }

    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => {
        row.isDragging = true;
        if (row.touched !== row.swiped) hold(row.touched);
      })
      .onUpdate(({ translationX }) => offset.setValue(Math.min(0, row.restingAt + translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        const distance = isCompleted ? -(row.restingAt + translationX) : 0;
        if (distance < FULL_SWIPE) return settle(distance > SWIPE_BUTTON_WIDTH / 2 ? -SWIPE_BUTTON_WIDTH : 0);
        if (row.swiped) onFullSwipe(row.swiped);
        hold(undefined);
      })
      .onFinalize(() => {
        // The next touch may land on no row, and must not move this one.
        row.touched = undefined;
        setTimeout(() => (row.isDragging = false), CLICK_FOLLOWS_WITHIN_MS);
      });

    return {
      pan,
      offset,
      touch: (id: string) => void (row.touched = id),
      /** A browser ends a mouse drag with a click on the row, which is no tap. */
      isDragging: () => row.isDragging,
      close: () => void (row.restingAt !== 0 && settle(0)),
      reset: () => hold(undefined),
    };
  }, [onFullSwipe]);
  return { swipe, swipedId };
}

export type RowSwipe = ReturnType<typeof useRowSwipe>['swipe'];
