import { randomBytes } from 'node:crypto';
import { keyOf, type VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../db/database';
import type { Corrections } from './clampStamps';

const PAGE_ENTRIES = 2500;
const PAGE_BYTES = 4 * 1024 * 1024;

/** A phone that has missed more writes than this uploads its book again, which loses nothing. */
const CHECKPOINT_VERSIONS_KEPT = 200_000;

export interface StoredRow {
  id: string;
  record: string;
  corrections: string | null;
}

export interface NewRow {
  entry: VocabEntry;
  record: string;
  corrections: Corrections;
}

/** Holds the book against other writers until the transaction ends. */
export async function lockBook(
  db: Database,
  userId: string,
): Promise<{ version: number; entryCount: number }> {
  const [book] = await queryRows<{ version: number; entryCount: number }>(
    db,
    sql`insert into vocab_books (user_id, version, entry_count) values (${userId}, 0, 0)
        on conflict (user_id) do update set version = vocab_books.version
        returning version::float8 as version, entry_count as "entryCount"`,
  );
  return book ?? { version: 0, entryCount: 0 };
}

export function findRows(db: Database, userId: string, ids: string[]): Promise<StoredRow[]> {
  // The subquery's limit keeps this to one index look-up an id, even before the table has statistics.
  return queryRows<StoredRow>(
    db,
    sql`select stored.* from string_to_table(${ids.join()}, ',') as wanted(id), lateral (
          select id, record, corrections from vocab_entries
          where user_id = ${userId} and id = wanted.id::uuid limit 1
        ) as stored`,
  );
}

/** A column of values as one parameter. No value holds a line break, so none needs escaping. */
function column(rows: NewRow[], value: (row: NewRow) => string | number | boolean) {
  return sql`string_to_array(${rows.map(value).join('\n')}, chr(10))`;
}

/** Writes the rows under the versions after `book.version`. */
export async function writeRows(
  db: Database,
  userId: string,
  book: { version: number; entryCount: number },
  rows: NewRow[],
): Promise<void> {
  const head = { version: book.version + rows.length, token: randomBytes(9).toString('base64url') };
  await db.execute(sql`
    with book as (
      update vocab_books set version = ${head.version}, entry_count = ${book.entryCount} where user_id = ${userId}
    ), checkpoint as (
      insert into vocab_checkpoints (user_id, version, token) values (${userId}, ${head.version}, ${head.token})
    ), pruned as (
      delete from vocab_checkpoints
      where user_id = ${userId} and version < ${head.version - CHECKPOINT_VERSIONS_KEPT}
    )
    insert into vocab_entries (user_id, id, version, word, stage, due_at, deleted, known, record, corrections)
    select ${userId}, id::uuid, ${book.version}::bigint + place, word, stage::smallint,
           to_timestamp(due::float8 / 1000), deleted::boolean, known::boolean, record, nullif(corrections, '[]')
    from unnest(
      ${column(rows, ({ entry }) => entry.id)},
      ${column(rows, ({ entry }) => keyOf(entry).replaceAll('\0', ' '))},
      ${column(rows, ({ entry }) => entry.stage)},
      ${column(rows, ({ entry }) => entry.dueAt)},
      ${column(rows, ({ entry }) => entry.deleted)},
      ${column(rows, ({ entry }) => entry.known)},
      ${column(rows, ({ record }) => record)},
      ${column(rows, ({ corrections }) => JSON.stringify(corrections))}
    ) with ordinality as sent(id, word, stage, due, deleted, known, record, corrections, place)
    on conflict (user_id, id) do update set
      version = excluded.version, word = excluded.word, stage = excluded.stage, due_at = excluded.due_at,
      deleted = excluded.deleted, known = excluded.known, record = excluded.record,
      corrections = excluded.corrections`);
}

/** The next records after a version, as JSON, and the version that they reach. */
export async function readPage(
  db: Database,
  userId: string,
  after: number,
  until: number,
): Promise<{ records: string[]; position: number }> {
  if (after >= until) return { records: [], position: until };
  const [page] = await queryRows<{ records: string | null; last: number | null }>(
    db,
    sql`select string_agg(record, chr(10)) as records, max(version)::float8 as last from (
          select record, version, sum(octet_length(record)) over (order by version rows unbounded preceding) as bytes
          from vocab_entries
          where user_id = ${userId} and version > ${after} and version <= ${until}
          order by version limit ${PAGE_ENTRIES}
        ) as page where bytes <= ${PAGE_BYTES}`,
  );
  return { records: page?.records?.split('\n') ?? [], position: page?.last ?? until };
}
