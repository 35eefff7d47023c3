import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { memo, type RefObject, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RowSwipe } from '../../hooks/useRowSwipe';
import { colors, space } from '../../lib/theme';
import { Touchable } from '../ui/Touchable';
import { BookRowContent, RowEntry } from './BookRowContent';
import { SwipedRow } from './SwipedRow';

interface FrameProps {
  now: number;
  swipe: RowSwipe;
  /** Given while the row is swiped. */
  swipedWord?: string;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

/** Scrolling and searching give a row one entry after another, and its frame is drawn once for all of them. */
export const BookRow = memo(function BookRow({ entry, ...frame }: FrameProps & { entry: VocabEntry }) {
  const id = useRef(entry.id);
  useLayoutEffect(() => {
    id.current = entry.id;
  });
  return (
    <RowEntry value={entry}>
      <Frame {...frame} id={id} />
    </RowEntry>
  );
});

const Frame = memo(function Frame(props: FrameProps & { id: RefObject<string> }) {
  const { id, now, swipe, swipedWord, onOpen, onDelete } = props;
  const { t } = useTranslation();
  const layout = [styles.row, useIsLargeText() && styles.stacked];
  const remove = () => onDelete(id.current);

  function noteTouch(): false {
    swipe.touch(id.current);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.frame}>
      <Touchable
        testID="book-row"
        onPress={() => {
          if (swipe.isDragging()) return;
          swipe.close();
          onOpen(id.current);
        }}
        accessibilityActions={[{ name: 'delete', label: t('book.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
        style={layout}
      >
        <BookRowContent now={now} />
      </Touchable>
      {swipedWord && (
        <SwipedRow word={swipedWord} swipe={swipe} onDelete={remove}>
          <View style={layout}>
            <BookRowContent now={now} />
          </View>
        </SwipedRow>
      )}
    </View>
  );
});

/** Without it, a browser takes a sideways drag for its own. Phones ignore it. */
const VERTICAL_PANS_ONLY = { touchAction: 'pan-y' };

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.card, ...VERTICAL_PANS_ONLY },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    marginLeft: space.md,
    paddingRight: space.md,
    paddingVertical: space.row,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});
