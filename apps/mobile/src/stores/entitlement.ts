import { entitlementIsStale } from '@english-podcast/core/accounts/entitlement';
import { parseStored } from '@english-podcast/core/storedJson';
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
/** Pro can run out while the app stays in view. */
const CHECK_EVERY_MS = 60_000;
const storageOf = (userId: string) => userStorage(userId, 'entitlement/v1');

export const useEntitlement = create<CachedEntitlement>(() => ({ checkedAt: 0 }));

let open: { userId: string; refreshing: SyncLoop; timer: ReturnType<typeof setInterval> } | undefined;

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

/** An answer that a purchase has overtaken is out of date, and would lock Pro again for a day. */
async function ask(question: () => Promise<Entitlement>): Promise<Entitlement> {
  const before = useEntitlement.getState().entitlement;
  const answer = await question();
  const { entitlement } = useEntitlement.getState();
  return entitlement !== before && entitlement?.isPro ? entitlement : accept(answer);
}

async function refreshIfStale(): Promise<void> {
  const { entitlement, checkedAt } = useEntitlement.getState();
  if (!entitlement || entitlementIsStale(entitlement, checkedAt, Date.now()))
    await ask(billing.getEntitlement);
}

export async function openEntitlement(userId: string, fromSignIn?: Entitlement): Promise<void> {
  const [stored] = await storageOf(userId).read([KEY]);
  const cached = parseStored<CachedEntitlement>(stored, ({ entitlement }) => entitlement?.userId === userId);
  if (cached) useEntitlement.setState(cached);
  const refreshing = startSyncLoop(refreshIfStale);
  open = { userId, refreshing, timer: setInterval(refreshing.request, CHECK_EVERY_MS) };
  if (fromSignIn) accept(fromSignIn);
}

export function closeEntitlement(): void {
  open?.refreshing.stop();
  clearInterval(open?.timer);
  open = undefined;
  useEntitlement.setState(useEntitlement.getInitialState(), true);
}

export const purchasePlan = (planId: Plan['id']) => billing.purchase(planId).then(accept);
export const restorePurchases = () => ask(billing.restore);
