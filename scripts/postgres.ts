import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { installDebianPackages, isOnPath } from './systemPrograms';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
async function findPgCtl(): Promise<string> {
  if (await isOnPath('pg_ctl')) return 'pg_ctl';
  const programs = await readdir(DEBIAN_FOLDER, { recursive: true }).catch(() => []);
  const found = programs.find((path) => path.endsWith('bin/pg_ctl'));
  if (found) return join(DEBIAN_FOLDER, found);
  await installDebianPackages(['postgresql']);
  return findPgCtl();
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await new Promise<void>((listening) => probe.listen(0, '127.0.0.1', listening));
  const { port } = probe.address() as AddressInfo;
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** Runs `work` against TEST_DATABASE_URL, or else a PostgreSQL of its own on loopback. */
export async function withPostgres(work: (url: string) => Promise<unknown>): Promise<void> {
  if (process.env.TEST_DATABASE_URL) return void (await work(process.env.TEST_DATABASE_URL));
  const program = await findPgCtl();
  const folder = await mkdtemp(join(tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await execa('chown', ['postgres', folder]);
  const pgCtl = (...args: string[]) => {
    const all = ['--pgdata', join(folder, 'data'), ...args];
    return isRoot
      ? execa('runuser', ['-u', 'postgres', '--', program, ...all], { cwd: folder })
      : execa(program, all);
  };
  const port = await freePort();
  await pgCtl('initdb', '-o', '--auth=trust --username=postgres --encoding=UTF8 --locale=C');
  await pgCtl('start', '--log', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`);
  try {
    await work(`postgres://postgres@127.0.0.1:${port}/postgres`);
  } finally {
    await pgCtl('stop', '--mode=immediate');
    await rm(folder, { recursive: true });
  }
}
