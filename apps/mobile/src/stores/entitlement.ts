import { entitlementIsStale } from '@english-podcast/core/accounts/entitlement';
import type { Entitlement, Plan } from '@english-podcast/core/wire/billing';
import { create } from 'zustand';
import { userStorage } from '../lib/storage';
import { billing } from '../services/billing';
import { startSyncLoop, type SyncLoop } from '../services/syncLoop';

interface CachedEntitlement {
  entitlement?: Entitlement;
  checkedAt: number;
}

const KEY = 'cached';
const storageOf = (userId: string) => userStorage(userId, 'entitlement/v1');

export const useEntitlement = create<CachedEntitlement>(() => ({ checkedAt: 0 }));

let open: { userId: string; refreshing: SyncLoop } | undefined;

export const useIsPro = () => useEntitlement(({ entitlement }) => entitlement?.isPro ?? false);
export const getIsPro = () => useEntitlement.getState().entitlement?.isPro ?? false;

function accept(entitlement: Entitlement): Entitlement {
  if (entitlement.userId !== open?.userId) return entitlement;
  const cached = { entitlement, checkedAt: Date.now() };
  useEntitlement.setState(cached);
  // The server holds the purchase, so a copy that cannot be written costs one request at the next launch.
  storageOf(entitlement.userId)
    .write([[KEY, JSON.stringify(cached)]])
    .catch(() => undefined);
  return entitlement;
}

async function refreshIfStale(): Promise<void> {
  const { entitlement, checkedAt } = useEntitlement.getState();
  if (!entitlement || entitlementIsStale(entitlement, checkedAt, Date.now()))
    accept(await billing.getEntitlement());
}

export async function openEntitlement(userId: string, fromSignIn?: Entitlement): Promise<void> {
  const [stored] = await storageOf(userId).read([KEY]);
  if (stored) useEntitlement.setState(JSON.parse(stored) as CachedEntitlement);
  open = { userId, refreshing: startSyncLoop(refreshIfStale) };
  if (fromSignIn) accept(fromSignIn);
}

export function closeEntitlement(): void {
  open?.refreshing.stop();
  open = undefined;
  useEntitlement.setState(useEntitlement.getInitialState(), true);
}

export const purchasePlan = (planId: Plan['id']) => billing.purchase(planId).then(accept);
export const restorePurchases = () => billing.restore().then(accept);
