import { LENGTH_SECONDS } from '@english-podcast/core/catalog/filters';
import type { VideoQuery } from '@english-podcast/core/wire/catalog';
import { type SQL, sql } from 'drizzle-orm';
import { type Database, queryRows } from '../db/database';
import type { Place } from './cursor';
import type { VideoVersion } from './items';

export type Candidate = Place & VideoVersion;

export type ListFilters = Pick<VideoQuery, 'categoryId' | 'level' | 'length' | 'ids' | 'unwatched'> & {
  exclude?: string;
};

export const CANDIDATE_COLUMNS = sql.raw(
  `id, version, round(date_part('epoch', curated_at) * 1000) as "pickedAt"`,
);

/** The conditions on `videos` for what is on show and passes the filters that the database can judge. */
export function conditionsOf(filters: ListFilters, userId: string, now: Date): SQL {
  const { categoryId, level, length, ids, unwatched, exclude } = filters;
  const seconds = length && LENGTH_SECONDS[length];
  const conditions = [
    sql`status = 'live' and curated_at <= ${now.toISOString()}`,
    categoryId && sql`category_id = ${categoryId}`,
    level && sql`level in ${level}`,
    seconds && sql`duration_sec >= ${seconds.least}`,
    seconds?.below && sql`duration_sec < ${seconds.below}`,
    ids && sql`id in ${ids}`,
    exclude && sql`id <> ${exclude}`,
    unwatched &&
      sql`not exists (select from activity_records
        where user_id = ${userId} and key = 'progress:' || videos.id and value ->> 'finished' = 'true')`,
  ];
  return sql.join(
    conditions.flatMap((condition) => condition || []),
    sql` and `,
  );
}

/** The editors' order: newest pick first. */
export function browse(db: Database, conditions: SQL, after: Place | undefined, limit: number) {
  const isLater = after
    ? sql`(curated_at, id) < (${new Date(after.pickedAt).toISOString()}, ${after.id})`
    : sql`true`;
  return queryRows<Candidate>(
    db,
    sql`select 0 as tier, ${CANDIDATE_COLUMNS} from videos where ${conditions} and ${isLater}
        order by curated_at desc, id desc limit ${limit}`,
  );
}
