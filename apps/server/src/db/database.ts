import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { packagePath } from '../paths';

/** The database, or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  db: Database;
  /** True when this process is the database's only user. */
  isEmbedded: boolean;
  /** The plain driver call that the job queue runs on. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs set-up work while every other server on this database waits. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const MIGRATIONS_FOLDER = packagePath('apps/server/migrations');

/** The rows of a query written in SQL, whichever driver runs it. */
export async function queryRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  const result = (await db.execute(query)) as { rows: Row[] };
  return result.rows;
}
