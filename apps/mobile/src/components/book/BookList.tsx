import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { FIRST_ROWS, useGrowingRows } from '../../hooks/useGrowingRows';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useRemoveWord } from '../../hooks/useWordActions';
import { LONG_LIST } from '../../lib/lists';
import { useVocabulary } from '../../stores/vocabulary';
import { BookRow } from './BookRow';

const SCREENS_AHEAD = 3;
const FIRST_BATCH = { initialDrawBatchSize: FIRST_ROWS };

interface Props {
  entries: readonly VocabEntry[];
  now: number;
  /** Names the search, order and filters. A new one starts from the top. */
  view: string;
  onOpen(id: string): void;
}

export const BookList = memo(function BookList({ entries, now, view, onOpen }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<VocabEntry>>(null);
  const removeWord = useRemoveWord();
  const onDelete = useCallback(
    (id: string) => {
      const entry = useVocabulary.getState().book?.get(id);
      if (entry) removeWord(entry, 'deleted');
    },
    [removeWord],
  );
  const { swipe, swipedId } = useRowSwipe(onDelete);
  const { rows, showMore, showMoreAtEnd } = useGrowingRows(entries, view);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  useEffect(() => swipe.reset(), [swipe, view, entries.length]);

  const deleteLabel = t('book.delete');
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<VocabEntry>) => (
      <BookRow
        entry={item}
        isSwiped={item.id === swipedId}
        {...{ now, swipe, deleteLabel, onOpen, onDelete }}
      />
    ),
    [now, swipe, swipedId, deleteLabel, onOpen, onDelete],
  );

  return (
    <GestureHandlerRootView style={styles.list}>
      <GestureDetector gesture={swipe.pan} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <FlashList
            {...LONG_LIST}
            ref={list}
            testID="book-list"
            data={rows}
            renderItem={renderItem}
            overrideProps={FIRST_BATCH}
            onScrollBeginDrag={showMore}
            onEndReached={showMoreAtEnd}
            onEndReachedThreshold={SCREENS_AHEAD}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
