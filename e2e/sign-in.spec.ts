import { newEmail } from '../apps/server/test/support/client';
import { signInThroughScreens } from './support/signIn';
import { openTab, shown } from './support/device';
import { expect, test } from './support/test';

test('Acceptance 1: on a fresh install, signing in lands on Home with 0 words and a streak of 0', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await signInThroughScreens(page, server, newEmail());
  await expect(page.getByTestId('word-count')).toHaveText('0');
  await expect(page.getByTestId('streak-count')).toHaveText('0');
});

test('the level chosen before sign-in is kept on the account', async ({ page, server }) => {
  const email = newEmail();
  await page.goto(server.url);
  await signInThroughScreens(page, server, email, 'CET-6');
  const account = await server.signIn({ email });
  const records = async () =>
    (await account.post('/activity/sync', { changes: [], digest: '' })).body.records;
  await expect.poll(records).toMatchObject([{ key: 'setting:level', value: 'cet6' }]);
});

test('a bad address, no network and a wrong code are each explained, and nothing typed is lost', async ({
  page,
  server,
  context,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Email').fill('nobody');
  await page.getByRole('button', { name: 'Get a code' }).click();
  await expect(shown(page, 'Enter an address such as')).toBeVisible();

  await page.getByLabel('Email').fill(email);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Get a code' }).click();
  await expect(shown(page, 'Network needed to sign in')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Get a code' }).click();
  await expect(shown(page, 'printed in its terminal')).toBeVisible();

  await page.getByLabel('Code').fill((await server.readCode(email)) === '000000' ? '000001' : '000000');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(shown(page, 'That code is wrong or has expired.')).toBeVisible();
});

test('a 401 returns the learner to sign-in', async ({ page, startAs }) => {
  const learner = await startAs();
  await learner.delete('/auth/session');
  await page.reload();
  await expect(shown(page, 'Please sign in again.')).toBeVisible();
});

test('launching with the API out of reach signs nobody out', async ({ page, startAs }) => {
  await startAs();
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.reload();
  await openTab(page, 'Practice');
  await expect(page.getByRole('tab', { name: 'Practice' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a Chinese device', () => {
  test.use({ locale: 'zh-CN' });

  test('the first screen is in Chinese', async ({ page, server }) => {
    await page.goto(server.url);
    await expect(page.getByRole('heading')).toHaveText('一句一句，听懂真实的英语');
  });
});
