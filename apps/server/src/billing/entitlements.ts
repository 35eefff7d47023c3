import type { Entitlement } from '@english-podcast/core/wire/billing';
import { type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { ApiError } from '../http/errors';

export function entitlementOf(
  { id, proUntil }: { id: string; proUntil: Date | null },
  now: Date,
): Entitlement {
  const isPro = proUntil !== null && proUntil > now;
  return { userId: id, isPro, expiresAt: proUntil?.toISOString() ?? null, source: 'store' };
}

/** Adds months of Pro after whatever the learner has left. */
export async function extendPro({ db, now }: Context, learner: SQL, months: number): Promise<Entitlement> {
  const start = sql`greatest(${users.proUntil}, ${now().toISOString()}::timestamptz)`;
  const [user] = await db
    .update(users)
    .set({ proUntil: sql`${start} + make_interval(months => ${months})` })
    .where(learner)
    .returning();
  if (!user) throw new ApiError(404, 'not_found', 'No such learner has signed in.');
  return entitlementOf(user, now());
}
