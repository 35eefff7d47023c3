import type { Plan } from '@english-podcast/core/wire/billing';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Benefits } from '../components/paywall/Benefits';
import { PlanPicker } from '../components/paywall/PlanPicker';
import { Purchase } from '../components/paywall/Purchase';
import { Button } from '../components/ui/Button';
import { IconTile } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { Loaded } from '../components/ui/StateView';
import { Text } from '../components/ui/Text';
import { usePlans } from '../hooks/usePlans';
import { usePurchases } from '../hooks/usePurchases';
import { space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { useIsPro } from '../stores/entitlement';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const plans = usePlans();
  const { restore } = usePurchases();
  const isPro = useIsPro();
  const [planId, setPlanId] = useState<Plan['id']>('yearly');
  const plan = plans.data?.items.find(({ id }) => id === planId);

  useEffect(() => {
    if (isPro) navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen
      title={t('paywall.title')}
      footer={plan && <Purchase plan={plan} isOpen={Boolean(plans.data?.purchasesOpen)} />}
    >
      <View style={styles.pitch}>
        <IconTile name="diamond" tone="amber" size={56} />
        <Text role="heading" variant="heading" centered>
          {t(`paywall.reasons.${route.params?.reason ?? 'general'}`)}
        </Text>
      </View>
      <Benefits />
      <Loaded query={plans}>
        {({ items }) => plan && <PlanPicker plans={items} chosen={plan} onChoose={setPlanId} />}
      </Loaded>
      <Button
        variant="text"
        label={t('paywall.restore')}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: space.row, paddingVertical: space.sm },
});
