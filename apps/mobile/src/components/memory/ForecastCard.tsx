import type { ForecastDay } from '@english-podcast/core/memory/statistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useDayWords } from '../../hooks/useDayWords';
import { colors, radius, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AxisLabels } from './AxisLabels';

const DAY_WIDTH = 10;
const BAR_WIDTH = 7;
const HEIGHT = 100;
const SERIES = { scheduled: colors.primary, repeats: colors.primarySoft } as const;

export function ForecastCard({ days }: { days: ForecastDay[] }) {
  const { t } = useTranslation();
  const { shortDate } = useDayWords();
  const totals = days.map(({ scheduled, repeats }) => scheduled + repeats);
  const most = Math.max(...totals);
  const heightOf = (count: number) => (count === 0 ? 0 : Math.max(2, (count / most) * HEIGHT));
  const width = days.length * DAY_WIDTH;
  const dates = [days[days.length / 2], days.at(-1)].map((day) => (day ? shortDate(day.start) : ''));

  return (
    <Card>
      <View style={styles.block}>
        <Text role="heading" variant="title">
          {t('memory.forecast.title')}
        </Text>
        <Text variant="small" color={colors.muted}>
          {t('memory.forecast.summary', { today: totals[0], tomorrow: totals[1], most })}
        </Text>
      </View>
      <View style={styles.block}>
        <View aria-hidden style={{ width: '100%', aspectRatio: width / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
            {days.map(({ start, scheduled, repeats }, index) => {
              const bar = (height: number, fill: string) => (
                <Rect
                  x={index * DAY_WIDTH + 1}
                  y={HEIGHT - height}
                  width={BAR_WIDTH}
                  height={height}
                  rx={1.5}
                  fill={fill}
                />
              );
              return (
                <G key={start}>
                  {bar(1.5, colors.border)}
                  {bar(heightOf(scheduled + repeats), SERIES.repeats)}
                  {bar(heightOf(scheduled), SERIES.scheduled)}
                </G>
              );
            })}
          </Svg>
        </View>
        <AxisLabels labels={[t('memory.forecast.today'), ...dates]} />
      </View>
      <View style={styles.legend}>
        {(['scheduled', 'repeats'] as const).map((series) => (
          <View key={series} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: SERIES[series] }]} />
            <Text variant="caption" color={colors.muted} style={styles.name}>
              {t(`memory.forecast.${series}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.xs },
  name: { flexShrink: 1 },
});
