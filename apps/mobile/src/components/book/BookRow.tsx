import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DueLabel } from './DueLabel';
import { StageBar } from './StageBar';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  entry: VocabEntry;
  now: number;
  onOpen(id: string): void;
  onRemove(entry: VocabEntry, as: 'deleted'): void;
}

export const BookRow = memo(function BookRow({ entry, now, onOpen, onRemove }: Props) {
  const { t } = useTranslation();
  const remove = () => onRemove(entry, 'deleted');
  return (
    <SwipeToDelete id={entry.id} label={t('book.deleteWord', { word: entry.word })} onDelete={remove}>
      <Touchable
        testID="book-row"
        onPress={() => onOpen(entry.id)}
        accessibilityActions={[{ name: 'delete', label: t('book.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="title" numberOfLines={1} testID="book-word">
            {entry.word}
            <Text variant="small" color={colors.muted}>
              {entry.phonetic && `  /${entry.phonetic}/`}
            </Text>
          </Text>
          <Text variant="small" color={colors.muted} numberOfLines={1}>
            {entry.gloss}
          </Text>
        </View>
        <View style={styles.schedule}>
          <StageBar stage={entry.stage} />
          <DueLabel dueAt={entry.dueAt} now={now} />
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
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
  words: { flex: 1 },
  schedule: { alignItems: 'flex-end', gap: 6 },
});
