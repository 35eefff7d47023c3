import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { type RowSwipe, SWIPE_BUTTON_WIDTH } from '../../hooks/useRowSwipe';
import { colors, space } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  word: string;
  swipe: RowSwipe;
  onDelete(): void;
  children: ReactNode;
}

/** A sliding copy laid over the row, which stays in place beneath because the finger is on it. */
export function SwipedRow({ word, swipe, onDelete, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.behind]}>
      <Touchable aria-label={t('book.deleteWord', { word })} onPress={onDelete} style={styles.button}>
        <Icon name="trash-outline" color={colors.inverse} />
        <Text variant="caption" color={colors.inverse}>
          {t('book.delete')}
        </Text>
      </Touchable>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.front, { transform: [{ translateX: swipe.offset }] }]}
      >
        <Pressable tabIndex={-1} onPress={() => swipe.isDragging() || swipe.close()}>
          {children}
        </Pressable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { alignItems: 'flex-end', backgroundColor: colors.danger },
  button: {
    flex: 1,
    width: SWIPE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  front: { backgroundColor: colors.card },
});
