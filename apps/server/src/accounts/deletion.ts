import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { revokeRefreshToken } from './apple';
import { deletedAccounts, users } from './tables';

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const [erased] = await context.db.transaction(async (db) => {
    await db
      .insert(deletedAccounts)
      .values({ idHash: sha256(userId) })
      .onConflictDoNothing();
    return db.delete(users).where(eq(users.id, userId)).returning();
  });
  if (erased?.appleRefreshToken) await revokeRefreshToken(context, erased.appleRefreshToken);
}

/** An account that is merely unknown is not deleted: this may be a restored backup, or another server. */
export async function findDeleted({ db }: Context, userIds: string[]): Promise<string[]> {
  const rows = await db
    .select()
    .from(deletedAccounts)
    .where(inArray(deletedAccounts.idHash, userIds.map(sha256)));
  const hashes = new Set(rows.map(({ idHash }) => idHash));
  return userIds.filter((id) => hashes.has(sha256(id)));
}
