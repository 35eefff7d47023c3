import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { BookIndex } from '../../src/catalog/bookIndex';
import { startTestServer } from '../support/server';
import { bareRecord } from '../vocabulary/support';
import { allIds, hoursAgo, publish } from './support';

const TEN_EASY_WORDS = 'We like to eat good food at home every day.';

let server;
const labelsOf = async (learner, id: string, query = '') =>
  (await learner.get(`/videos/${id}?${query}`)).body.forMe;
const save = (learner, ...changes) => learner.post('/vocab/sync', { changes });
const dueIn = (hours: number) => hoursAgo(-hours).toISOString();

beforeAll(async () => {
  server = await startTestServer();
  await publish(server, 'easy', [TEN_EASY_WORDS], { curatedAt: hoursAgo(1) });
  await publish(server, 'hard', ['We like ubiquitous, ubiquitous food.'], { curatedAt: hoursAgo(2) });
  const nearlyEasy = [TEN_EASY_WORDS, 'We never gave up our ubiquitous food in the morning.'];
  await publish(server, 'right', nearlyEasy, { curatedAt: hoursAgo(3) });
  await publish(server, 'names', ['We met Zbigniew in 1999.'], {
    curatedAt: hoursAgo(4),
    categoryId: 'tech',
  });
});
afterAll(() => server.stop());

test('the known share counts each time a word is said, and leaves out names and figures', async () => {
  const learner = await server.signIn();
  const { items } = (await learner.get('/videos')).body;
  expect(items.map(({ forMe }) => forMe.knownPercent)).toEqual([100, 60, 95, 100]);
});

test("the share follows the level that is sent, or else the account's", async () => {
  await publish(server, 'exam', ['We like the hypothesis.'], { categoryId: 'ideas' });
  const learner = await server.signIn();
  expect((await labelsOf(learner, 'exam', 'learnerLevel=gaokao')).knownPercent).toBe(75);
  await learner.post('/activity/sync', {
    changes: [{ key: 'setting:level', value: 'ielts', stamp: 1 }],
    digest: '',
  });
  expect((await labelsOf(learner, 'exam')).knownPercent).toBe(100);
});

test('a saved word is unknown until stage 3, even one that the level would know', async () => {
  const learner = await server.signIn();
  const food = bareRecord('food', { stage: 2 });
  await save(learner, food, bareRecord('ubiquitous', { stage: 3 }));
  expect((await labelsOf(learner, 'hard')).knownPercent).toBe(80);
  await save(learner, { ...food, deleted: true, updatedAt: dueIn(0.001) });
  expect((await labelsOf(learner, 'hard')).knownPercent).toBe(100);
});

test('"I know this" makes a word known, and never due', async () => {
  const learner = await server.signIn();
  await save(learner, bareRecord('ubiquitous', { deleted: true, known: true, dueAt: dueIn(-48) }));
  expect(await labelsOf(learner, 'hard')).toEqual({ knownPercent: 100, dueCount: 0, dueWords: [] });
});

test("due words and phrases are counted once each, up to the learner's own midnight", async () => {
  const learner = await server.signIn();
  await save(learner, bareRecord('give up', { dueAt: dueIn(-1) }), bareRecord('Food', { dueAt: dueIn(5) }));
  expect((await labelsOf(learner, 'right', `dueBefore=${dueIn(4)}`)).dueWords).toEqual(['give up']);
  expect(await labelsOf(learner, 'right', `dueBefore=${dueIn(6)}`)).toMatchObject({ dueCount: 2 });
  expect((await labelsOf(await server.signIn(), 'right', `dueBefore=${dueIn(6)}`)).dueCount).toBe(0);
});

test('deleting one of two copies of a word leaves it due', async () => {
  const learner = await server.signIn();
  const copy = bareRecord('food', { dueAt: dueIn(-48) });
  await save(learner, bareRecord('food', { dueAt: dueIn(-48) }), copy);
  await labelsOf(learner, 'easy');
  await save(learner, { ...copy, deleted: true, updatedAt: dueIn(0.001) });
  expect((await labelsOf(learner, 'easy')).dueCount).toBe(1);
});

test('personal filters leave videos out but never reorder them', async () => {
  const learner = await server.signIn();
  const list = '/videos?categoryId=science';
  expect(await allIds(learner, `${list}&withDueWords=true`)).toEqual([]);
  await save(
    learner,
    bareRecord('ubiquitous', { dueAt: dueIn(-48) }),
    bareRecord('morning', { stage: 4, dueAt: dueIn(-48) }),
  );
  expect(await allIds(learner, list)).toEqual(['easy', 'hard', 'right']);
  expect(await allIds(learner, `${list}&withDueWords=true&limit=1`)).toEqual(['hard', 'right']);
  expect(await allIds(learner, `${list}&justRight=true`)).toEqual(['right']);
});

test('the index of a book finds each of its words, and no other, however their hashes crowd', () => {
  const hashes = fc.uniqueArray(fc.integer({ min: -40, max: 40 }));
  const findsThem = fc.property(hashes, (saved) => {
    const book = new BookIndex(saved.map((hash) => ({ hash, word: `w${hash}`, isKnown: false, dueAt: 1 })));
    for (let hash = -40; hash <= 40; hash += 1) {
      expect(book.find(hash)?.word).toBe(saved.includes(hash) ? `w${hash}` : undefined);
    }
  });
  fc.assert(findsThem, { seed: 2 });
});
