import type { Plan } from '@english-podcast/core/wire/billing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatYuan } from '../../lib/format';
import { colors, radius, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

interface Props {
  plans: Plan[];
  chosen: Plan;
  onChoose(id: Plan['id']): void;
}

export function PlanPicker({ plans, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Segmented
        label={t('paywall.plan')}
        options={plans.map(({ id }) => ({ value: id, label: t(`paywall.plans.${id}`) }))}
        value={chosen.id}
        onChange={onChoose}
      />
      <View style={styles.price}>
        <Text variant="display">{formatYuan(chosen.price)}</Text>
        <Text variant="small" color={colors.muted} centered>
          {t(`paywall.per.${chosen.id}`, { price: formatYuan(chosen.price / chosen.months) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'center', padding: space.row, borderRadius: radius.md, backgroundColor: colors.page },
});
