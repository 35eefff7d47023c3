import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadStarterTalks } from '../../src/catalog/starter';
import { startTestServer } from '../support/server';
import { allIds, allItems } from './support';

let server, pro;

beforeAll(async () => {
  server = await startTestServer();
  await loadStarterTalks(server.context);
  pro = await server.signIn({ pro: true });
}, 60_000);
afterAll(() => server.stop());

test('each category has three starter talks, and the list opens with one of each', async () => {
  const talks = await allItems(pro, '/videos');
  expect(talks.map(({ categoryId }) => categoryId)).toEqual([
    ...CATEGORY_IDS,
    ...CATEGORY_IDS,
    ...CATEGORY_IDS,
  ]);
  expect(talks.every(({ isStarter }) => isStarter)).toBe(true);
});

test('every talk has its picture, seekable video, and Chinese and word times on each line', async () => {
  for (const { id, thumbnailUrl, durationSec } of await allItems(pro, '/videos')) {
    expect((await server.anonymous.get(thumbnailUrl)).headers.get('content-type')).toBe('image/jpeg');
    const { url } = (await pro.get(`/videos/${id}/playback`)).body;
    expect((await server.anonymous.get(url, { range: 'bytes=0-99' })).status).toBe(206);
    const { lines } = (await pro.get(`/videos/${id}/subtitles`)).body;
    expect(lines.filter(({ textZh, words, tokens }) => !textZh || words.length !== tokens.length)).toEqual(
      [],
    );
    expect(lines.at(-1).endMs).toBeLessThan(durationSec * 1000);
  }
});

test('loading the talks again after an interruption doubles nothing', async () => {
  const before = await allIds(pro, '/videos');
  await loadStarterTalks(server.context);
  expect(await allIds(pro, '/videos')).toEqual(before);
}, 60_000);
