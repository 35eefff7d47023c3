import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { listTables } from '../../src/backup/format';
import { queryRows } from '../../src/db/database';
import { startTestServer } from '../support/server';
import { bareRecord } from '../vocabulary/support';

const ANYONE = ['anonymous', 'free', 'pro', 'editor'];
const LEARNERS = ['free', 'pro'];
const PRO = ['pro'];
const EDITOR = ['editor'];

const ACCESS = {
  'GET /openapi.json': ANYONE,
  'GET /health': ANYONE,
  'POST /auth/email': ANYONE,
  'POST /auth/apple': ANYONE,
  'POST /auth/deletions': ANYONE,
  'GET /media/{*}': ANYONE,
  'GET /speech/{word}': ANYONE,
  'DELETE /auth/session': LEARNERS,
  'DELETE /account': LEARNERS,
  'GET /billing/plans': LEARNERS,
  'GET /billing/entitlement': LEARNERS,
  'POST /billing/purchase': LEARNERS,
  'POST /activity/sync': LEARNERS,
  'PUT /progress': LEARNERS,
  'GET /dictionary/{word}': LEARNERS,
  'POST /dictionary/lookup': LEARNERS,
  'POST /vocab/sync': LEARNERS,
  'POST /vocab/parse': LEARNERS,
  'GET /categories': LEARNERS,
  'GET /videos': LEARNERS,
  'GET /videos/{id}': LEARNERS,
  'GET /videos/{id}/subtitles': LEARNERS,
  'GET /videos/{id}/playback': LEARNERS,
  'GET /videos/{id}/key-words': LEARNERS,
  'GET /words/{word}/videos': LEARNERS,
  'GET /podcasts/today': LEARNERS,
  'GET /podcasts/{id}': LEARNERS,
  'GET /lessons': LEARNERS,
  'GET /patterns': LEARNERS,
  'POST /translate': PRO,
  'POST /editor/pro': EDITOR,
  'GET /editor/sources': EDITOR,
  'POST /editor/sources': EDITOR,
  'PATCH /editor/sources': EDITOR,
  'PATCH /editor/sources/{id}': EDITOR,
  'DELETE /editor/sources/{id}': EDITOR,
  'GET /editor/overview': EDITOR,
  'POST /editor/scans': EDITOR,
  'POST /editor/removal-checks': EDITOR,
  'GET /editor/runs/{id}': EDITOR,
  'GET /editor/candidates': EDITOR,
  'GET /editor/candidates/{id}': EDITOR,
  'POST /editor/candidates/{id}/approve': EDITOR,
  'POST /editor/candidates/{id}/reject': EDITOR,
  'POST /editor/videos': EDITOR,
  'GET /editor/videos': EDITOR,
  'PATCH /editor/videos/{id}': EDITOR,
  'POST /editor/videos/{id}/withdraw': EDITOR,
  'GET /editor/videos/{id}/track': EDITOR,
  'PUT /editor/videos/{id}/track': EDITOR,
  'POST /editor/patterns': EDITOR,
  'POST /editor/podcasts': EDITOR,
  'POST /editor/lessons': EDITOR,
};

const PRIVATE_NOTE = 'a note that only its owner may read';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signIn({ pro: true });
  await owner.post('/vocab/sync', { changes: [bareRecord('thrive', { note: PRIVATE_NOTE })] });
  await owner.put('/progress', { contentId: 'watched-by-owner', contentType: 'video', positionMs: 1 });
  return server.stop;
});

test('the table names every route', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(ACCESS).sort());
});

test.each(Object.entries(ACCESS))(
  "%s admits only %j, and shows nobody another learner's data",
  async (route, admitted) => {
    const [method, template] = route.split(' ');
    const callers = {
      anonymous: server.anonymous,
      free: await server.signIn(),
      pro: await server.signIn({ pro: true }),
      editor: server.editor,
    };
    const path = `${template.replace(/\{.+?\}/, 'unknown')}?userId=${owner.user.id}`;
    const body = ['GET', 'DELETE'].includes(method)
      ? undefined
      : { userId: owner.user.id, changes: [], digest: '' };
    const passed = [];
    for (const [name, caller] of Object.entries(callers)) {
      const { status, body: answer } = await caller.call(method, path, body);
      expect(status).not.toBe(500);
      for (const secret of [PRIVATE_NOTE, 'watched-by-owner', owner.email, owner.user.id]) {
        expect(JSON.stringify(answer)).not.toContain(secret);
      }
      if (!['unauthorized', 'pro_required'].includes(answer.error?.code)) passed.push(name);
    }
    expect(passed).toEqual(admitted);
    expect((await owner.post('/vocab/sync', { changes: [] })).body.changes).toMatchObject([
      { note: PRIVATE_NOTE },
    ]);
  },
);

test("a word sent under another learner's entry id changes nothing of theirs", async () => {
  const [theirs] = (await owner.post('/vocab/sync', { changes: [] })).body.changes;
  const other = await server.signIn();
  const { body } = await other.post('/vocab/sync', {
    changes: [bareRecord('thrive', { id: theirs.id, deleted: true })],
  });
  expect(JSON.stringify(body)).not.toContain(PRIVATE_NOTE);
  expect((await owner.post('/vocab/sync', { changes: [] })).body.changes).toEqual([theirs]);
});

test("deleting an account leaves none of its rows in any table, and other accounts' rows stay", async () => {
  const leaver = await server.signIn();
  await leaver.post('/vocab/sync', { changes: [bareRecord('vivid')] });
  await leaver.put('/progress', { contentId: 'talk', contentType: 'video', positionMs: 1 });
  expect((await leaver.delete('/account')).status).toBe(204);
  const { db } = server.context;
  let stored = '';
  for (const { name } of await listTables(db)) {
    stored += JSON.stringify(
      await queryRows(db, sql`select to_jsonb(stored) from ${sql.identifier(name)} stored`),
    );
  }
  expect(stored).toContain(owner.email);
  for (const trace of [leaver.user.id, leaver.email]) expect(stored).not.toContain(trace);
});

test('only a deleted account is called deleted: not a live, a signed-out or an unknown one', async () => {
  const [leaver, signedOut] = [await server.signIn(), await server.signIn()];
  await Promise.all([
    leaver.delete('/account'),
    leaver.delete('/account'),
    signedOut.delete('/auth/session'),
  ]);
  const returned = await server.signIn({ email: leaver.email });
  const userIds = [owner, leaver, signedOut, returned].map(({ user }) => user.id);
  const ask = async (ids: string[]) =>
    (await server.anonymous.post('/auth/deletions', { userIds: ids })).body;
  expect(await ask([...userIds, randomUUID(), ''])).toEqual({ deleted: [leaver.user.id] });
  expect(await ask([])).toEqual({ deleted: [] });
});
