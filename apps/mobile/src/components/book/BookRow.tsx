import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RowSwipe } from '../../hooks/useRowSwipe';
import { colors, space } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DueLabel } from './DueLabel';
import { StageBar } from './StageBar';
import { SwipedRow } from './SwipedRow';

interface Props {
  entry: VocabEntry;
  now: number;
  swipe: RowSwipe;
  isSwiped: boolean;
  deleteLabel: string;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

export const BookRow = memo(function BookRow({
  entry,
  now,
  swipe,
  isSwiped,
  deleteLabel,
  onOpen,
  onDelete,
}: Props) {
  const { id, word, phonetic, gloss, stage, dueAt } = entry;
  const layout = [styles.row, useIsLargeText() && styles.stacked];
  const content = (
    <>
      <View style={styles.words}>
        <Text variant="title" numberOfLines={1} testID="book-word">
          {word}
          <Text variant="small" color={colors.muted}>
            {phonetic && `  /${phonetic}/`}
          </Text>
        </Text>
        <Text variant="small" color={colors.muted} numberOfLines={1}>
          {gloss}
        </Text>
      </View>
      <View style={styles.schedule}>
        <DueLabel dueAt={dueAt} now={now} />
        <StageBar stage={stage} />
      </View>
    </>
  );

  function noteTouch(): false {
    swipe.touch(id);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.frame}>
      <Touchable
        testID="book-row"
        onPress={() => {
          if (swipe.isDragging()) return;
          swipe.close();
          onOpen(id);
        }}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(id)}
        style={layout}
      >
        {content}
      </Touchable>
      {isSwiped && (
        <SwipedRow word={word} swipe={swipe} onDelete={() => onDelete(id)}>
          <View style={layout}>{content}</View>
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
  words: { flexGrow: 1, flexShrink: 1 },
  schedule: { alignItems: 'flex-end', gap: space.sm },
});
