import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { rateLimits } from './tables';

export interface Limit {
  name: string;
  most: number;
  windowMinutes: number;
}

function keyOf(limit: Limit, holder: string): string {
  return `${limit.name}:${sha256(holder)}`;
}

/** Counts one use, across all servers, and says whether it is within the limit. */
export async function spend({ db, now }: Context, limit: Limit, holder: string): Promise<boolean> {
  const resetsAt = new Date(now().getTime() + limit.windowMinutes * 60_000);
  const hasReset = lte(rateLimits.resetsAt, now());
  const [row] = await db
    .insert(rateLimits)
    .values({ key: keyOf(limit, holder), count: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${hasReset} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  return row !== undefined && row.count <= limit.most;
}

/** Takes back a use that came to nothing through the server's own fault. */
export async function refund({ db }: Context, limit: Limit, holder: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ count: sql`${rateLimits.count} - 1` })
    .where(eq(rateLimits.key, keyOf(limit, holder)));
}

export async function resetLimits({ db }: Context, limits: Limit[], holder: string): Promise<void> {
  const keys = limits.map((limit) => keyOf(limit, holder));
  await db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
