import type { WeekDay } from '@english-podcast/core/memory/statistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, radius, space } from '../../lib/theme';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function Disc({ day: { start, answers, when } }: { day: WeekDay }) {
  if (answers > 0 || when === 'today') {
    return (
      <View style={[styles.disc, { backgroundColor: answers > 0 ? colors.success : colors.primary }]}>
        <Icon name={answers > 0 ? 'checkmark' : 'play'} size={16} color={colors.inverse} />
      </View>
    );
  }
  return (
    <View style={styles.disc}>
      <Text variant="caption" color={colors.muted}>
        {new Date(start).getDate()}
      </Text>
    </View>
  );
}

export function WeekCard({ week }: { week: WeekDay[] }) {
  const { t } = useTranslation();
  const { weekday } = useDayWords();
  const total = week.reduce((sum, { answers }) => sum + answers, 0);
  return (
    <Card>
      <View style={styles.head}>
        <Text role="heading" variant="title">
          {t('memory.week.title')}
        </Text>
        <Text variant="label" color={colors.muted}>
          {t('memory.week.answers', { count: total })}
        </Text>
      </View>
      <Bar style={styles.days}>
        {week.map((day) => (
          <View
            key={day.start}
            accessible
            role="img"
            aria-label={`${weekday(day.start)}: ${t('memory.week.answers', { count: day.answers })}`}
            style={styles.day}
          >
            <Disc day={day} />
            <Text variant="caption" color={day.when === 'today' ? colors.primary : colors.muted}>
              {weekday(day.start)}
            </Text>
          </View>
        ))}
      </Bar>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  day: { alignItems: 'center', gap: space.xs },
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
    borderRadius: radius.pill,
  },
});
