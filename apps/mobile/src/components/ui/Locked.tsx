import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PaywallReason } from '../../navigation/routes';
import { EmptyState } from './StateView';

/** Stands in for content that is past one of a free learner's daily caps. */
export function Locked({ hint, reason }: { hint: string; reason: PaywallReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('common.unlock'), onPress: () => navigation.navigate('Paywall', { reason }) };
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t(`paywall.reasons.${reason}`)}
      hint={hint}
      action={action}
    />
  );
}
