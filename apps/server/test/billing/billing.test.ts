import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const DAY_MS = 86_400_000;
let server;
beforeAll(async () => (server = await startTestServer()) && server.stop);

test('a test purchase is on the account, so a second device finds it, until it runs out', async () => {
  const phone = await server.signIn();
  expect((await phone.get('/billing/plans')).body.items.map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  expect((await phone.post('/billing/purchase', { planId: 'monthly' })).body.isPro).toBe(true);
  const tablet = await server.signIn({ email: phone.email });
  server.advanceClock(27 * DAY_MS);
  expect((await tablet.get('/billing/entitlement')).body.isPro).toBe(true);
  server.advanceClock(5 * DAY_MS);
  expect((await tablet.get('/billing/entitlement')).body.isPro).toBe(false);
});

test("an editor's grant comes on top of what the learner has left", async () => {
  const learner = await server.signIn({ pro: true });
  const { body } = await server.editor.post('/editor/pro', { learner: learner.email, months: 12 });
  expect(Date.parse(body.expiresAt) - server.context.now().getTime()).toBeGreaterThan(729 * DAY_MS);
  expect((await server.editor.post('/editor/pro', { learner: 'no@example.com', months: 1 })).status).toBe(
    404,
  );
});
