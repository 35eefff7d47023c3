import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useRemoveWord } from '../../hooks/useWordActions';
import { useVocabulary } from '../../stores/vocabulary';
import { BookRow } from './BookRow';

const STAY_PUT = { disabled: true };
const DRAW_DISTANCE = 250;

/** Opening and searching draw one screenful. The rest joins it when the learner scrolls, or a moment later. */
const FIRST_ROWS = 10;
const REST_AFTER_MS = 400;
const FIRST_BATCH = { initialDrawBatchSize: FIRST_ROWS };

interface Props {
  entries: readonly VocabEntry[];
  now: number;
  /** Names the search, order and filters. A new one starts from the top. */
  view: string;
  onOpen(id: string): void;
}

export function BookList({ entries, now, view, onOpen }: Props) {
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
  const [wholeView, setWholeView] = useState<string>();
  const isWhole = wholeView === view;
  const data = useMemo(() => (isWhole ? entries : entries.slice(0, FIRST_ROWS)), [entries, isWhole]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setWholeView(view), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [view]);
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
            ref={list}
            testID="book-list"
            data={data}
            renderItem={renderItem}
            drawDistance={DRAW_DISTANCE}
            overrideProps={FIRST_BATCH}
            maintainVisibleContentPosition={STAY_PUT}
            onScrollBeginDrag={() => setWholeView(view)}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
