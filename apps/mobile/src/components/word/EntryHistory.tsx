import { answersOf, type Review, type VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { scheduleAfterAnswer } from '@english-podcast/core/vocabulary/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { EntrySection } from './EntrySection';

const LATEST_ANSWERS = 4;

function Event({ icon, color, text, at }: { icon: IconName; color: string; text: string; at: number }) {
  const { shortDate } = useDayWords();
  return (
    <View style={styles.event}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      <Text variant="small" color={colors.muted}>
        {shortDate(at)}
      </Text>
    </View>
  );
}

export function EntryHistory({ entry }: { entry: VocabEntry }) {
  const { t } = useTranslation();
  const { relativeDay } = useDayWords();
  const [showsAll, setShowsAll] = useState(false);
  const answers = answersOf(entry).reverse();
  const shown = showsAll ? answers : answers.slice(0, LATEST_ANSWERS);

  function describe({ counted, correct, stage, at }: Review): string {
    if (!counted) return t(correct ? 'word.entry.practisedRight' : 'word.entry.practisedWrong');
    if (!correct) return t('word.entry.forgot');
    return t('word.entry.remembered', { from: stage, to: scheduleAfterAnswer(stage, true, at).stage });
  }

  return (
    <EntrySection title={t('word.entry.history')}>
      <Event
        icon="alarm"
        color={colors.primary}
        text={t('review.returns', { stage: entry.stage, when: relativeDay(entry.dueAt) })}
        at={entry.dueAt}
      />
      {shown.map((answer, index) => (
        <Event
          key={index}
          icon={answer.correct ? 'checkmark-circle' : 'close-circle'}
          color={answer.correct ? colors.success : colors.danger}
          text={describe(answer)}
          at={answer.at}
        />
      ))}
      {shown.length < answers.length && (
        <Button
          variant="text"
          compact
          label={t('word.entry.wholeHistory', { count: answers.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Event
        icon="add-circle"
        color={colors.muted}
        text={t('word.entry.added', { source: t(`book.sources.${entry.source}`) })}
        at={entry.createdAt}
      />
    </EntrySection>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
