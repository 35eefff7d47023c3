import { syncReplySchema } from '@english-podcast/core/wire/vocabulary';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { vocabEntries } from '../../src/vocabulary/tables';
import { startTestServer } from '../support/server';
import { bareRecord } from './support';

let server, learner;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (learner = await server.signIn()));

const sync = async (changes: object[], cursor?: string) =>
  (await learner.post('/vocab/sync', { changes, cursor })).body;
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

test('a record with only the basic fields comes back as it was sent, under any uuid', async () => {
  const record = bareRecord('Choosing', {
    id: '00000000-0000-0000-0000-00000000002a',
    note: 'a\nb\0 \\ \ud83d "c"',
  });
  const reply = await sync([record]);
  expect(syncReplySchema.parse(reply)).toMatchObject({
    changes: [record],
    hasMore: false,
    historyLost: false,
  });
  expect(await sync([], reply.cursor)).toEqual({ ...reply, changes: [] });
});

test('the latest updatedAt wins in either order, and a deletion travels as a record', async () => {
  const older = bareRecord('calm', { note: 'the older note', stage: 4, updatedAt: minutesAgo(9) });
  const newer = {
    ...older,
    note: 'new',
    stage: 0,
    exampleEn: 'New.',
    deleted: true,
    updatedAt: minutesAgo(3),
  };
  for (const order of [
    [older, newer],
    [newer, older],
  ]) {
    learner = await server.signIn();
    const { cursor } = await sync([order[0]]);
    expect((await sync([order[1]], cursor)).changes).toMatchObject([newer]);
  }
});

test('a client that edits a returned record and moves only updatedAt is obeyed, unless it moves it back', async () => {
  const [returned] = (await sync([bareRecord('calm', { note: 'first', updatedAt: minutesAgo(5) })])).changes;
  expect(
    (await sync([{ ...returned, note: 'stale, but longer', updatedAt: minutesAgo(9) }])).changes[0].note,
  ).toBe('first');
  expect((await sync([{ ...returned, note: 'next', updatedAt: minutesAgo(1) }])).changes[0].note).toBe(
    'next',
  );
});

test('a stamp from the future is moved to now', async () => {
  const { changes } = await sync([bareRecord('calm', { updatedAt: '2099-01-01T00:00:00Z' })]);
  expect(Date.parse(changes[0].updatedAt)).toBeLessThanOrEqual(Date.now());
});

test('sending the same changes again, or twice in one request, writes nothing new', async () => {
  const record = bareRecord('calm');
  const first = await sync([record, record]);
  expect(first.changes).toHaveLength(1);
  expect(await sync([record], first.cursor)).toMatchObject({ changes: [], cursor: first.cursor });
});

test('5,000 records are taken at once, even from a free learner, and read back in pages', async () => {
  await sync(Array.from({ length: 5000 }, (_, index) => bareRecord(`word${index}`)));
  const pages = [await sync([])];
  while (pages.at(-1).hasMore) pages.push(await sync([], pages.at(-1).cursor));
  expect(pages.length).toBeGreaterThan(1);
  expect(new Set(pages.flatMap(({ changes }) => changes.map(({ id }) => id))).size).toBe(5000);
});

test.each([
  [{ stage: 7 }, 'changes.1.stage'],
  [{ id: 'one' }, 'changes.1.id'],
  [{ word: ' ' }, 'changes.1.word'],
  [{ dueAt: 'tomorrow' }, 'changes.1.dueAt'],
  [{ note: 'x'.repeat(5001) }, 'changes.1.note'],
])('bad record %# is refused by name, and nothing in its request is stored', async (fault, field) => {
  const { status, body } = await learner.post('/vocab/sync', {
    changes: [bareRecord('calm'), bareRecord('bad', fault)],
  });
  expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
  expect((await sync([])).changes).toEqual([]);
});

test('more than 5,000 changes are refused', async () => {
  const { error } = await sync(Array(5001).fill(bareRecord('calm')));
  expect(error.message).toContain('5000');
});

test('odd but valid values are stored', async () => {
  const odd = {
    dueAt: '0000-01-01T00:00:00Z',
    createdAt: '9999-12-31T23:59:59-12:00',
    note: null,
    sourceContentId: null,
  };
  const reply = await sync([bareRecord('\0', odd), bareRecord('a\nb\u0085\ud83d'), bareRecord('¨')]);
  expect(syncReplySchema.parse(reply).changes).toHaveLength(3);
});

test('learners share nothing, even under one id or cursor', async () => {
  const record = bareRecord('calm', { note: 'private' });
  const { cursor } = await sync([record]);
  learner = await server.signIn();
  expect(await sync([], cursor)).toMatchObject({ changes: [], historyLost: true });
  expect((await sync([{ ...record, note: '', updatedAt: minutesAgo(5) }])).changes).toMatchObject([
    { note: '' },
  ]);
  expect((await server.anonymous.post('/vocab/sync', { changes: [] })).status).toBe(401);
});

test('a cursor that the server never gave restarts the reading', async () => {
  await sync([bareRecord('calm')]);
  expect(await sync([], 'nonsense')).toMatchObject({ changes: [{ word: 'calm' }], historyLost: true });
});

test('the columns for queries follow the record, and go with the account', async () => {
  const rows = () =>
    server.context.db.select().from(vocabEntries).where(eq(vocabEntries.userId, learner.user.id));
  const record = bareRecord('Doesn’t', { stage: 3, deleted: true, known: true });
  await sync([record]);
  expect(await rows()).toMatchObject([
    { word: "doesn't", stage: 3, dueAt: new Date(record.dueAt), deleted: true, known: true },
  ]);
  await learner.delete('/account');
  expect(await rows()).toEqual([]);
});
