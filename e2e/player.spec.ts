import type { Page } from '@playwright/test';
import { giveActivity, shown } from './support/device';
import { listedVideos, media, openVideo } from './support/player';
import { expect, test } from './support/test';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const activeLine = (page: Page) => page.getByTestId('active-line');

async function watch(page: Page, learner) {
  const [video] = await listedVideos(learner);
  const { lines } = (await learner.get(`/videos/${video.id}/subtitles`)).body;
  await openVideo(page, video.title);
  await media(page).expectPlaying();
  return { video, lines };
}

async function savedMs(learner, videoId: string) {
  const { records = [] } = (await learner.post('/activity/sync', { changes: [], digest: '' })).body;
  return records.find(({ key }) => key === `progress:${videoId}`)?.value.positionMs;
}

test('Acceptance 2: at 12.3 s the active line is highlighted and the word that covers it is lit', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ pro: true });
  const covers = ({ startMs, endMs }) => startMs <= 12_300 && 12_300 < endMs;
  const tracks = await Promise.all(
    (await listedVideos(learner)).map(async ({ id, title }) => {
      const { lines } = (await learner.get(`/videos/${id}/subtitles`)).body;
      return { title, line: lines.find(({ words }) => words.some(covers)) };
    }),
  );
  const { title, line } = tracks.find((track) => track.line);
  await openVideo(page, title);
  await media(page).expectPlaying();
  await press(page, 'Pause');
  await media(page).seek(12.3);
  await expect(activeLine(page)).toContainText(line.textEn);
  await expect(activeLine(page)).toContainText(line.textZh);
  await expect(page.getByTestId('lit-word')).toHaveText(line.words.find(covers).text);
});

test('Acceptance 3: a free user sees locked Chinese rows, and tapping a word opens the Paywall', async ({
  page,
  startAs,
}) => {
  const { lines } = await watch(page, await startAs());
  await expect(activeLine(page)).toContainText('Translation with Pro');
  await expect(page.getByTestId('subtitles')).not.toContainText(/[一-鿿]/);
  await expect(page.getByTestId('lit-word')).toHaveCount(0);

  await page.getByTestId('subtitles').getByText(lines[0].tokens[0].text, { exact: true }).first().click();
  await expect(shown(page, 'Tap any word to look it up')).toBeVisible();
  expect(await media(page).isPaused()).toBe(true);

  await page.getByRole('button', { name: /Get Pro/ }).click();
  await expect(page.getByTestId('subtitles')).toContainText(/[一-鿿]/);
});

test('the controls skip, step and repeat lines, and change speed and subtitles', async ({
  page,
  startAs,
}) => {
  const { lines } = await watch(page, await startAs({ pro: true }));
  await press(page, 'Pause');
  await media(page).seek(lines[4].startMs / 1000 + 0.2);
  await expect(activeLine(page)).toContainText(lines[4].textEn);
  await press(page, 'Next line');
  await expect(activeLine(page)).toContainText(lines[5].textEn);
  await press(page, 'Forward 5 seconds');
  expect(await media(page).time()).toBeCloseTo(lines[5].startMs / 1000 + 5, 1);
  await press(page, 'Back 5 seconds');
  await press(page, 'Previous line');
  await expect(activeLine(page)).toContainText(lines[4].textEn);

  await page.getByRole('radio', { name: 'EN', exact: true }).click();
  await expect(activeLine(page)).not.toContainText(lines[4].textZh);
  await page.getByRole('radio', { name: 'ZH' }).click();
  await expect(activeLine(page)).toContainText(lines[4].textZh);
  await expect(activeLine(page)).not.toContainText(lines[4].textEn);

  await press(page, 'Speed: 1×');
  await page.getByRole('radio', { name: '1.5×' }).click();
  await page.getByRole('switch', { name: 'Repeat line' }).click();
  await press(page, 'Play');
  await expect.poll(media(page).rate).toBe(1.5);
  await page.waitForTimeout(lines[4].endMs - lines[4].startMs);
  expect((await media(page).time()) * 1000).toBeLessThan(lines[4].endMs + 300);
  await media(page).expectPlaying();
});

test('the list follows the video until it is scrolled by hand', async ({ page, startAs }) => {
  const { lines } = await watch(page, await startAs({ pro: true }));
  await press(page, 'Pause');
  await media(page).seek(lines.at(-3).startMs / 1000 + 0.1);
  await expect(activeLine(page)).toContainText(lines.at(-3).textEn);
  await expect(activeLine(page)).toBeInViewport({ ratio: 1 });

  await activeLine(page).hover();
  await page.mouse.wheel(0, -5000);
  await expect(shown(page, lines[0].textZh)).toBeInViewport();
  await press(page, 'Next line');
  await page.waitForTimeout(600);
  await expect(shown(page, lines[0].textZh)).toBeInViewport();
  await press(page, 'Back to the current line');
  await expect(activeLine(page)).toBeInViewport({ ratio: 1 });
});

test('P2: an app that is killed while playing resumes within five seconds of where it was', async ({
  page,
  startAs,
  server,
  context,
}) => {
  const { video } = await watch(page, await startAs({ pro: true }));
  await media(page).seek(60);
  await expect.poll(media(page).time).toBeGreaterThan(67);
  const killedAt = await media(page).time();
  (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await page.waitForEvent('crash');

  const relaunched = await context.newPage();
  await relaunched.goto(server.url);
  await openVideo(relaunched, video.title);
  await expect.poll(media(relaunched).time, { intervals: [20] }).toBeGreaterThan(1);
  expect(await media(relaunched).time()).toBeGreaterThan(killedAt - 5);
  expect(await media(relaunched).time()).toBeLessThan(killedAt + 1);
});

test('leaving the Player saves the position on the account', async ({ page, startAs }) => {
  const learner = await startAs();
  const { video } = await watch(page, learner);
  await expect.poll(media(page).time).toBeGreaterThan(1);
  await press(page, 'Back');
  await expect.poll(() => savedMs(learner, video.id)).toBeGreaterThan(900);
});

test('P1: a paused device takes up the position that another device reached, and writes nothing', async ({
  page,
  startAs,
  context,
}) => {
  const learner = await startAs({ pro: true });
  const { video } = await watch(page, learner);
  await press(page, 'Pause');
  await expect.poll(() => savedMs(learner, video.id)).toBeGreaterThan(0);
  await page.waitForTimeout(1000);
  await learner.put('/progress', { contentId: video.id, contentType: 'video', positionMs: 80_000 });
  await context.setOffline(true);
  await context.setOffline(false);
  await expect.poll(media(page).time).toBeCloseTo(80, 1);
  await press(page, 'Back');
  await page.waitForTimeout(500);
  expect(await savedMs(learner, video.id)).toBe(80_000);
});

test("a free user's fourth episode of the day opens the Paywall and does not play", async ({
  page,
  startAs,
}) => {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Shanghai' });
  const prepare = (learner) =>
    giveActivity(learner, { 'episode:a': today, 'episode:b': today, 'episode:c': today });
  const [video] = await listedVideos(await startAs({ prepare }));
  await openVideo(page, video.title);
  await expect(shown(page, 'Upgrade to Pro')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await page.getByRole('button', { name: /Get Pro/ }).click();
  await press(page, 'Play');
  await media(page).expectPlaying();
});

test('without the network the Player says so, and plays once it is back', async ({
  page,
  startAs,
  context,
}) => {
  const { video } = await watch(page, await startAs({ pro: true }));
  await press(page, 'Back');
  await context.setOffline(true);
  await openVideo(page, video.title);
  await expect(shown(page, 'Videos need the network')).toBeVisible();
  await context.setOffline(false);
  await media(page).expectPlaying();
});
