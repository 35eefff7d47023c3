import type { Entitlement } from '../wire/billing';

const CACHE_MS = 24 * 60 * 60 * 1000;

/** Whether a cached entitlement must be asked for again. Until an answer comes, the cached one stands. */
export function entitlementIsStale(entitlement: Entitlement, checkedAtMs: number, nowMs: number): boolean {
  const hasRunOut =
    entitlement.isPro && entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= nowMs;
  return hasRunOut || nowMs < checkedAtMs || nowMs - checkedAtMs >= CACHE_MS;
}
