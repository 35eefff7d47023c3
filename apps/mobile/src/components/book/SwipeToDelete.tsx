import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, space } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BUTTON_WIDTH = 88;
const DELETES_AT = 220;
const SLOP = 12;
const SETTLE_MS = 160;

interface Props {
  /** The list reuses this row for other entries; a new id closes it. */
  id: string;
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** A short swipe shows the button and a long one deletes. It costs a row little until it is dragged. */
export function SwipeToDelete({ id, label, onDelete, children }: Props) {
  const { t } = useTranslation();
  const [offset] = useState(() => new Animated.Value(0));
  const [draggedId, setDraggedId] = useState<string>();
  const latest = useRef({ id, onDelete, restingAt: 0 });

  useEffect(() => {
    if (latest.current.id !== id) {
      offset.setValue(0);
      setDraggedId(undefined);
      latest.current.restingAt = 0;
    }
    Object.assign(latest.current, { id, onDelete });
  }, [id, onDelete, offset]);

  const { pan, settle } = useMemo(() => {
    const settle = (toValue: number) => {
      latest.current.restingAt = toValue;
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue, duration: SETTLE_MS, useNativeDriver }).start(({ finished }) => {
        if (finished && toValue === 0) setDraggedId(undefined);
      });
    };
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => setDraggedId(latest.current.id))
      .onUpdate(({ translationX }) => offset.setValue(Math.min(0, latest.current.restingAt + translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        const distance = isCompleted ? -(latest.current.restingAt + translationX) : 0;
        settle(distance > BUTTON_WIDTH / 2 && distance < DELETES_AT ? -BUTTON_WIDTH : 0);
        if (distance >= DELETES_AT) latest.current.onDelete();
      });
    return { pan, settle };
  }, [offset]);

  const isDragged = draggedId === id;
  return (
    <View>
      {isDragged && (
        <View style={styles.behind}>
          <Touchable aria-label={label} onPress={onDelete} style={styles.button}>
            <Icon name="trash-outline" color={colors.inverse} />
            <Text variant="caption" color={colors.inverse}>
              {t('book.delete')}
            </Text>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.front, { transform: [{ translateX: offset }] }]}>
          {children}
          {isDragged && (
            <Pressable aria-hidden tabIndex={-1} onPress={() => settle(0)} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, alignItems: 'flex-end', backgroundColor: colors.danger },
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  front: { backgroundColor: colors.card },
});
