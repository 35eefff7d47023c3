import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection } from './database';

const SET_UP_LOCK = 4600;

export async function connectPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  const db = drizzle(pool);

  async function exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
    });
    try {
      await client.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
      return await work();
    } finally {
      // Ending the connection frees the lock.
      client.release(true);
    }
  }

  await exclusively(() => migrate(db, { migrationsFolder }));
  return {
    db,
    isEmbedded: false,
    exclusively,
    async executeSql(text, values) {
      const results = [await pool.query(text, values)].flat();
      return { rows: results.flatMap(({ rows }) => rows) };
    },
    close: () => pool.end(),
  };
}
