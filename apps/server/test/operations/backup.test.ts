import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { createStorage } from '../support/dataFolder';
import { runProgram } from '../support/program';
import { startTestServer } from '../support/server';
import { bareRecord } from '../vocabulary/support';

const NOTE = '他说 "ok",\t然后\n走了 \\ 🙂';
const storages = [];
let original, backup, token, before;

async function newStorage(options?) {
  storages.push(await createStorage(options));
  return storages.at(-1).env;
}

async function readEverything(url: string) {
  const learner = createClient(url, token);
  const videos = (await learner.get('/videos')).body.items;
  const media = await learner.get((await learner.get(`/videos/${videos[0].id}/playback`)).body.url);
  return {
    videos,
    mediaBytes: media.body.length,
    found: (await learner.get('/videos?q=octopus')).body,
    subtitles: (await learner.get(`/videos/${videos[0].id}/subtitles`)).body,
    patterns: (await learner.get('/patterns')).body.items.map(({ phrase }) => phrase),
    entitlement: (await learner.get('/billing/entitlement')).body,
    activity: (await learner.post('/activity/sync', { changes: [], digest: '' })).body,
    words: (await learner.post('/vocab/sync', { changes: [] })).body.changes,
  };
}

async function expectRestored(env, from: string) {
  expect(await runProgram(['restore', from], env)).toMatchObject({ exitCode: 0, stderr: '' });
  const server = await startTestServer({ ...env, STARTER_LIBRARY: 'true' });
  const after = await readEverything(server.url).finally(server.stop);
  expect(after).toEqual(before);
}

beforeAll(async () => {
  original = await newStorage({ embedded: true });
  const server = await startTestServer({ ...original, STARTER_LIBRARY: 'true' });
  const learner = await server.signIn({ pro: true });
  token = learner.token;
  await learner.post('/vocab/sync', { changes: [bareRecord('thrive', { note: NOTE, stage: 3 })] });
  await learner.post('/activity/sync', {
    changes: [{ key: 'setting:level', value: 'cet6', stamp: 1 }],
    digest: '',
  });
  before = await readEverything(server.url);
  await server.stop();
  backup = join(original.DATA_DIR, 'backup');
  expect(await runProgram(['backup', backup], original)).toMatchObject({ exitCode: 0, stderr: '' });
});
afterAll(() => Promise.all(storages.map(({ remove }) => remove())));

test("an embedded server's backup restores whole on the database under test, and so does that one's", async () => {
  expect(before.words[0].note).toBe(NOTE);
  const moved = await newStorage();
  await expectRestored(moved, backup);
  const second = join(moved.DATA_DIR, 'backup');
  await runProgram(['backup', second], moved);
  await expectRestored(await newStorage(), second);
}, 180_000);

test('a restore never overwrites a database, and a backup never overwrites a folder', async () => {
  expect((await runProgram(['restore', backup], original)).stderr).toContain('is in use');
  expect((await runProgram(['backup', backup], original)).stderr).toContain('already exists');
});

test('a backup that was cut short restores nothing', async () => {
  const env = await newStorage();
  const whole = await readFile(join(backup, 'database.txt.gz'));
  await writeFile(join(env.DATA_DIR, 'database.txt.gz'), whole.subarray(0, whole.length - 1000));
  expect((await runProgram(['restore', env.DATA_DIR], env)).stderr).toContain('cut short or damaged');
  expect((await runProgram(['restore', backup], env)).exitCode).toBe(0);
});
