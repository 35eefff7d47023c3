import type { Session } from '@english-podcast/core/wire/accounts';
import { eq, sql } from 'drizzle-orm';
import { readPreference } from '../activity/records';
import { entitlementOf } from '../billing/entitlements';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { newSecret, sha256 } from '../secrets';
import { vocabBooks } from '../vocabulary/tables';
import { sessions, users } from './tables';

export interface Learner {
  id: string;
  isPro: boolean;
  proUntil: Date | null;
  /** Null for an empty book. It comes with the session, which saves every list a round trip. */
  bookVersion: number | null;
}

type Identity = Pick<typeof users.$inferInsert, 'authSubject' | 'displayName' | 'appleRefreshToken'>;

/** Signs a verified identity in, creating its account the first time. */
export async function openSession(context: Context, identity: Identity): Promise<Session> {
  const { db, now } = context;
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: now() })
    .onConflictDoUpdate({
      target: users.authSubject,
      set: { appleRefreshToken: identity.appleRefreshToken ?? users.appleRefreshToken },
    })
    .returning();
  if (!user) throw new Error('The account was not stored.');
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: sha256(token), userId: user.id });
  const { id, authSubject, displayName, createdAt } = user;
  const reminderTime = await readPreference(db, id, 'reminderTime');
  return {
    token,
    user: {
      id,
      authSubject,
      displayName,
      nativeLang: 'zh',
      reminderTime,
      createdAt: createdAt.toISOString(),
    },
    entitlement: entitlementOf(user, now()),
  };
}

const learnerByToken = preparedOnce((db) =>
  db
    .select({ id: users.id, proUntil: users.proUntil, bookVersion: vocabBooks.version })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(vocabBooks, eq(vocabBooks.userId, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('learner_by_token'),
);

export async function findLearner({ db, now }: Context, token: string): Promise<Learner | undefined> {
  const [user] = await learnerByToken(db).execute({ tokenHash: sha256(token) });
  return user && { ...user, isPro: entitlementOf(user, now()).isPro };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
