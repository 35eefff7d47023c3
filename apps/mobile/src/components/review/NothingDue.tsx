import { type BatchMode, nextDue } from '@english-podcast/core/review/batch';
import { isDue } from '@english-podcast/core/vocabulary/schedule';
import { useTranslation } from 'react-i18next';
import { useBook, useDayTime } from '../../hooks/useBook';
import { useDayWords } from '../../hooks/useDayWords';
import { EmptyBook } from '../book/EmptyBook';
import { EmptyState } from '../ui/StateView';

/** Stands in for a batch that had no words. Some may fall due while it shows, by a sync or at midnight. */
export function NothingDue({ onStart }: { onStart(mode: BatchMode): void }) {
  const { t } = useTranslation();
  const { relativeDay } = useDayWords();
  const now = useDayTime();
  const next = nextDue(useBook().words);

  if (!next) return <EmptyBook />;
  if (isDue(next, now)) {
    const action = { label: t('review.start'), onPress: () => onStart('due') };
    return <EmptyState icon="alarm-outline" title={t('review.wordsDue')} action={action} />;
  }
  return (
    <EmptyState
      icon="checkmark-done-circle-outline"
      title={t('review.nothingDue')}
      hint={`${t('review.nextDue', { count: next.count, when: relativeDay(next.dueAt) })}\n${t('review.earlyHint')}`}
      action={{ label: t('review.practiseEarly'), onPress: () => onStart('early') }}
    />
  );
}
