import { sql } from 'drizzle-orm';
import { type Database, queryRows } from '../db/database';

/** The last write to a book. */
interface Head {
  version: number;
  token: string;
}

const EMPTY_HEAD: Head = { version: 0, token: '' };
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/;

/** A cursor says how far a phone has read, and names the last write that it was told of, its own included. */
export function writeCursor(position: number, head: Head): string {
  return [position, head.version, head.token].join('.');
}

/** Where to read on from: the start, if the database does not hold the write that the cursor names. */
export async function readCursor(
  db: Database,
  userId: string,
  cursor: string | null | undefined,
): Promise<{ position: number; historyLost: boolean; head: Head }> {
  const [, position, version = '0', token] = CURSOR.exec(cursor ?? '') ?? [];
  const checkpoints = await queryRows<Head>(
    db,
    sql`select version::float8 as version, token from vocab_checkpoints
        where user_id = ${userId}
          and version in (${version}::bigint, (select version from vocab_books where user_id = ${userId}))
        order by version desc`,
  );
  const named = [...checkpoints, EMPTY_HEAD].find((checkpoint) => checkpoint.version === Number(version));
  const isKnown = token !== undefined && named?.token === token && Number(position) <= named.version;
  return {
    position: isKnown ? Number(position) : 0,
    historyLost: Boolean(cursor) && !isKnown,
    head: checkpoints[0] ?? EMPTY_HEAD,
  };
}
