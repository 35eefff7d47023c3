import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLaterRows } from '../../hooks/useLaterRows';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { useRemoveWord } from '../../hooks/useWordActions';
import { useVocabulary } from '../../stores/vocabulary';
import { BookRow } from './BookRow';
import { BookScroller, FirstRows } from './BookScroller';

/** At the usual text size. With larger text, a screenful is fewer rows than these give. */
const ROW_HEIGHT = 71;
const BARS_HEIGHT = 160;

interface Props {
  entries: readonly VocabEntry[];
  now: number;
  /** Names the search, order and filters. A new one starts from the top. */
  view: string;
  onOpen(id: string): void;
}

export const BookList = memo(function BookList({ entries, now, view, onOpen }: Props) {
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
  const { height } = useWindowDimensions();
  const screenful = Math.max(1, Math.ceil((height - BARS_HEIGHT) / ROW_HEIGHT));
  const later = useLaterRows(entries, screenful, view);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  useEffect(() => swipe.reset(), [swipe, view, entries.length]);

  const renderRow = useCallback(
    (entry: VocabEntry, place?: number) => (
      <BookRow
        key={place}
        swipedWord={entry.id === swipedId ? entry.word : undefined}
        {...{ entry, now, swipe, onOpen, onDelete }}
      />
    ),
    [now, swipe, swipedId, onOpen, onDelete],
  );

  const head = (
    <>
      {entries.slice(0, screenful).map(renderRow)}
      {/* Keeps the last view's later rows off the screen until they are replaced. */}
      {later.view !== view && entries.length < screenful && <View style={{ height }} />}
    </>
  );
  return (
    <FirstRows value={head}>
      <BookScroller
        ref={list}
        laterRows={later.rows}
        renderRow={renderRow}
        swipe={swipe}
        onEndNear={later.showMore}
      />
    </FirstRows>
  );
});
