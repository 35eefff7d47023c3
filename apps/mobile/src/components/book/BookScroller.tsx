import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { RowSwipe } from '../../hooks/useRowSwipe';
import { LONG_LIST } from '../../lib/lists';

const SCREENS_AHEAD = 3;

/** The first screenful. It heads the list as plain rows, so that it changes without the list being laid out again. */
export const FirstRows = createContext<ReactNode>(null);

function Head() {
  return use(FirstRows);
}

interface Props {
  laterRows: readonly VocabEntry[];
  renderRow(entry: VocabEntry): ReactElement;
  swipe: RowSwipe;
  onEndNear?(): void;
  ref: RefObject<FlashListRef<VocabEntry> | null>;
}

export const BookScroller = memo(function BookScroller({
  laterRows,
  renderRow,
  swipe,
  onEndNear,
  ref,
}: Props) {
  const renderItem = useCallback(({ item }: { item: VocabEntry }) => renderRow(item), [renderRow]);
  return (
    <GestureHandlerRootView style={styles.list}>
      <GestureDetector gesture={swipe.pan} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <FlashList
            {...LONG_LIST}
            ref={ref}
            testID="book-list"
            ListHeaderComponent={Head}
            data={laterRows}
            renderItem={renderItem}
            onScroll={swipe.close}
            onEndReached={onEndNear}
            onEndReachedThreshold={SCREENS_AHEAD}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
