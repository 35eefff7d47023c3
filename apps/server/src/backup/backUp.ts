import { createWriteStream, existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { connect } from '../db/connect';
import { type Database, queryRows } from '../db/database';
import { createLog } from '../log';
import { mediaFolderOf, type Settings } from '../settings';
import { DATABASE_FILE, type Header, listTables, MEDIA_FOLDER } from './format';

const NEXT_ROWS = sql`fetch 200 from backup_rows`;

async function* dump(snapshot: Database): AsyncGenerator<string> {
  const [header] = await queryRows<Header>(
    snapshot,
    sql`select count(*)::int as "schemaVersion" from drizzle.__drizzle_migrations`,
  );
  yield `${JSON.stringify(header)}\n`;
  for (const { name } of await listTables(snapshot)) {
    await snapshot.execute(
      sql`declare backup_rows cursor for select to_jsonb(stored)::text as json from ${sql.identifier(name)} stored`,
    );
    for (;;) {
      const rows = await queryRows<{ json: string }>(snapshot, NEXT_ROWS);
      if (rows.length === 0) break;
      yield `${name}\t[${rows.map(({ json }) => json).join(',')}]\n`;
    }
    await snapshot.execute(sql`close backup_rows`);
  }
}

/** Writes one moment of the database, and the media, into a new folder that exists only once it is whole. */
export async function backUp(settings: Settings, folder: string): Promise<void> {
  if (existsSync(folder)) throw new Error(`${folder} already exists. Name a new folder.`);
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'database'))) {
    throw new Error(`There is no database in ${settings.DATA_DIR}. Pass --data-dir, or set DATABASE_URL.`);
  }
  const aside = `${resolve(folder)}.partial`;
  const connection = await connect(settings, createLog(settings));
  try {
    await rm(aside, { recursive: true, force: true });
    await mkdir(aside, { recursive: true, mode: 0o700 });
    await connection.db.transaction(
      (snapshot) => pipeline(dump(snapshot), createGzip(), createWriteStream(join(aside, DATABASE_FILE))),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    // A file is stored before the row that names it, so copying the media last misses none.
    const media = mediaFolderOf(settings);
    if (existsSync(media)) await cp(media, join(aside, MEDIA_FOLDER), { recursive: true });
    await rename(aside, folder);
  } finally {
    await rm(aside, { recursive: true, force: true });
    await connection.close();
  }
}
