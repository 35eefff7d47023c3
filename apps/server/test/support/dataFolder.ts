import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { packagePath } from '../../src/paths';

const template = packagePath('node_modules/.cache/empty-database');

async function ensureTemplate() {
  if (existsSync(template)) return;
  const aside = `${template}-${randomUUID()}`;
  await mkdir(dirname(aside), { recursive: true });
  await (await PGlite.create(aside)).close();
  await rename(aside, template).catch(() => rm(aside, { recursive: true }));
}

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** Settings for a new, empty server: on PostgreSQL when TEST_DATABASE_URL is set, else embedded. */
export async function createStorage({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'english-podcast-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    await ensureTemplate();
    await cp(template, join(DATA_DIR, 'database'), { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(String(process.env.TEST_DATABASE_URL));
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`)]),
  };
}
