import type { Plan, PlanList } from '@english-podcast/core/wire/billing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePurchases } from '../../hooks/usePurchases';
import { colors, radius, space } from '../../lib/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

const yuan = (fen: number) => `¥${Math.round(fen) / 100}`;

export function PlanPicker({ plans }: { plans: PlanList }) {
  const { t } = useTranslation();
  const { purchase } = usePurchases();
  const [planId, setPlanId] = useState<Plan['id']>('yearly');
  const plan = plans.items.find(({ id }) => id === planId);
  if (!plan) return null;

  return (
    <Card>
      <Segmented
        label={t('paywall.plan')}
        options={plans.items.map(({ id }) => ({ value: id, label: t(`paywall.plans.${id}`) }))}
        value={planId}
        onChange={setPlanId}
      />
      <View style={styles.price}>
        <Text variant="display">{yuan(plan.price)}</Text>
        <Text variant="small" color={colors.muted} centered>
          {t(`paywall.per.${plan.id}`, { price: yuan(plan.price / plan.months) })}
        </Text>
      </View>
      {plans.purchasesOpen ? (
        <>
          <Button
            label={t('paywall.buy', { price: yuan(plan.price) })}
            isBusy={purchase.isPending}
            onPress={() => purchase.mutate(plan.id)}
          />
          <Text variant="caption" color={colors.muted} centered>
            {t('paywall.testPurchase')}
          </Text>
        </>
      ) : (
        <Banner tone="amber" icon="time-outline" message={t('paywall.closed')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'center', padding: space.row, borderRadius: radius.md, backgroundColor: colors.page },
});
