import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../lib/theme';
import { Text } from '../ui/Text';

const DaysAhead = memo(function DaysAhead({ days }: { days: number }) {
  const { t } = useTranslation();
  const when = (['now', 'tomorrow'] as const)[days] ?? 'later';
  return (
    <Text variant="caption" color={days > 0 ? colors.muted : colors.warning}>
      {t(`book.due.${when}`, { count: days })}
    </Text>
  );
});

export function DueLabel({ dueAt, now }: { dueAt: number; now: number }) {
  return <DaysAhead days={Math.max(0, differenceInCalendarDays(dueAt, now))} />;
}
