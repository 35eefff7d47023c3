import type { Entitlement } from '@english-podcast/core/wire/billing';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../lib/api';
import { purchasePlan, restorePurchases } from '../stores/entitlement';
import { showToast } from '../stores/toast';

/** Buying and restoring, each with its outcome in a toast. */
export function usePurchases() {
  const { t } = useTranslation();
  const outcomes = {
    onSuccess: ({ isPro }: Entitlement) =>
      showToast({ message: t(isPro ? 'paywall.unlocked' : 'paywall.nothingToRestore') }),
    onError: (error: unknown) =>
      showToast({ message: t(failureOf(error).kind === 'offline' ? 'paywall.offline' : 'paywall.failed') }),
  };
  return {
    purchase: useMutation({ mutationFn: purchasePlan, ...outcomes }),
    restore: useMutation({ mutationFn: restorePurchases, ...outcomes }),
  };
}
