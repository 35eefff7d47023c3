import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../support/dataFolder';
import { startTestServer } from '../support/server';
import { createWriter } from './writer';

const DISK_BYTES = 140_000_000;
const GROW_THE_LOG = sql`select pg_logical_emit_message(true, 'filler', repeat('x', 17000000))`;

test('on a full disk a write is refused clearly, and the server carries on once there is room', async ({
  skip,
}) => {
  const disk = await mkdtemp(join(tmpdir(), 'small-disk-'));
  onTestFinished(() => rm(disk, { recursive: true }));
  const mounted = await execa('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk], {
    reject: false,
  });
  skip(mounted.failed, 'only root can mount a small disk');
  onTestFinished(() => execa('umount', ['--lazy', disk]));
  const empty = await createStorage({ embedded: true });
  await cp(empty.env.DATA_DIR, disk, { recursive: true }).finally(empty.remove);
  const server = await startTestServer({ DATA_DIR: disk, LOG_LEVEL: 'silent' });
  onTestFinished(server.stop);
  const writer = createWriter(await server.signIn());
  const save = () => writer.save(server.url, 100, { note: randomBytes(500).toString('hex') });
  expect((await save()).status).toBe(200);

  const filler = join(disk, 'filler');
  await expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC');
  expect(await save()).toMatchObject({ status: 507, body: { error: { code: 'disk_full' } } });

  // When it is the write-ahead log that cannot grow, the database itself crashes.
  await expect(server.context.db.execute(GROW_THE_LOG)).rejects.toMatchObject({
    cause: { severity: 'PANIC' },
  });
  expect((await save()).body.error.code).toBe('disk_full');

  await rm(filler);
  expect((await save()).status).toBe(200);
  expect(await writer.lostOn(server.url)).toEqual([]);
}, 180_000);
