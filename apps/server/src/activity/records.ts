import { preferenceOf, recordKey } from '@english-podcast/core/activity/records';
import type { ActivityRecord, Preferences } from '@english-podcast/core/wire/activity';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityRecords } from './tables';

/** All of a learner's records, or only the one under `key`. */
export function readRecords(db: Database, userId: string, key?: string): Promise<ActivityRecord[]> {
  return db
    .select({ key: activityRecords.key, value: activityRecords.value, stamp: activityRecords.stamp })
    .from(activityRecords)
    .where(and(eq(activityRecords.userId, userId), key ? eq(activityRecords.key, key) : undefined));
}

export async function readPreference<Name extends keyof Preferences>(
  db: Database,
  userId: string,
  name: Name,
) {
  const records = await readRecords(db, userId, recordKey('setting', name));
  return preferenceOf(Object.fromEntries(records.map((record) => [record.key, record])), name);
}

/** The latest stamp wins, and one from the future counts as now. */
export async function writeRecords(
  { db, now }: Context,
  userId: string,
  records: ActivityRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await db.execute(sql`
    insert into ${activityRecords} (user_id, key, value, stamp)
    select distinct on (key) ${userId}::uuid, key, value, least(stamp, ${now().getTime()}::bigint)
    from jsonb_to_recordset(${JSON.stringify(records)}::text::jsonb) as change(key text, value jsonb, stamp bigint)
    order by key, stamp desc
    on conflict (user_id, key) do update set value = excluded.value, stamp = excluded.stamp
    where excluded.stamp >= ${activityRecords.stamp}`);
}
