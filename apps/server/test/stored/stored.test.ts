import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/backup/restore';
import { readSettings } from '../../src/settings';
import { createClient } from '../support/client';
import { createStorage } from '../support/dataFolder';
import { startTestServer } from '../support/server';

/** The sync cursor that the learner's phone held when the fixture was made. */
const CURSOR = '2.2.vcQrGDxx9RZM';

let storage, server, learner;
beforeAll(async () => {
  storage = await createStorage();
  await restore(readSettings(storage.env), fileURLToPath(new URL('schema-1', import.meta.url)));
  server = await startTestServer(storage.env);
  learner = createClient(server.url, 'fixture-token');
});
afterAll(() => server.stop().then(storage.remove));

test('schema 1: the learner is still signed in, with Pro and their activity', async () => {
  expect((await learner.get('/billing/entitlement')).body.isPro).toBe(true);
  const { records } = (await learner.post('/activity/sync', { changes: [], digest: '' })).body;
  expect(Object.fromEntries(records.map(({ key, value }) => [key, value]))).toMatchObject({
    'active:2027-01-06': true,
    'setting:level': 'cet6',
    'progress:octopus-arms': { positionMs: 61_000 },
  });
});

test("schema 1: the book is whole, and its phone's cursor still holds", async () => {
  const { changes } = (await learner.post('/vocab/sync', { changes: [] })).body;
  expect(Object.fromEntries(changes.map((change) => [change.word, change]))).toMatchObject({
    thrive: {
      gloss: 'v. 茁壮成长',
      note: '他说 "ok",\n然后走了',
      stage: 2,
      examples: [{ en: 'Some plants thrive in the shade.', startMs: 12_300 }],
      reviews: [{ stage: 0 }, { stage: 1 }],
    },
    vivid: { deleted: true },
  });
  expect((await learner.post('/vocab/sync', { changes: [], cursor: CURSOR })).body.historyLost).toBe(false);
});

test('schema 1: the video is found, labelled and subtitled', async () => {
  const { items } = (await learner.get('/videos?q=hearts')).body;
  expect(items).toMatchObject([
    { id: 'octopus-arms', hit: { textEn: expect.stringContaining('three hearts') } },
  ]);
  expect(items[0].forMe.knownPercent).toBeGreaterThan(90);
  const [line] = (await learner.get('/videos/octopus-arms/subtitles')).body.lines;
  expect(line).toMatchObject({
    textEn: 'What is the strangest animal in the sea?',
    textZh: '海里最奇怪的动物是什么？',
  });
  expect(line.words).toHaveLength(8);
});

test('schema 1: the podcast, lesson, pattern and source are there', async () => {
  expect((await learner.get('/podcasts/today')).body.passes).toHaveLength(5);
  expect((await learner.get('/lessons')).body.items).toMatchObject([{ id: 'ca-bank' }]);
  expect((await learner.get('/patterns')).body.items).toMatchObject([{ number: 1 }]);
  expect((await server.editor.get('/editor/sources')).body.items).toMatchObject([
    { id: 'ted', enabled: false },
  ]);
});

test('schema 2: a deleted account is still known to be deleted', async () => {
  const userIds = ['ac80e47d-2e37-47c7-8889-f1456609dc2b'];
  const { env, remove } = await createStorage();
  await restore(readSettings(env), fileURLToPath(new URL('schema-2', import.meta.url)));
  const restored = await startTestServer(env);
  onTestFinished(() => restored.stop().then(remove));
  expect((await restored.anonymous.post('/auth/deletions', { userIds })).body).toEqual({ deleted: userIds });
});
