import { digestOf } from '@english-podcast/core/activity/reconcile';
import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => (server = await startTestServer()) && server.stop);

const sync = (learner, changes, held = changes) =>
  learner.post('/activity/sync', { changes, digest: digestOf(held) });
const progress = (positionMs, agoMs) => ({
  contentId: 'talk',
  contentType: 'video',
  positionMs,
  updatedAt: new Date(Date.now() - agoMs).toISOString(),
});

test('a device that holds everything is sent nothing, and an empty one is sent it all', async () => {
  const learner = await server.signIn();
  const records = [
    { key: 'active:2027-01-05', value: true, stamp: 1 },
    { key: 'episode:talk', value: '2027-01-05', stamp: 2 },
    { key: 'setting:reminderTime', value: '07:30', stamp: 3 },
  ];
  expect((await sync(learner, records)).body).toEqual({});
  const second = await server.signIn({ email: learner.email });
  expect(second.user.reminderTime).toBe('07:30');
  expect((await sync(second, [])).body.records).toEqual(expect.arrayContaining(records));
  expect((await sync(await server.signIn(), [])).body).toEqual({});
});

test('P1: the latest position wins, not the last to arrive or the furthest', async () => {
  const learner = await server.signIn();
  await learner.put('/progress', progress(480_000, 5000));
  expect((await learner.put('/progress', progress(60_000, 9000))).body.positionMs).toBe(480_000);
  expect((await learner.put('/progress', progress(30_000, 1000))).body.positionMs).toBe(30_000);
});

test('a stamp from the future counts as now', async () => {
  const learner = await server.signIn();
  const { body } = await learner.put('/progress', progress(1000, -3_600_000));
  expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(Date.now());
});

test('a value that does not fit its key is refused by name', async () => {
  const { status, body } = await sync(await server.signIn(), [
    { key: 'setting:level', value: 'x', stamp: 1 },
  ]);
  expect([status, body.error.message]).toEqual([400, 'changes.0.value: does not fit its key']);
});

test.each(['first', 'last'])('an episode stays finished when the word of it arrives %s', async (when) => {
  const learner = await server.signIn();
  const reports = [
    { ...progress(600_000, 9000), finished: true },
    { ...progress(20_000, 1000), finished: false },
  ];
  if (when === 'last') reports.reverse();
  await learner.put('/progress', reports[0]);
  const { body } = await learner.put('/progress', reports[1]);
  expect(body).toMatchObject({ positionMs: 20_000, finished: true });
  expect(reports.map(({ updatedAt }) => updatedAt)).not.toContain(body.updatedAt);
  expect((await learner.put('/progress', reports[1])).body).toEqual(body);
});

test("no record is stored that would break the account's later syncs or its streak", async () => {
  const learner = await server.signIn();
  const refused = await sync(learner, [{ key: 'active:0', value: true, stamp: 1 }]);
  expect(refused.body.error.message).toMatch(/^changes.0.key: must end in a date/);
  await learner.put('/progress', { ...progress(1000, 0), updatedAt: '1969-01-01T00:00:00Z' });
  expect((await sync(learner, [])).body.records).toMatchObject([{ key: 'progress:talk', stamp: 0 }]);
});

test('the database and the device agree on the digest of stamps whose sum wraps around', async () => {
  const records = Array.from({ length: 1000 }, (_, index) => ({
    key: `later:video${index}`,
    value: true,
    stamp: Date.now() - 1000 - index,
  }));
  expect((await sync(await server.signIn(), records)).body).toEqual({});
});

test('a write that races the deletion of its account is stored or told to sign in', async () => {
  const learner = await server.signIn();
  const writes = () => Array.from({ length: 10 }, () => learner.put('/progress', progress(1000, 0)));
  const replies = await Promise.all([...writes(), learner.delete('/account'), ...writes()]);
  expect(replies.map(({ status }) => status).filter((status) => ![200, 204, 401].includes(status))).toEqual(
    [],
  );
});
