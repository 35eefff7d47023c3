import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRemoveWord } from '../../hooks/useWordActions';
import { BookRow } from './BookRow';

const STAY_PUT = { disabled: true };

interface Props {
  entries: readonly VocabEntry[];
  now: number;
  /** Names the search, order and filters. A new one starts from the top. */
  view: string;
  onOpen(id: string): void;
}

export function BookList({ entries, now, view, onOpen }: Props) {
  const list = useRef<FlashListRef<VocabEntry>>(null);
  const removeWord = useRemoveWord();
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<VocabEntry>) => (
      <BookRow entry={item} now={now} onOpen={onOpen} onRemove={removeWord} />
    ),
    [now, onOpen, removeWord],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  return (
    <GestureHandlerRootView style={styles.list}>
      <FlashList
        ref={list}
        testID="book-list"
        data={entries}
        renderItem={renderItem}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
