import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editVideo, lastPicks } from '../../src/catalog/editing';
import { readPage } from '../../src/catalog/paging';
import { readCursor } from '../../src/catalog/cursor';
import { startTestServer } from '../support/server';
import { allIds, HOUR_MS, hoursAgo, publish } from './support';

let server, learner;
const TECH_IDS = Array.from({ length: 45 }, (_, index) => `tech-${99 - index}`);

beforeAll(async () => {
  server = await startTestServer();
  learner = await server.signIn();
  const start = Date.now();
  for (const [index, id] of TECH_IDS.entries()) {
    // Three at a time share a moment, as the picks of one scan do.
    const curatedAt = new Date(start - (1 + Math.floor(index / 3)) * HOUR_MS);
    await publish(server, id, undefined, { categoryId: 'tech', curatedAt });
  }
  await publish(server, 'brief', undefined, {
    durationSec: 299,
    curatedAt: hoursAgo(1),
    levelOverride: 'B1',
  });
  await publish(server, 'middling', undefined, {
    durationSec: 300,
    curatedAt: hoursAgo(2),
    levelOverride: 'C1',
  });
  await publish(server, 'lengthy', undefined, {
    durationSec: 900,
    curatedAt: hoursAgo(3),
    levelOverride: 'C2',
  });
});
afterAll(() => server.stop());

test('the six categories come in order, named in both languages', async () => {
  const { body } = await learner.get('/categories');
  expect(body.items.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(body.items[3]).toEqual({ id: 'science', nameEn: 'Popular science', nameZh: '科普知识', order: 4 });
});

test('pages run from the newest pick and give each video once, also among picks of one moment', async () => {
  expect((await learner.get('/videos?categoryId=tech&q=&level=&cursor=')).body.items).toHaveLength(20);
  expect(await allIds(learner, '/videos?categoryId=tech')).toEqual(TECH_IDS);
  expect((await learner.get('/videos?categoryId=tech&limit=45')).body.nextCursor).toBeNull();
});

test('a video picked while a learner is paging shifts none of their later pages', async () => {
  const first = (await learner.get('/videos?categoryId=tech')).body;
  await publish(server, 'newcomer', undefined, { categoryId: 'tech', curatedAt: hoursAgo(0) });
  const second = (await learner.get(`/videos?categoryId=tech&cursor=${first.nextCursor}`)).body;
  expect(second.items.map(({ id }) => id)).toEqual(TECH_IDS.slice(20, 40));
});

test.each([
  ['length=short', ['brief']],
  ['length=medium', ['middling']],
  ['length=long', ['lengthy']],
  ['level=C1', ['middling']],
  ['level=C2,B1', ['brief', 'lengthy']],
  ['level=B1&length=long', []],
  ['ids=lengthy,missing,brief', ['brief', 'lengthy']],
])('the filter %s keeps %j', async (filter, ids) => {
  expect(await allIds(learner, `/videos?categoryId=science&${filter}`)).toEqual(ids);
});

test('unwatched leaves out what this learner has finished, and nothing else', async () => {
  await learner.put('/progress', { contentId: 'brief', contentType: 'video', positionMs: 0, finished: true });
  await learner.put('/progress', { contentId: 'middling', contentType: 'video', positionMs: 9000 });
  const path = '/videos?categoryId=science&unwatched=true';
  expect(await allIds(learner, path)).toEqual(['middling', 'lengthy']);
  expect(await allIds(await server.signIn(), path)).toHaveLength(3);
});

test("an editor's change shows at once, and clearing an override restores the assessed level", async () => {
  const { assessedLevel } = await publish(server, 'edited', undefined, { categoryId: 'ideas' });
  const shown = async () => (await learner.get('/videos?categoryId=ideas')).body.items[0];
  expect(await shown()).toMatchObject({ level: assessedLevel, titleZh: '' });
  await editVideo(server.context.db, 'edited', { levelOverride: 'C2', titleZh: '新标题' });
  expect(await shown()).toMatchObject({ level: 'C2', titleZh: '新标题' });
  await editVideo(server.context.db, 'edited', { levelOverride: null });
  expect((await shown()).level).toBe(assessedLevel);
});

test.each(['withdrawn', 'removed'] as const)(
  'a %s video leaves every list and answers 410',
  async (status) => {
    await publish(server, status, ['A lonely walrus.']);
    await editVideo(server.context.db, status, { status });
    for (const list of [`/videos?ids=${status}`, '/videos?q=walrus', '/words/walrus/videos']) {
      expect(await allIds(learner, list)).toEqual([]);
    }
    for (const part of ['', '/playback', '/subtitles', '/key-words']) {
      const answer = await learner.get(`/videos/${status}${part}`);
      expect([answer.status, answer.body.error.message]).toEqual([410, 'Video no longer available']);
    }
  },
);

test('a scheduled video does not exist until its time', async () => {
  const { db, now } = server.context;
  await publish(server, 'tomorrow', undefined, { categoryId: 'business', curatedAt: hoursAgo(-24) });
  expect(await allIds(learner, '/videos?categoryId=business')).toEqual([]);
  expect((await learner.get('/videos/tomorrow/playback')).status).toBe(404);
  expect((await lastPicks(db, now())).has('business')).toBe(false);
  server.advanceClock(25 * HOUR_MS);
  expect(await allIds(learner, '/videos?categoryId=business')).toEqual(['tomorrow']);
  expect((await lastPicks(db, now())).has('business')).toBe(true);
});

test.each([
  'categoryId=sport',
  'level=B3',
  'cursor=nonsense',
  'limit=51',
  'dueBefore=soon',
  `q=${'a'.repeat(201)}`,
])('a bad parameter gets a 400 that names it (%#)', async (parameter) => {
  const { status, body } = await learner.get(`/videos?${parameter}`);
  expect(status).toBe(400);
  expect(body.error.message).toContain(parameter.split('=')[0]);
});

test('the catalogue needs a sign-in', async () => {
  for (const path of ['/videos', '/videos/brief/subtitles', '/videos/brief/playback']) {
    expect((await server.anonymous.get(path)).status).toBe(401);
  }
});

test('whatever a filter turns down, following the cursors gives all the rest once, in order', async () => {
  const passes = fc.array(fc.integer({ min: 0, max: 60 }), { maxLength: 500, size: 'max' });
  const property = fc.asyncProperty(
    passes,
    fc.integer({ min: 0, max: 60 }),
    fc.integer({ min: 1, max: 50 }),
    async (marks, bar, limit) => {
      const all = marks.map((mark, index) => ({
        id: `v${index}`,
        tier: 0,
        version: 1,
        pickedAt: index,
        isKept: mark >= bar,
      }));
      const source = {
        candidates: async (after, count) => all.slice(after ? after.pickedAt + 1 : 0).slice(0, count),
        select: async (candidates) => candidates.filter(({ isKept }) => isKept),
      };
      const seen = [];
      let cursor;
      do {
        const page = await readPage(source, readCursor(cursor), limit);
        expect(page.items.length).toBeLessThanOrEqual(limit);
        seen.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(seen).toEqual(all.filter(({ isKept }) => isKept));
    },
  );
  await fc.assert(property, { seed: 3 });
});
