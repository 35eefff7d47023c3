import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { submission } from '../support/audio';
import { createStorage } from '../support/dataFolder';
import { spawnServer } from '../support/program';
import { startTestServer } from '../support/server';
import { bareRecord } from '../vocabulary/support';

let server, learner;
beforeAll(async () => {
  server = await startTestServer();
  learner = await server.signIn();
  return server.stop;
});

test('a body past the limit is refused', async () => {
  const { status, body } = await learner.put('/progress', { contentId: 'x'.repeat(1_100_000) });
  expect([status, body.error.code]).toEqual([413, 'too_large']);
});

test('a batch past the limit is refused by name', async () => {
  const changes = Array.from({ length: 1001 }, (_, day) => ({ key: `active:${day}`, value: true, stamp: 1 }));
  expect((await learner.post('/activity/sync', { changes, digest: '' })).body.error.message).toMatch(
    /^changes: .*1000/,
  );
});

test('broken JSON, a broken address and an unknown address each get the error shape', async () => {
  const headers = { 'content-type': 'application/json' };
  const replies = await Promise.all([
    fetch(`${server.url}/auth/email`, { method: 'POST', headers, body: '{"email":' }),
    fetch(`${server.url}/speech/%E0%A4%A`),
    fetch(`${server.url}/nowhere`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 404]);
  for (const reply of replies) {
    expect(await reply.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
  }
});

test.each(['/vocab/parse', '/editor/videos', '/editor/lessons'])(
  'a form that is cut short is refused by %s',
  async (path) => {
    const token = path.startsWith('/editor') ? server.editorToken : learner.token;
    const reply = await fetch(server.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' },
      body: '--b\r\nContent-Disposition: form-data; name="subtitles"; filename="a"\r\n\r\nabc',
    });
    expect([reply.status, (await reply.json()).error.message]).toEqual([
      400,
      expect.stringMatching(/^body: /),
    ]);
  },
);

test('an upload past its limit is refused, and never cut short', async () => {
  const form = submission({}, { audio: Buffer.alloc(20 * 1024 ** 2 + 1) });
  const { status, body } = await server.editor.post('/editor/patterns', form);
  expect([status, body.error.message]).toEqual([413, 'audio: is larger than the limit of 20 MB']);
});

test('a parameter with no value counts as not sent', async () => {
  expect((await learner.get('/lessons?country=')).status).toBe(200);
});

test.each([
  ['publishAt', '0000-01-01T00:00:00Z'],
  ['publishAt', '9999-12-31T23:59:59-23:00'],
  ['title', 'Two\nrows'],
])("an editor's bad %s is refused by name", async (field, value) => {
  const { status, body } = await server.editor.call('PATCH', '/editor/videos/any', { [field]: value });
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(`^${field}: `)]);
});

test('the fullest log holds no token, note, search or signature, even of a query that failed', async () => {
  const { env, remove } = await createStorage();
  const setUp = await startTestServer(env);
  await setUp.context.db.execute(sql`alter table vocab_entries add constraint always_fails check (false)`);
  await setUp.stop();
  const logging = await spawnServer({ ...env, STARTER_LIBRARY: 'false', LOG_LEVEL: 'info' });
  const writer = await logging.signIn();
  await writer.get('/videos?q=private-search');
  await writer.get('/media/a.mp3?expires=1&signature=private-signature');
  const failed = await writer.post('/vocab/sync', {
    changes: [bareRecord('thrive', { note: 'private-note' })],
  });
  const { stderr: log } = await logging.stop();
  await remove();

  expect(failed.status).toBe(500);
  expect(log).toContain('always_fails');
  expect(log + JSON.stringify(failed.body)).not.toContain('private-');
  expect(log).not.toContain(writer.token);
}, 120_000);
