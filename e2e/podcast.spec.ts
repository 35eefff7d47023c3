import type { Page } from '@playwright/test';
import { wordsOnServer } from './support/book';
import { giveActivity, openAs, shown } from './support/device';
import { media } from './support/player';
import { button, buyPro, openTomorrow, phoneDate } from './support/study';
import { expect, test } from './support/test';

const openPodcast = (page: Page) => page.getByTestId('podcast-card').click();
const currentPass = (page: Page) => page.getByRole('radio', { checked: true });
const positionMs = async (page: Page) => (await media(page).time()) * 1000;
const skipTo = (page: Page, ms: number) => media(page).seek(ms / 1000);

async function todaysEpisode(learner) {
  return (await learner.get(`/podcasts/today?date=${phoneDate()}`)).body;
}

async function expectToPlay(page: Page) {
  await button(page, 'Pause').waitFor();
  await media(page).expectPlaying();
}

/** Headless Chromium never hides a page, so the page is told what a locking phone would tell it. */
function reportVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

/** Leaves only the app's own files reachable, as they are on a phone without a signal. */
function cutOffServer(page: Page) {
  return page.route('**/*', (route) =>
    ['fetch', 'xhr', 'media'].includes(route.request().resourceType()) &&
    route.request().url().startsWith('http')
      ? route.abort('internetdisconnected')
      : route.continue(),
  );
}

async function download(page: Page) {
  await button(page, 'Downloads').click();
  await button(page, 'Download this episode').click();
  await expect(shown(page, /· Downloaded$/)).toBeVisible();
  await button(page, 'Close').click();
}

test('Acceptance 6: a free learner hears EN, EN, EN, ZH, then playback stops with an upgrade prompt', async ({
  page,
  startAs,
}) => {
  const { passes, lines } = await todaysEpisode(await startAs());
  await openPodcast(page);
  for (const [index, language] of ['EN', 'EN', 'EN', 'ZH'].entries()) {
    await expect(currentPass(page)).toHaveAccessibleName(`Pass ${index + 1}, ${language}`);
    await expectToPlay(page);
    const transcript = lines[language.toLowerCase()];
    await skipTo(page, passes[index].startMs + transcript[3].startMs + 50);
    await expect(page.getByTestId('spoken-line')).toContainText(transcript[3].text);
    await skipTo(page, passes[index].endMs - 1000);
  }
  await expect(button(page, 'Unlock pass 5')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Pass 5, EN, locked' })).toBeVisible();
  expect(await media(page).isPaused()).toBe(true);
  expect(await positionMs(page)).toBeCloseTo(passes[3].endMs, -3);
});

test('buying at the prompt goes on into pass 5, and the episode adds its key words once', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: (one) => giveActivity(one, { 'setting:level': 'gaokao' }) });
  const { durationMs } = await todaysEpisode(learner);
  await openPodcast(page);
  await expectToPlay(page);
  await skipTo(page, durationMs - 500);
  await button(page, 'Unlock pass 5').click();
  await buyPro(page);
  await expect(currentPass(page)).toHaveAccessibleName('Pass 5, EN');
  await expectToPlay(page);
  await expect.poll(() => wordsOnServer(learner)).not.toEqual([]);
  const captured = await wordsOnServer(learner);
  expect(captured.length).toBeLessThanOrEqual(5);

  await skipTo(page, (await todaysEpisode(learner)).durationMs - 500);
  await expect(shown(page, 'You have finished this episode.')).toBeVisible();
  expect(await wordsOnServer(learner)).toEqual(captured);
});

test('Acceptance 7: a podcast plays on for a minute while the page is hidden, and a relaunch resumes it', async ({
  page,
  startAs,
}) => {
  test.slow();
  await startAs({ pro: true });
  await openPodcast(page);
  await expectToPlay(page);
  await skipTo(page, 180_000);
  await reportVisibility(page, 'hidden');
  await expect.poll(() => positionMs(page), { timeout: 90_000 }).toBeGreaterThan(241_000);
  await reportVisibility(page, 'visible');
  await expectToPlay(page);
  const pass = await currentPass(page).getAttribute('aria-label');
  const leftAt = await positionMs(page);

  await page.reload();
  await expect(page.getByTestId('streak-count')).toHaveText('1');
  await openPodcast(page);
  await button(page, 'Pause').click();
  expect(Math.abs((await positionMs(page)) - leftAt)).toBeLessThan(5000);
  await expect(currentPass(page)).toHaveAccessibleName(pass!);
});

test('a downloaded episode plays without the server on a later day, for its own learner only', async ({
  page,
  server,
  startAs,
}) => {
  const { title } = await todaysEpisode(await startAs());
  await openPodcast(page);
  await expectToPlay(page);
  await download(page);
  await expectToPlay(page);

  await cutOffServer(page);
  await openTomorrow(page);
  await expect(page.getByTestId('podcast-card')).toContainText(title);
  await openPodcast(page);
  await expectToPlay(page);
  await page.getByRole('radio', { name: 'Pass 4, ZH' }).click();
  await expectToPlay(page);

  await page.unrouteAll();
  await openAs(page, server.url, await server.signIn());
  await openPodcast(page);
  await button(page, 'Downloads').click();
  await expect(button(page, 'Download this episode')).toBeVisible();
  await expect(shown(page, /· Downloaded$/)).toHaveCount(0);
});

test('a failed download says so and lists nothing, and a removed one is gone', async ({ page, startAs }) => {
  await startAs();
  await openPodcast(page);
  await expectToPlay(page);
  await cutOffServer(page);
  await button(page, 'Downloads').click();
  await button(page, 'Download this episode').click();
  await expect(shown(page, /That did not work/)).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveCount(0);

  await page.unrouteAll();
  await button(page, 'Download this episode').click();
  await button(page, /^Remove /).click();
  await expect(button(page, 'Download this episode')).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveCount(0);
});

test('the podcast is locked after three other episodes, and opens once Pro is bought', async ({
  page,
  startAs,
}) => {
  const used = Object.fromEntries(['a', 'b', 'c'].map((id) => [`episode:${id}`, phoneDate()]));
  await startAs({ prepare: (learner) => giveActivity(learner, used) });
  await expect(page.getByTestId('streak-count')).toHaveText('0');
  await openPodcast(page);
  await expect(button(page, /^Get Pro for/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Unlock with Pro').click();
  await buyPro(page);
  await expect(button(page, /^(Play|Pause)$/)).toBeEnabled();
});

test('an episode links to the patterns that it uses', async ({ page, startAs }) => {
  const { patterns } = await todaysEpisode(await startAs());
  await openPodcast(page);
  await button(page, 'Pause').click();
  await button(page, `#${patterns[0].number} ${patterns[0].phrase}`).click();
  await expect(page.getByRole('heading', { name: patterns[0].phrase })).toBeVisible();
});
