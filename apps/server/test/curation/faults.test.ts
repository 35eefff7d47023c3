import { existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Ffmpeg } from '../../src/curation/ffmpeg';
import { runTool } from '../../src/curation/tool';
import { readSettings } from '../../src/settings';
import { createClient } from '../support/client';
import { createStorage } from '../support/dataFolder';
import { spawnServer } from '../support/program';
import { startTestServer } from '../support/server';
import { editorSteps, until } from './editor';
import { silence, startStandInPlatform } from './standInPlatform';

let platform;
beforeAll(async () => void (platform = await startStandInPlatform()));
afterAll(() => platform.stop());

test('kill -9 during an ingest publishes nothing, and the next start finishes it', async () => {
  const storage = await createStorage();
  const EDITOR_TOKEN = 'a-token-for-this-test-only';
  const env = { ...storage.env, ...platform.env, EDITOR_TOKEN, STARTER_LIBRARY: 'false' };
  const url = await platform.upload('interrupted');
  const sound = platform.answers.get('/sound/interrupted');
  const held = [];
  platform.serve('/sound/interrupted', (response) => held.push(response));

  let server = await spawnServer(env);
  onTestFinished(() => server.stop().then(storage.remove));
  const { body: added } = await createClient(server.url, EDITOR_TOKEN).post('/editor/videos', {
    url,
    categoryId: 'tech',
  });
  await until(() => held.length);
  await server.stop('SIGKILL');
  expect(existsSync(join(env.DATA_DIR, 'media/videos'))).toBe(false);

  server = await spawnServer(env);
  const learner = await server.signIn();
  expect((await learner.get('/videos')).body.items).toEqual([]);
  platform.serve('/sound/interrupted', sound);
  for (const response of held) response.end(sound);
  expect((await editorSteps(createClient(server.url, EDITOR_TOKEN)).settled(added.id)).status).toBe(
    'published',
  );
  expect((await learner.get('/videos')).body.items).toHaveLength(1);
  await until(() => readdirSync(join(env.DATA_DIR, 'media/work')).length === 0);
}, 180_000);

test('a hung yt-dlp is killed, and its time-out removes nothing', async () => {
  const server = await startTestServer(platform.env);
  onTestFinished(() => server.stop());
  const steps = editorSteps(server.editor);
  const { id } = await steps.add({ url: await platform.upload('slow'), categoryId: 'tech' });

  platform.serve('/watch/slow', silence);
  server.context.settings.TOOL_TIMEOUT_SECONDS = 2;
  expect((await steps.checkRemoved())[0]).toContain('kept, though unconfirmed: yt-dlp was stopped after 2 s');
  expect((await steps.settled(id)).status).toBe('published');
}, 120_000);

test.runIf(process.platform === 'linux')('what a hung program started is killed with it', async () => {
  let pid = '';
  const hung = runTool('sh', ['-c', 'sleep 600 & echo $!; wait'], {
    silenceSeconds: 1,
    onLine: (line) => (pid = line),
  });
  await expect(hung).rejects.toThrow('sh was stopped after 1 s without progress');
  const state = existsSync(`/proc/${pid}`) ? readFileSync(`/proc/${pid}/stat`, 'utf8').split(' ')[2] : 'gone';
  expect(['gone', 'Z']).toContain(state);
});

test.runIf(existsSync('/dev/full'))('a full disk is named as the cause', async () => {
  const target = join(platform.folder, 'full.mp4');
  symlinkSync('/dev/full', target);
  const ffmpeg = new Ffmpeg(readSettings({}));
  const source = await ffmpeg.probe(join(platform.folder, 'pattern.mp4'));
  await expect(ffmpeg.encodeForPhones(source, '', target, 1e9, () => {})).rejects.toThrow(
    "The server's disk is full",
  );
});

test('start-up says that the scan is off and which tools are missing', async () => {
  const storage = await createStorage();
  const server = await spawnServer({
    ...storage.env,
    STARTER_LIBRARY: 'false',
    YT_DLP_PATH: 'no-yt-dlp',
    FFMPEG_PATH: 'no-ffmpeg',
  });
  onTestFinished(() => server.stop().then(storage.remove));
  const printed = await until(
    () => server.printed.join('\n'),
    (text) => text.includes('ffmpeg is missing'),
  );
  expect(printed).toMatch(/The daily scan is off.*sources enable --all\nyt-dlp is missing/);
});
