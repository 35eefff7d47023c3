import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { bareRecord, phoneOf } from './support';

let server, learner;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (learner = await server.signIn()));

const sync = async (changes: object[], cursor?: string) =>
  (await learner.post('/vocab/sync', { changes, cursor })).body;

test('an id in capitals names the same entry, and fields that the server does not know are ignored', async () => {
  const record = bareRecord('calm', { updatedAt: '2026-01-01T00:00:00Z' });
  await sync([record]);
  const edit = { ...record, id: record.id.toUpperCase(), note: 'edited', updatedAt: '2026-01-02T00:00:00Z' };
  await sync([{ ...edit, userId: 'someone-else', colour: 'red' }]);
  const { changes } = await sync([]);
  expect(changes).toMatchObject([{ id: record.id, note: 'edited' }]);
  expect(JSON.stringify(changes)).not.toMatch(/someone-else|colour/);
});

test('times are compared as moments, whatever their offset and precision', async () => {
  const record = bareRecord('calm', { dueAt: '2026-03-17T07:00:00+08:00' });
  await sync([{ ...record, note: 'later', updatedAt: '2026-01-01T03:00:00.123456-01:00' }]);
  await sync([{ ...record, note: 'earlier, in Shanghai', updatedAt: '2026-01-01T11:00:00+08:00' }]);
  expect((await sync([])).changes).toMatchObject([{ note: 'later', dueAt: '2026-03-16T23:00:00.000Z' }]);
});

test('500 bare records and then their deletions reach the app, and an older copy revives none', async () => {
  const records = Array.from({ length: 500 }, (_, index) =>
    bareRecord(`word${index}`, { updatedAt: '2026-01-01T00:00:00Z' }),
  );
  const phone = await phoneOf(learner);
  await sync(records);
  await phone.sync();
  expect(phone.words()).toHaveLength(500);

  await sync(
    records.slice(1).map((record) => ({ ...record, deleted: true, updatedAt: '2026-01-02T00:00:00Z' })),
  );
  await sync(records);
  await phone.sync();
  expect(phone.words()).toEqual(['word0']);
});

test('V5: a later edit of the example beats one from a clock an hour fast', async () => {
  const record = bareRecord('calm');
  await sync([{ ...record, updatedAt: new Date(Date.now() + 3_600_000).toISOString() }]);
  server.advanceClock(300_000);
  const edit = { exampleEn: 'Stay calm.', note: 'B', updatedAt: server.context.now().toISOString() };
  await sync([{ ...record, ...edit }]);
  expect((await sync([])).changes).toMatchObject([edit]);
});
