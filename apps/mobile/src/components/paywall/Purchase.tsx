import type { Plan } from '@english-podcast/core/wire/billing';
import { useTranslation } from 'react-i18next';
import { usePurchases } from '../../hooks/usePurchases';
import { formatYuan } from '../../lib/format';
import { colors } from '../../lib/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function Purchase({ plan, isOpen }: { plan: Plan; isOpen: boolean }) {
  const { t } = useTranslation();
  const { purchase } = usePurchases();
  if (!isOpen) return <Banner tone="amber" icon="time-outline" message={t('paywall.closed')} />;
  return (
    <>
      <Button
        label={t(`paywall.buy.${plan.id}`, { price: formatYuan(plan.price) })}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(plan.id)}
      />
      <Text variant="caption" color={colors.muted} centered>
        {t('paywall.testPurchase')}
      </Text>
    </>
  );
}
