import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { DAY, manyDrafts, type Phone, sentence } from '../../../../packages/core/test/vocabulary/phone';
import { startTestServer } from '../support/server';
import { backUp, bareRecord, losingReply, phoneOf } from './support';

const HOUR = 3_600_000;

let server, learner;
let a: Phone, b: Phone;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
afterEach(() => vi.unstubAllEnvs());
beforeEach(async () => {
  learner = await server.signIn();
  [a, b] = [await phoneOf(learner), await phoneOf(learner)];
});

async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}

async function share(word: string) {
  a.add(word);
  await syncInTurn(a, b);
  return a.entry(word).id;
}

test('V4: stage 2 answered rightly in Shanghai on 10 March is stage 3, due 17 March, on both phones', async () => {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  a.add('vivid', { stage: 2, dueAt: Date.parse('2027-03-10T21:00+08:00') });
  a.time = Date.parse('2027-03-10T07:00+08:00');
  a.actions.answer(a.entry('vivid').id, { correct: true });
  await syncInTurn(a, b);
  for (const phone of [a, b]) {
    expect(phone.entry('vivid')).toMatchObject({ stage: 3, dueAt: Date.parse('2027-03-17T07:00+08:00') });
  }
});

test.each(['arrives', 'is lost'])(
  'V5: a later note beats one from a clock an hour fast, whose reply %s',
  async (reply) => {
    const id = await share('calm');
    a.skewMs = HOUR;
    a.actions.edit(id, { note: 'from A' });
    await (reply === 'arrives' ? a.sync() : expect(a.sync(losingReply(a))).rejects.toThrow('lost'));
    await b.sync();
    b.actions.edit(id, { note: 'B' });
    await b.sync();
    await sleep(5);
    await syncInTurn(a, b);
    expect([a.entry('calm').note, b.entry('calm').note]).toEqual(['B', 'B']);
  },
);

test('a phone whose clock is slow still overwrites a note that it has seen', async () => {
  const id = await share('calm');
  a.actions.edit(id, { note: 'the first note' });
  await syncInTurn(a, b);
  b.skewMs = -DAY;
  b.actions.edit(id, { note: '' });
  await syncInTurn(b, a);
  expect(a.entry('calm').note).toBe('');
});

test.each(['A', 'B'])(
  'V6: a later review does not revive a deleted word, when %s syncs first',
  async (first) => {
    const id = await share('thrive');
    a.actions.remove(id, 'deleted');
    await sleep(5);
    b.learn('thrive', 1);
    await (first === 'A' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
    expect([a.words(), b.words(), a.book.size, b.book.size]).toEqual([[], [], 1, 1]);
  },
);

test('V7: a review on one phone, and a note and a new word on another, all survive', async () => {
  const id = await share('vivid');
  a.learn('vivid', 1);
  b.actions.edit(id, { note: '生动' });
  b.add('brisk');
  await syncInTurn(a, b, a);
  for (const phone of [a, b]) {
    expect(phone.words()).toEqual(['brisk', 'vivid']);
    expect(phone.entry('vivid')).toMatchObject({ stage: 1, note: '生动', reviews: [{ correct: true }] });
  }
});

test('V8: a reinstalled phone gets all 30 words back, past the free cap, and overwrites nothing', async () => {
  a.actions.add(manyDrafts(30), 'hand');
  a.learn('word3', 4);
  await a.sync();
  const before = a.book.live();
  b.isPro = false;
  await syncInTurn(b, a);
  expect(new Set(b.book.live())).toEqual(new Set(before));
  expect(a.book.live()).toEqual(before);
});

test.each(['automatic', 'hand'] as const)(
  'V14: adding a word again (%s) before syncing resets nothing',
  async (mode) => {
    a.add('borrow', sentence('May I borrow it?'), 'automatic');
    a.learn('borrow', 5);
    a.actions.edit(a.entry('borrow').id, { note: '借入' });
    b.add('borrow', sentence('She borrowed a pen.'), mode);
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) {
      expect(phone.book.live()).toMatchObject([{ stage: 5, note: '借入', examples: [{}, {}] }]);
    }
  },
);

test('undoing an automatic add spares the same word where it is being learned', async () => {
  a.add('borrow', {}, 'automatic');
  a.learn('borrow', 2);
  b.add('borrow', {}, 'automatic').undo();
  await syncInTurn(a, b, a);
  expect(b.book.live()).toMatchObject([{ word: 'borrow', stage: 2 }]);
});

test.each([
  ['automatic', []],
  ['import', []],
  ['hand', ['thrive']],
] as const)('a word deleted elsewhere and then added (%s) leaves %j', async (mode, words) => {
  a.actions.remove(a.add('thrive').added[0].id, 'known');
  await sleep(5);
  b.add('thrive', {}, mode);
  await syncInTurn(a, b, a);
  expect([a.words(), b.words()]).toEqual([words, words]);
});

test.each([0, 1, 10])(
  'V15: today’s word returns to a restored server that has since taken %i others',
  async (others) => {
    await share('yesterday');
    const restore = await backUp(server, learner);
    a.add('today');
    await a.sync();
    await restore();
    b.actions.add(manyDrafts(others), 'hand');
    await syncInTurn(b, a, b);
    expect(b.words()).toContain('today');
    expect(a.words()).toHaveLength(others + 2);
  },
);

test('an edit made while its entry is in flight is sent too', async () => {
  const id = await share('calm');
  b.learn('calm', 1);
  await b.sync();
  a.actions.edit(id, { note: 'first' });
  await a.sync(async (request) => {
    const reply = await a.transport(request);
    a.actions.edit(id, { note: 'second' });
    return reply;
  });
  await b.sync();
  for (const phone of [a, b]) expect(phone.entry('calm')).toMatchObject({ note: 'second', stage: 1 });
});

test('copies of one word under other ids become one entry that keeps the work of all', async () => {
  a.add('calm', sentence('Stay calm.'));
  await learner.post('/vocab/sync', { changes: [bareRecord('Calm', { stage: 4, note: '平静' })] });
  await syncInTurn(a, b);
  for (const phone of [a, b])
    expect(phone.book.live()).toMatchObject([{ stage: 4, note: '平静', examples: [{}, {}] }]);
});

test('a large book crosses in pages, and a phone killed while saving them still ends with all of it', async () => {
  a.actions.add(manyDrafts(6000), 'import');
  await a.sync();
  b.storage.writesLeft = 40;
  await expect(b.sync()).rejects.toThrow('full');
  b.storage.writesLeft = Infinity;
  await b.launch();
  await b.sync();
  expect(b.words()).toEqual(a.words());
});

test('phones that write at the same time lose nothing, and a reader among them misses nothing', async () => {
  const id = await share('shared');
  const writers = await Promise.all(Array.from({ length: 6 }, () => phoneOf(learner)));
  const write = async (phone: Phone, number: number) => {
    for (let round = 0; round < 10; round += 1) {
      phone.add(`word${number}x${round}`);
      if (round < 3) phone.add('shared', sentence(`Sentence ${number} ${round}`));
      await phone.sync();
    }
  };
  await Promise.all([...writers.map(write), syncInTurn(...Array(30).fill(b))]);
  await b.sync();
  expect(b.words()).toHaveLength(61);
  expect(b.book.get(id)?.examples).toHaveLength(18);
});
