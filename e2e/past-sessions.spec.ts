import { createStorage } from '../apps/server/test/support/dataFolder';
import { runProgram, spawnServer } from '../apps/server/test/support/program';
import { giveBook, numberedWords } from './support/book';
import { giveActivity, openAs, openTab, shown, storedKeys } from './support/device';
import { press } from './support/review';
import { signInByEmail } from './support/signIn';
import { streakUntilYesterday } from './support/study';
import { expect, test } from './support/test';

const SIGN_OUT = '**/auth/session';
const DELETIONS = '**/auth/deletions';

const statusOf = async (learner) => (await learner.get('/billing/entitlement')).status;
const keysOf = async (page, { user }) => (await storedKeys(page)).filter((key) => key.includes(user.id));
const prepare = (account) =>
  Promise.all([giveBook(account, numberedWords(3)), giveActivity(account, streakUntilYesterday(1))]);

async function signOut(page) {
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
}

test('a sign-out made offline ends the session when the network returns', async ({ page, startAs }) => {
  const learner = await startAs();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await page.context().setOffline(true);
  await signOut(page);
  expect(await statusOf(learner)).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(() => statusOf(learner)).toBe(401);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test('sign-outs that never arrived outlast a restart, and end no later session', async ({
  page,
  server,
  startAs,
}) => {
  const learner = await startAs();
  const statusOfToken = async (token) =>
    (await fetch(`${server.url}/billing/entitlement`, { headers: { authorization: `Bearer ${token}` } }))
      .status;
  async function signOutAndIn() {
    await signOut(page);
    await signInByEmail(page, server, learner.email);
    return page.evaluate(() => localStorage.getItem('session-token'));
  }
  await page.route(SIGN_OUT, (route) => route.abort());
  const tokens = [learner.token, await signOutAndIn(), await signOutAndIn()];
  // The server already knows of this one, so its sign-out is answered with a 401.
  await learner.delete('/auth/session');

  await page.goto('about:blank');
  await page.unroute(SIGN_OUT);
  await page.goto(server.url);
  await expect.poll(() => Promise.all(tokens.map(statusOfToken))).toEqual([401, 401, 200]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['session-token']);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an account deleted elsewhere is erased from a device that is signed in to it', async ({
  page,
  server,
  startAs,
}) => {
  const learner = await startAs({ prepare });
  await expect(page.getByTestId('word-count')).toHaveText('3');
  await page.context().setOffline(true);
  await (await server.signIn({ email: learner.email })).delete('/account');
  await page.context().setOffline(false);
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expect(shown(page, 'This account has been deleted')).toBeVisible();
});

test("it is erased too where it had signed out, and the next learner's data stays", async ({
  page,
  server,
  startAs,
}) => {
  const [leaver, next] = [await startAs({ prepare }), await server.signIn()];
  await prepare(next);
  await expect(page.getByTestId('word-count')).toHaveText('3');
  await signOut(page);
  await signInByEmail(page, server, next.email);
  await expect(page.getByTestId('word-count')).toHaveText('3');
  const kept = await keysOf(page, next);
  expect(await keysOf(page, leaver)).not.toEqual([]);

  await (await server.signIn({ email: leaver.email })).delete('/account');
  await page.reload();
  await expect.poll(() => keysOf(page, leaver)).toEqual([]);
  expect(await keysOf(page, next)).toEqual(expect.arrayContaining(kept));
  await expect(page.getByTestId('word-count')).toHaveText('3');
});

test('a deletion that the server refuses, as the session had ended, erases nothing', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare });
  await expect(page.getByTestId('word-count')).toHaveText('3');
  await openTab(page, 'Profile');
  await press(page, 'Delete account');
  const kept = await keysOf(page, learner);
  await learner.delete('/auth/session');
  await Promise.all([page.waitForResponse(DELETIONS), press(page, 'Delete everything')]);
  await page.reload();
  expect(await keysOf(page, learner)).toEqual(expect.arrayContaining(kept));
});

test('a server restored from before the account, or another at its address, erases nothing', async ({
  page,
}) => {
  test.slow();
  const [original, restored, other] = await Promise.all([createStorage(), createStorage(), createStorage()]);
  const serve = ({ env }, PORT = '0') => spawnServer({ ...env, PORT, STARTER_LIBRARY: 'false' });
  const backup = `${original.env.DATA_DIR}/backup`;
  let server = await serve(original);
  try {
    await server.stop();
    expect((await runProgram(['backup', backup], original.env)).exitCode).toBe(0);
    expect((await runProgram(['restore', backup], restored.env)).exitCode).toBe(0);
    server = await serve(original);
    const learner = await server.signIn();
    await prepare(learner);
    await openAs(page, server.url, learner);
    await expect(page.getByTestId('word-count')).toHaveText('3');
    await page.goto(`${server.url}/health`);
    const kept = await keysOf(page, learner);
    expect(kept).not.toEqual([]);

    for (const storage of [restored, other]) {
      await server.stop();
      server = await serve(storage, new URL(server.url).port);
      // The same address makes another account there, whose deletion says nothing of this one.
      await (await server.signIn({ email: learner.email })).delete('/account');
      await Promise.all([page.waitForResponse(DELETIONS), page.goto(server.url)]);
      await Promise.all([page.waitForResponse(DELETIONS), page.reload()]);
      await page.goto(`${server.url}/health`);
      expect(await keysOf(page, learner)).toEqual(expect.arrayContaining(kept));
    }
  } finally {
    await server.stop();
    await Promise.all([original, restored, other].map(({ remove }) => remove()));
  }
});
