import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../db/database';

/** Gzipped lines: a `Header` as JSON, then a table's name, a tab and a JSON array of some of its rows. */
export const DATABASE_FILE = 'database.txt.gz';
export const MEDIA_FOLDER = 'media';

export interface Header {
  /** How many migrations the database had been through. */
  schemaVersion: number;
}

/** Every table with its stored columns. Those that others refer to come first. */
export function listTables(db: Database) {
  return queryRows<{ name: string; columns: string }>(
    db,
    sql`
      with recursive chain(table_id, depth) as (
        select oid, 0 from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
        union
        select conrelid, depth + 1 from chain
        join pg_constraint on contype = 'f' and confrelid = table_id and conrelid <> confrelid
      )
      select relname::text as name, (
        select string_agg(quote_ident(attname), ', ') from pg_attribute
        where attrelid = table_id and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns
      from chain join pg_class on oid = table_id
      group by table_id, relname
      order by max(depth), relname`,
  );
}
