import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useRepeatedText } from '../../hooks/useRepeatedText';
import { colors } from '../../lib/theme';
import { Text } from '../ui/Text';

const DaysAhead = memo(function DaysAhead({ days }: { days: number }) {
  const when = (['now', 'tomorrow'] as const)[days] ?? 'later';
  const label = useRepeatedText(`book.due.${when}`, { count: days });
  return (
    <Text variant="caption" color={days > 0 ? colors.muted : colors.warning}>
      {label}
    </Text>
  );
});

export function DueLabel({ dueAt, now }: { dueAt: number; now: number }) {
  return <DaysAhead days={Math.max(0, differenceInCalendarDays(dueAt, now))} />;
}
