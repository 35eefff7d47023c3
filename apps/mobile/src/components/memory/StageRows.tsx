import { INTERVAL_DAYS, MASTERED_STAGE } from '@english-podcast/core/vocabulary/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  hint: string;
  rows: { stage: number; share: number; figure: string }[];
}

/** A card with one bar for each stage. */
export function StageRows({ title, hint, rows }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" color={colors.muted}>
          {hint}
        </Text>
      </View>
      {rows.map(({ stage, share, figure }) => {
        const name = t('memory.stages.name', { stage });
        return (
          <View key={stage} style={styles.row}>
            <View style={styles.labels}>
              <Text variant="label">
                {name}
                <Text variant="small" color={colors.muted}>
                  {` · ${t('memory.stages.interval', { count: INTERVAL_DAYS[stage] ?? 0 })}`}
                </Text>
              </Text>
              <Text variant="label">{figure}</Text>
            </View>
            <ProgressBar
              label={name}
              share={share}
              color={stage >= MASTERED_STAGE ? colors.success : colors.primary}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
