import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { colors } from '../../lib/theme';
import { Text } from '../ui/Text';

export function DueLabel({ dueAt, now }: { dueAt: number; now: number }) {
  const { t } = useTranslation();
  const days = differenceInCalendarDays(dueAt, now);
  const ahead = days === 1 ? t('book.due.tomorrow') : t('book.due.later', { count: days });
  return (
    <Text variant="caption" color={days > 0 ? colors.muted : colors.warning}>
      {days > 0 ? ahead : t('book.due.now')}
    </Text>
  );
}
