import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStorage } from '../support/dataFolder';
import { runProgram, spawnServer } from '../support/program';
import { createWriter } from './writer';

const PATIENTLY = { timeout: 90_000, interval: 5 };

async function storage(options?) {
  const { env, remove } = await createStorage(options);
  onTestFinished(remove);
  return { ...env, STARTER_LIBRARY: 'false' };
}

async function serve(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop());
  return server;
}

async function killStartWhen(env, hasGotThere: () => Promise<boolean> | boolean) {
  const starting = runProgram(['serve'], { ...env, PORT: '0' });
  await vi.waitUntil(hasGotThere, PATIENTLY);
  starting.kill('SIGKILL');
  expect((await starting).stdout).not.toContain('ready at');
}

test('kill -9 during sync loses no acknowledged word, and the next start takes over', async () => {
  const env = await storage();
  const first = await serve(env);
  const writer = createWriter(await first.signIn());
  const writing = (async () => {
    for (let batch = 0; batch < 2000; batch += 1) await writer.save(first.url, 20);
  })().catch(() => 'cut off');
  await vi.waitUntil(() => writer.acknowledged.length >= 400, PATIENTLY);
  await first.stop('SIGKILL');
  expect(await writing).toBe('cut off');
  expect(await writer.lostOn((await serve(env)).url)).toEqual([]);
}, 180_000);

test('kill -9 during the first start, in set-up and then in the starter library, leaves a folder that starts whole', async () => {
  const env = { ...(await storage({ embedded: true })), STARTER_LIBRARY: 'true' };
  await rm(join(env.DATA_DIR, 'database'), { recursive: true });
  await killStartWhen(env, () => existsSync(join(env.DATA_DIR, 'database.new')));
  const mediaFiles = () => readdir(join(env.DATA_DIR, 'media'), { recursive: true }).catch(() => []);
  await killStartWhen(env, async () => (await mediaFiles()).length > 10);

  const learner = await (await serve(env)).signIn();
  expect((await learner.get('/videos')).body.items).toHaveLength(18);
  expect((await learner.get('/patterns')).body.items).toHaveLength(227);
}, 240_000);

test('a second process on one data folder is refused in one line, and the first goes on', async () => {
  const env = await storage({ embedded: true });
  const first = await serve(env);
  const { exitCode, stderr } = await runProgram(['serve'], { ...env, PORT: '0' });
  expect([exitCode, stderr]).toEqual([1, `Another process is using the data folder ${env.DATA_DIR}.`]);
  expect((await createWriter(await first.signIn()).save(first.url)).status).toBe(200);
}, 120_000);

test.each([
  [{ PORT: 'eighty' }, 'Setting PORT:'],
  [{ DATABASE_URL: 'mysql://localhost/app' }, 'Setting DATABASE_URL: must start with postgres://'],
  [{ HOST: '0.0.0.0' }, 'Setting HOST: local mode listens on loopback only.'],
  [{ TEST_PURCHASES: 'maybe' }, 'Setting TEST_PURCHASES: must be true or false'],
])('the settings %o stop the start with one line', async (env, line) => {
  const { exitCode, stderr } = await runProgram(['serve'], env);
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(line)]);
});
