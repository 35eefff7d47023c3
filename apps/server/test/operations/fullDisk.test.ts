import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomBytes } from 'node:crypto';
import { execa } from 'execa';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStorage } from '../support/dataFolder';
import { spawnServer } from '../support/program';
import { createWriter } from './writer';

const DISK_BYTES = 100_000_000;

// Only root can mount a small disk.
test('on a full disk a write is refused clearly, and the server carries on once there is room', async ({
  skip,
}) => {
  const disk = await mkdtemp(join(tmpdir(), 'small-disk-'));
  onTestFinished(() => rm(disk, { recursive: true }));
  const mounted = await execa('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk], {
    reject: false,
  });
  if (mounted.failed) skip();
  onTestFinished(() => execa('umount', ['--lazy', disk]));
  const empty = await createStorage({ embedded: true });
  await cp(empty.env.DATA_DIR, disk, { recursive: true }).finally(empty.remove);
  const server = await spawnServer({ DATA_DIR: disk, STARTER_LIBRARY: 'false' });
  onTestFinished(() => server.stop('SIGKILL'));
  const writer = createWriter(await server.signIn());
  const save = () => writer.save(server.url, 100, { note: randomBytes(500).toString('hex') });
  expect((await save()).status).toBe(200);

  const filler = join(disk, 'filler');
  await expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC');
  const refusals = [];
  for (let tries = 0; tries < 300 && refusals.length < 20; tries += 1) {
    const { status, body } = await save();
    if (status !== 200) refusals.push(body.error.code);
  }
  expect(new Set(refusals)).toEqual(new Set(['disk_full']));

  await rm(filler);
  await vi.waitFor(async () => expect((await save()).status).toBe(200), { timeout: 30_000, interval: 500 });
  expect(await writer.lostOn(server.url)).toEqual([]);
}, 180_000);
