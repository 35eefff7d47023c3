import { giveBook, numberedWords, wordsOnServer } from './support/book';
import { PHONE } from './support/browser';
import { giveActivity, openAs, openTab, shown, storedKeys } from './support/device';
import { media, openVideo } from './support/player';
import { press } from './support/review';
import { buyPro, phoneDate, streakUntilYesterday } from './support/study';
import { expect, test } from './support/test';

const VIDEO = 'The Animal That Thinks';

async function recordsOf(learner) {
  const { body } = await learner.post('/activity/sync', { changes: [], digest: '' });
  return Object.fromEntries(body.records.map(({ key, value }) => [key, value]));
}

test('Acceptance 11: buying lifts a cap without a restart, and restoring unlocks a second device', async ({
  page,
  browser,
  server,
  startAs,
}) => {
  const today = phoneDate();
  const learner = await startAs({
    prepare: (account) =>
      giveActivity(account, { 'episode:a': today, 'episode:b': today, 'episode:c': today }),
  });
  const second = await browser.newPage(PHONE);
  await openAs(second, server.url, await server.signIn({ email: learner.email }));

  await openVideo(page, VIDEO);
  await buyPro(page);
  await expect(shown(page, 'Pro is unlocked')).toBeVisible();
  await press(page, 'Play');
  await media(page).expectPlaying();

  await openTab(second, 'Profile');
  await expect(shown(second, /^Free$/)).toBeVisible();
  await press(second, 'Restore purchases');
  await expect(shown(second, /^Pro until /)).toBeVisible();
  await second.close();
});

test('V8: 30 words, a streak of 6 and a position come back on an empty device, which overwrites nothing', async ({
  page,
  startAs,
}) => {
  const position = { contentType: 'video', positionMs: 70_000, passIndex: 1, durationMs: 100_000 };
  const activity = { ...streakUntilYesterday(6), 'progress:octopus-arms': position };
  const learner = await startAs({
    pro: true,
    prepare: (account) =>
      Promise.all([giveBook(account, numberedWords(30)), giveActivity(account, activity)]),
  });
  await expect(page.getByTestId('word-count')).toHaveText('30');
  await expect(page.getByTestId('streak-count')).toHaveText('6');
  expect(await recordsOf(learner)).toEqual(activity);

  await page.getByRole('button', { name: VIDEO }).first().click();
  await expect.poll(media(page).time).toBeGreaterThanOrEqual(70);
  expect(await media(page).time()).toBeLessThan(80);
});

test('badges that other devices completed between them are awarded, even for a streak that has ended', async ({
  page,
  startAs,
}) => {
  const daysAgo = [1, 2, 10, 11, 12, 13, 14, 15, 16];
  const activity = Object.fromEntries(daysAgo.map((days) => [`active:${phoneDate(-days)}`, true]));
  const learner = await startAs({
    pro: true,
    prepare: (account) =>
      Promise.all([giveBook(account, numberedWords(100)), giveActivity(account, activity)]),
  });
  await page.getByTestId('streak-count').click();
  const badge = (code: string) => page.getByTestId(`badge-${code}`).last();
  await expect(page.getByTestId('current-streak')).toHaveText('2');
  await expect(page.getByTestId('longest-streak')).toHaveText('7');
  await expect(badge('streak7')).toContainText('Earned on');
  await expect(badge('words100')).toContainText('Earned on');
  await expect(badge('streak30')).toContainText('2 / 30');
  await expect.poll(() => recordsOf(learner)).toHaveProperty(['badge:streak7']);
});

test('settings made in Profile reach the account', async ({ page, startAs }) => {
  const learner = await startAs();
  await openTab(page, 'Profile');
  await page.getByLabel('Reminder time').fill('07:30');
  await page.getByRole('switch', { name: 'Save a word on tap' }).click();
  await page.getByRole('switch', { name: 'Add words automatically' }).click();
  await page.getByRole('button', { name: 'English level' }).click();
  await page.getByRole('radio', { name: 'IELTS' }).click();
  await expect
    .poll(() => recordsOf(learner))
    .toEqual({
      'setting:reminderTime': '07:30',
      'setting:saveOnTap': true,
      'setting:autoCapture': false,
      'setting:level': 'ielts',
    });
});

test("the language switches at once, outlasts a reload, and goes back to the device's", async ({
  page,
  startAs,
}) => {
  const learner = await startAs();
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: '中文' }).click();
  await expect(shown(page, '打卡与徽章')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
  await expect.poll(() => recordsOf(learner)).toEqual({ 'setting:language': 'zh' });
  await page.reload();
  await openTab(page, '我的');
  await page.getByRole('radio', { name: '跟随系统' }).click();
  await expect(shown(page, 'Streak and badges')).toBeVisible();
});

test('a browser that refuses notifications shows "Reminders off"', async ({ page, startAs }) => {
  await startAs();
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(shown(page, 'Reminders off')).toBeVisible();
});

test('signing out asks first, and ends the session on the server', async ({ page, startAs }) => {
  const learner = await startAs();
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await press(page, 'Cancel');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect.poll(async () => (await learner.get('/billing/entitlement')).status).toBe(401);
});

test('deleting the account erases it from the server and the device', async ({ page, server, startAs }) => {
  const learner = await startAs({
    pro: true,
    prepare: (account) =>
      Promise.all([giveBook(account, numberedWords(3)), giveActivity(account, streakUntilYesterday(1))]),
  });
  await expect(page.getByTestId('word-count')).toHaveText('3');
  await openTab(page, 'Profile');
  await press(page, 'Delete account');
  await press(page, 'Delete everything');
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);

  const again = await server.signIn({ email: learner.email });
  expect(again.user.id).not.toBe(learner.user.id);
  expect(await recordsOf(again)).toEqual({});
  expect(await wordsOnServer(again)).toEqual([]);
});

test('the flame flickers for a live streak, and stands still under reduced motion', async ({
  page,
  startAs,
}) => {
  await startAs({ prepare: (account) => giveActivity(account, streakUntilYesterday(1)) });
  const shapesSeen = () =>
    page.getByTestId('streak-flame').evaluate(async (flame) => {
      const shapes = new Set();
      for (let frame = 0; frame < 20; frame += 1) {
        await new Promise(requestAnimationFrame);
        shapes.add(getComputedStyle(flame).transform);
      }
      return shapes.size;
    });
  expect(await shapesSeen()).toBeGreaterThan(2);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  expect(await shapesSeen()).toBe(1);
});
