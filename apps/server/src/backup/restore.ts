import { createReadStream, existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { connect } from '../db/connect';
import { type Database, MIGRATIONS_FOLDER } from '../db/database';
import { serverState } from '../db/tables';
import { createLog, rootCause } from '../log';
import { mediaFolderOf, type Settings } from '../settings';
import { DATABASE_FILE, type Header, listTables, MEDIA_FOLDER } from './format';

async function* linesOf(file: string): AsyncGenerator<string, undefined> {
  try {
    yield* createInterface(createReadStream(file).pipe(createGunzip()));
  } catch {
    throw new Error(`${file} is cut short or damaged. Nothing was restored.`);
  }
}

/** Opens the target with the schema that the backup was made on. The next start migrates it from there. */
async function connectAtVersion(settings: Settings, { schemaVersion }: Header) {
  const folder = await mkdtemp(join(tmpdir(), 'migrations-'));
  try {
    await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
    const journalFile = join(folder, 'meta/_journal.json');
    const { entries } = JSON.parse(await readFile(journalFile, 'utf8')) as { entries: unknown[] };
    if (schemaVersion > entries.length)
      throw new Error('This backup is from a later release. Upgrade first.');
    await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, schemaVersion) }));
    return await connect(settings, createLog(settings), folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function insertRows(db: Database, lines: AsyncIterable<string>): Promise<void> {
  const tables = new Map((await listTables(db)).map(({ name, columns }) => [name, sql.raw(columns)]));
  for await (const line of lines) {
    const name = line.slice(0, line.indexOf('\t'));
    const columns = tables.get(name);
    if (!columns) throw new Error(`The backup has a table that this release lacks: ${name.slice(0, 60)}.`);
    const table = sql.identifier(name);
    const rows = sql`jsonb_populate_recordset(null::${table}, ${line.slice(name.length + 1)}::text::jsonb)`;
    await db
      .execute(sql`insert into ${table} (${columns}) select ${columns} from ${rows}`)
      .catch((error: unknown) => {
        throw new Error(`The table ${name} could not be restored: ${rootCause(error).message}`);
      });
  }
}

/** Fills a database that no server has used yet. It is all or nothing, and overwrites nothing. */
export async function restore(settings: Settings, folder: string): Promise<void> {
  const file = join(folder, DATABASE_FILE);
  if (!existsSync(file)) throw new Error(`${folder} is not a backup: it has no ${DATABASE_FILE}.`);
  const lines = linesOf(file);
  const header = JSON.parse((await lines.next()).value ?? '') as Header;
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const connection = await connectAtVersion(settings, header);
  try {
    await connection.db.transaction(async (db) => {
      if ((await db.$count(serverState)) > 0) {
        throw new Error('That database is in use. Restore into a new data folder or an empty database.');
      }
      await insertRows(db, lines);
      const media = join(folder, MEDIA_FOLDER);
      if (existsSync(media)) await cp(media, mediaFolderOf(settings), { recursive: true });
    });
    await connection.db.execute(sql`analyze`);
  } finally {
    await connection.close();
  }
}
