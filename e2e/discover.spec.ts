import type { Page } from '@playwright/test';
import { createClient } from '../apps/server/test/support/client';
import { bareRecord } from '../apps/server/test/vocabulary/support';
import { giveActivity, openTab, shown } from './support/device';
import { expect, test } from './support/test';

const EDITOR_TOKEN = 'an-editor-token-for-the-discover-tests';
const OCTOPUS = 'The Animal That Thinks With Its Arms';
const SHARK = 'The Broken Shark That Saved a Movie';
const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();

// A server of its own, since videos are withdrawn here.
test.use({ serverEnv: { EDITOR_TOKEN } });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click();
const cards = (page: Page) => page.getByTestId(/^video-(row|pick)$/).filter({ visible: true });
const card = (page: Page, title: string) => cards(page).filter({ hasText: title });
const list = (page: Page) => page.getByTestId('video-list').filter({ visible: true });
const isVideoList = (url: URL) => url.pathname === '/videos';

async function search(page: Page, text: string) {
  await openTab(page, 'Discover');
  await button(page, 'Search videos').click();
  await page.getByRole('searchbox').fill(text);
}

test("a topic opens on today's pick, with all that a learner chooses by", async ({ page, startAs }) => {
  await startAs();
  await openTab(page, 'Discover');
  await tick(page, 'Popular science');
  await expect(cards(page)).toHaveCount(3);
  await expect(shown(page, "Today's picks")).toBeVisible();
  for (const fact of [
    '用腕足思考的动物',
    'Three hearts, blue blood',
    'synthetic voices',
    /\d:\d\d/,
    /\d+ wpm/,
    /[ABC][12]/,
    /\d+%/,
  ]) {
    await expect(card(page, OCTOPUS)).toContainText(fact);
  }
});

test('the list pages on to its end, and each topic keeps its place', async ({ page, startAs }) => {
  await page.route(isVideoList, (route) => route.continue({ url: `${route.request().url()}&limit=4` }));
  const learner = await startAs();
  const last = (await learner.get('/videos')).body.items.at(-1);
  await openTab(page, 'Discover');
  await expect(async () => {
    await list(page).evaluate((element) => (element.scrollTop += 600));
    await expect(card(page, last.title)).toBeInViewport({ timeout: 300 });
  }).toPass();
  const place = await list(page).evaluate((element) => element.scrollTop);

  await tick(page, 'Popular science');
  await expect(card(page, OCTOPUS)).toBeInViewport();
  await tick(page, 'All');
  await expect(card(page, last.title)).toBeInViewport();
  expect(await list(page).evaluate((element) => element.scrollTop)).toBe(place);
});

test('a search of what is said opens the video at that line', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  const [{ hit }] = (await learner.get('/videos?q=打开罐子')).body.items;
  await search(page, '打开罐子');
  await expect(cards(page)).toHaveCount(1);
  await button(page, /open a jar.*Play from/).click();
  const position = () =>
    page
      .locator('video')
      .first()
      .evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
  await expect.poll(position, { intervals: [100] }).toBeGreaterThan(0);
  expect(await position()).toBeGreaterThan(hit.startMs - 1000);
});

test('a search with no match says so, and leaves the typed text alone', async ({ page, startAs }) => {
  await startAs();
  await search(page, 'xin zang ');
  await expect(shown(page, 'Nothing found for “xin zang”')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('xin zang ');
});

test('due words label a video and filter the list, until they are reviewed elsewhere', async ({
  page,
  startAs,
}) => {
  const word = bareRecord('composer', { dueAt: YESTERDAY });
  const learner = await startAs({ prepare: (me) => me.post('/vocab/sync', { changes: [word] }) });
  await openTab(page, 'Discover');
  await tick(page, 'My due words');
  await expect(cards(page)).toHaveCount(1);
  await expect(card(page, SHARK)).toContainText('1 due');

  const reviewed = { ...word, stage: 1, dueAt: '2099-01-01T00:00:00Z', updatedAt: new Date().toISOString() };
  await learner.post('/vocab/sync', { changes: [reviewed] });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'No videos match these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shown(page, "Today's picks")).toBeVisible();
});

test('a finished video is marked, and the filters leave it out', async ({ page, startAs }) => {
  const finished = { contentType: 'video', positionMs: 0, finished: true };
  await startAs({ prepare: (me) => giveActivity(me, { 'progress:octopus-arms': finished }) });
  await openTab(page, 'Discover');
  await tick(page, 'Popular science');
  await expect(card(page, OCTOPUS)).toContainText('Watched');
  await tick(page, 'Unwatched');
  await expect(cards(page)).toHaveCount(2);
  await expect(card(page, OCTOPUS)).toHaveCount(0);

  await button(page, 'Filters').click();
  await tick(page, '15 min or more');
  await button(page, 'Done').click();
  await expect(shown(page, 'No videos match these filters')).toBeVisible();
});

test('a half-watched video waits on Home and in My videos', async ({ page, startAs }) => {
  const started = { contentType: 'video', positionMs: 42_000 };
  await startAs({ prepare: (me) => giveActivity(me, { 'progress:octopus-arms': started }) });
  await expect(button(page, /Continue watching/)).toContainText(OCTOPUS);
  await openTab(page, 'Discover');
  await button(page, 'My videos').click();
  await page.getByRole('radio', { name: 'Continue watching' }).click();
  await expect(card(page, OCTOPUS).getByRole('img', { name: /\d+% watched/ })).toBeVisible();
});

test('the details preview key words, and Watch later works offline', async ({ page, context, startAs }) => {
  const learner = await startAs();
  const [{ entry }] = (await learner.get('/videos/broken-shark/key-words')).body.items;
  await openTab(page, 'Discover');
  await tick(page, 'Entertainment & culture');
  await button(page, `About ${SHARK}`).click();
  await expect(page.getByRole('dialog')).toContainText(entry.phonetic);
  await expect(page.getByRole('dialog')).toContainText('the voices are synthetic');

  await context.setOffline(true);
  await button(page, 'Watch later').click();
  await button(page, 'Close').click();
  await button(page, 'My videos').click();
  await expect(cards(page)).toHaveCount(1);
  await expect(card(page, SHARK)).toBeVisible();
});

test('without the server, a list seen before is shown and one never seen says why not', async ({
  page,
  startAs,
}) => {
  await startAs();
  await openTab(page, 'Discover');
  await expect(card(page, OCTOPUS)).toBeVisible();
  await page.route(isVideoList, (route) => route.abort());
  await page.waitForTimeout(500);
  await page.reload();
  await openTab(page, 'Discover');
  await expect(shown(page, 'This is your saved list.')).toBeVisible();
  await expect(card(page, OCTOPUS)).toBeVisible();

  await tick(page, 'Popular science');
  await expect(shown(page, /^You are offline$/)).toBeVisible();
  await page.route(isVideoList, (route) => route.fulfill({ status: 500 }));
  await button(page, 'Try again').click();
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(cards(page)).toHaveCount(3);
});

test('a removed video says so, and is gone after the next refresh', async ({ page, server, startAs }) => {
  const learner = await startAs();
  const { items } = (await learner.get('/videos?categoryId=business')).body;
  await openTab(page, 'Discover');
  await tick(page, 'Startups & business');
  await expect(cards(page)).toHaveCount(3);
  for (const { id } of items)
    await createClient(server.url, EDITOR_TOKEN).post(`/editor/videos/${id}/withdraw`);

  await card(page, items[1].title).click();
  await expect(shown(page, 'Video no longer available').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, items[1].title)).toContainText('Video no longer available');
  await button(page, 'Refresh').click();
  await expect(shown(page, 'No videos yet in this topic.')).toBeVisible();
});
