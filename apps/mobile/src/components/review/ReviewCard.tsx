import { BATCH_SIZE, nextDue } from '@english-podcast/core/review/batch';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBook, useBookCounts } from '../../hooks/useBook';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, space } from '../../lib/theme';
import { Beside } from '../ui/Beside';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The way into reviews, the book and its statistics. */
export function ReviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relativeDay } = useDayWords();
  const counts = useBookCounts();
  const { words } = useBook();
  const next = useMemo(() => nextDue(words), [words]);
  const due = counts?.due ?? 0;
  const canOnlyPractise = due === 0 && next !== undefined;

  function caption() {
    if (due > 0) return t(due > BATCH_SIZE ? 'review.inBatches' : 'review.dueHint', { size: BATCH_SIZE });
    if (next) return t('review.nextDue', { count: next.count, when: relativeDay(next.dueAt) });
    return counts?.live === 0 ? t('review.emptyHint') : '';
  }

  return (
    <Card>
      <Beside
        leading={
          <IconTile
            name={due > 0 ? 'alarm' : 'checkmark-done'}
            tone={due > 0 ? 'amber' : 'green'}
            size={48}
          />
        }
      >
        <Text role="heading" variant="title">
          {due > 0
            ? t('review.dueCount', { count: due })
            : t(counts ? 'review.nothingDue' : 'review.title.due')}
        </Text>
        <Text variant="small" color={colors.muted}>
          {caption()}
        </Text>
      </Beside>
      <Button
        variant={due > 0 ? 'filled' : 'outline'}
        label={t(canOnlyPractise ? 'review.practiseEarly' : 'review.start')}
        onPress={() => navigation.navigate('Review', { mode: canOnlyPractise ? 'early' : 'due' })}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          compact
          icon="book-outline"
          label={t('book.title')}
          onPress={() => navigation.navigate('Book')}
        />
        <Button
          variant="text"
          compact
          icon="analytics-outline"
          label={t('memory.title')}
          onPress={() => navigation.navigate('Memory')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -space.xs,
  },
});
