import { DIGEST_MODULUS } from '@english-podcast/core/activity/reconcile';
import { preferenceOf, recordKey } from '@english-podcast/core/activity/records';
import type { ActivityRecord, Preferences } from '@english-podcast/core/wire/activity';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityRecords } from './tables';

const FINISHED = sql`'{"finished": true}'::jsonb`;

/** All of a learner's records, or only the one under `key`. */
export function readRecords(db: Database, userId: string, key?: string): Promise<ActivityRecord[]> {
  return db
    .select({ key: activityRecords.key, value: activityRecords.value, stamp: activityRecords.stamp })
    .from(activityRecords)
    .where(and(eq(activityRecords.userId, userId), key ? eq(activityRecords.key, key) : undefined));
}

/** Core's `digestOf`, worked out by the database, since most syncs find nothing new. */
export async function readDigest(db: Database, userId: string): Promise<string | undefined> {
  const sum = sql`coalesce(sum(${activityRecords.stamp}), 0) % ${DIGEST_MODULUS}::bigint`;
  const [row] = await db
    .select({ digest: sql<string>`count(*) || '-' || (${sum})` })
    .from(activityRecords)
    .where(eq(activityRecords.userId, userId));
  return row?.digest;
}

export async function readPreference<Name extends keyof Preferences>(
  db: Database,
  userId: string,
  name: Name,
) {
  const records = await readRecords(db, userId, recordKey('setting', name));
  return preferenceOf(Object.fromEntries(records.map((record) => [record.key, record])), name);
}

/**
 * The latest stamp wins, and one from the future counts as now. An episode that either side has finished
 * stays finished; where that changes the winner, its stamp moves on, so that every device takes it.
 */
export async function writeRecords(
  { db, now }: Context,
  userId: string,
  records: ActivityRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await db.execute(sql`
    insert into ${activityRecords} as stored (user_id, key, value, stamp)
    select distinct on (key) ${userId}::uuid, key, value, greatest(0, least(stamp, ${now().getTime()}::bigint))
    from jsonb_to_recordset(${JSON.stringify(records)}::text::jsonb) as change(key text, value jsonb, stamp bigint)
    order by key, stamp desc
    on conflict (user_id, key) do update set (value, stamp) = (
      select case when gains then value || ${FINISHED} else value end, stamp + gains::int
      from (
        select case when excluded.stamp >= stored.stamp then excluded.value else stored.value end as value,
               greatest(excluded.stamp, stored.stamp) as stamp
      ) as latest, lateral (
        select (excluded.value @> ${FINISHED} or stored.value @> ${FINISHED}) and not value @> ${FINISHED} as gains
      ) as finish
    )`);
}
