import type { Answer } from '@english-podcast/core/vocabulary/edits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, space } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Verdict } from '../ui/Verdict';

interface Props {
  isRight: boolean | undefined;
  answer: Answer | undefined;
  /** Absent until something is selected or typed. */
  onCheck?(): void;
  onNext(): void;
}

export function AnswerBar({ isRight, answer, onCheck, onNext }: Props) {
  const { t } = useTranslation();
  const { relativeDay } = useDayWords();
  if (isRight === undefined)
    return <Button label={t('common.check')} disabled={!onCheck} onPress={onCheck} />;
  return (
    <>
      <View style={styles.row}>
        <Verdict isRight={isRight} />
        {answer && (
          <Text variant="small" color={colors.muted} style={styles.outcome}>
            {t('review.returns', { stage: answer.after.stage, when: relativeDay(answer.after.dueAt) })}
          </Text>
        )}
      </View>
      <Button variant={isRight ? 'success' : 'filled'} label={t('common.continue')} onPress={onNext} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  outcome: { flexGrow: 1, flexBasis: 140, textAlign: 'right' },
});
