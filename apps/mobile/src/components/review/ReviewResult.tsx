import type { BadgeCode } from '@english-podcast/core/activity/badges';
import { type Batch, BATCH_SIZE, type BatchMode } from '@english-podcast/core/review/batch';
import { shortMeaning } from '@english-podcast/core/review/meaning';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBook } from '../../hooks/useBook';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, space } from '../../lib/theme';
import { StageBar } from '../book/StageBar';
import { BadgesEarned } from '../practice/BadgesEarned';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntrySheet } from '../word/EntrySheet';

export function ReviewResult({ batch, badges }: { batch: Batch; badges: BadgeCode[] }) {
  const { t } = useTranslation();
  const { relativeDay } = useDayWords();
  const { book } = useBook();
  const [openId, setOpenId] = useState<string>();
  const right = batch.firstAnswers.filter(({ correct }) => correct).length;
  const missedFirst = [...batch.firstAnswers].sort(
    (first, second) => Number(first.correct) - Number(second.correct),
  );

  return (
    <>
      <Card style={styles.score}>
        <IconTile name="ribbon" tone="green" size={56} />
        <Text role="heading" variant="title" centered>
          {t(`review.finished.${batch.mode}`)}
        </Text>
        <Text testID="review-score" variant="display" color={colors.primary}>
          {`${right} / ${batch.firstAnswers.length}`}
        </Text>
        <Text variant="small" color={colors.muted} centered>
          {t(batch.mode === 'due' ? 'review.rightFirstTime' : 'review.earlyHint')}
        </Text>
      </Card>
      <BadgesEarned badges={badges} />
      <Card>
        <Text role="heading" variant="title">
          {t('review.whenTheyReturn')}
        </Text>
        {missedFirst.map(({ entryId, correct }) => {
          const entry = book?.get(entryId);
          if (!entry || entry.deleted) return null;
          return (
            <Touchable key={entryId} onPress={() => setOpenId(entryId)} style={styles.row}>
              <View role="img" aria-label={t(correct ? 'common.correct' : 'common.wrong')}>
                <Icon
                  name={correct ? 'checkmark-circle' : 'close-circle'}
                  color={correct ? colors.success : colors.danger}
                />
              </View>
              <View style={styles.words}>
                <Text variant="strong">{entry.word}</Text>
                <Text variant="small" color={colors.muted} numberOfLines={1}>
                  {shortMeaning(entry)}
                </Text>
              </View>
              <View style={styles.schedule}>
                <StageBar stage={entry.stage} />
                <Text variant="caption" color={colors.muted}>
                  {relativeDay(entry.dueAt)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Card>
      {openId && <EntrySheet entryId={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

export function ResultActions({ due, onStart }: { due: number; onStart(mode: BatchMode): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextBatch = t('review.nextBatch', { size: Math.min(due, BATCH_SIZE), due });
  return (
    <>
      {due > 0 && <Button label={nextBatch} onPress={() => onStart('due')} />}
      <Button variant={due > 0 ? 'text' : 'filled'} label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  words: { flex: 1 },
  schedule: { alignItems: 'flex-end', gap: space.xs },
});
