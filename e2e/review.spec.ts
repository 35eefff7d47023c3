import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { localDate } from '../packages/core/src/calendar';
import { giveBook } from './support/book';
import { giveActivity, openTab, shown } from './support/device';
import { media } from './support/player';
import { choose, DAY_MS, octopusWord, openReview, press, recordOnServer } from './support/review';
import { expect, test } from './support/test';

const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();
const question = (page: Page, kind: string) => page.getByTestId(`question-${kind}`);
const stageOnServer = (learner, word: string) =>
  expect.poll(async () => (await recordOnServer(learner, word)).stage);

/** Opens a review of "jar", saved from a talk, as a free learner. */
async function reviewJar({ page, startAs }, stage: number, beforeOpening?: () => Promise<unknown>) {
  let example;
  const learner = await startAs({
    async prepare(account) {
      const jar = await octopusWord(account, 'jar', { stage, gloss: 'n. 罐子' });
      [example] = jar.examples;
      await giveBook(account, { jar });
    },
  });
  await expect(page.getByTestId('due-count')).toHaveText('1');
  await beforeOpening?.();
  await openReview(page);
  return { learner, example };
}

test('Acceptance 9: an entry at stage 2 answered correctly goes to stage 3, due in 7 days', async ({
  page,
  startAs,
}) => {
  const { learner } = await reviewJar({ page, startAs }, 2);
  await choose(page, 'jar');
  await expect(shown(page, 'Stage 3 · returns in 7 days')).toBeVisible();
  await press(page, 'Continue');
  await expect(page.getByTestId('review-score')).toHaveText('1 / 1');
  await stageOnServer(learner, 'jar').toBe(3);
  expect((Date.parse((await recordOnServer(learner, 'jar')).dueAt) - Date.now()) / DAY_MS).toBeCloseTo(7, 2);

  await press(page, 'Done');
  await expect(page.getByTestId('due-count')).toHaveText('0');
  await expect(page.getByTestId('streak-count')).toHaveText('1');
});

test('P4: the gap question plays its own sentence, stops by position, and costs no episode', async ({
  page,
  startAs,
}) => {
  const { learner, example } = await reviewJar({ page, startAs }, 2);
  await expect(question(page, 'gap')).toContainText(example.en.replace('jar', '______'));
  const clip = media(page);
  await clip.expectPlaying();
  expect(await clip.time()).toBeGreaterThan(example.startMs / 1000 - 0.2);

  for (const landsEarlyBy of [0, 1.3]) {
    if (landsEarlyBy) {
      await press(page, 'Replay');
      await clip.seek(example.startMs / 1000 - landsEarlyBy);
    }
    await expect.poll(clip.isPaused).toBe(true);
    const overrun = (await clip.time()) - example.endMs / 1000;
    expect(overrun).toBeGreaterThanOrEqual(0);
    expect(overrun).toBeLessThan(1);
  }

  await choose(page, 'jar');
  const activity = async () =>
    (await learner.post('/activity/sync', { changes: [], digest: '' })).body.records ?? [];
  await expect.poll(async () => (await activity()).map(({ key }) => key.split(':')[0])).toEqual(['active']);
});

/** The greatest step in brightness between neighbouring pixels, above the Replay tag. Letters need edges. */
async function sharpestEdge(page: Page) {
  const { x, y, width, height } = (await page.locator('video').boundingBox())!;
  const clip = { x: x + 12, y: y + 12, width: width - 24, height: height / 2 };
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data.reduce(
    (most, value, at) => (at % info.width ? Math.max(most, Math.abs(value - data[at - 1])) : most),
    0,
  );
}

for (const [stage, kind] of [
  [2, 'gap'],
  [3, 'dictation'],
] as const) {
  test(`the picture of a ${kind} question shows, too blurred to read, until it is answered`, async ({
    page,
    startAs,
  }) => {
    await reviewJar({ page, startAs }, stage);
    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
    expect(await sharpestEdge(page)).toBeGreaterThan(1);
    expect(await sharpestEdge(page)).toBeLessThan(12);

    await press(page, 'Don’t know');
    await expect.poll(() => sharpestEdge(page)).toBeGreaterThan(100);
    await press(page, 'Undo last answer');
    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
    expect(await sharpestEdge(page)).toBeLessThan(12);
  });
}

test('a new word is asked for its meaning among four, though the book has no other', async ({
  page,
  startAs,
}) => {
  await reviewJar({ page, startAs }, 0);
  await expect(question(page, 'meaning').getByRole('radio')).toHaveCount(4);
  await expect(page.getByRole('button', { name: 'Check' })).toBeDisabled();
  await choose(page, '罐子');
  await expect(shown(page, 'Stage 1 · returns in 2 days')).toBeVisible();
  await press(page, 'Play the original clip');
  await media(page).expectPlaying();
});

test('the listening question says the word without showing it, and can be asked in text', async ({
  page,
  startAs,
}) => {
  const spoken = page.waitForRequest('**/speech/jar');
  await reviewJar({ page, startAs }, 1);
  await spoken;
  await expect(question(page, 'listen')).not.toContainText('jar');
  await press(page, 'Can’t listen now');
  await expect(question(page, 'meaning')).toContainText('jar');
  await choose(page, '罐子');
  await expect(shown(page, 'Stage 2 · returns in 4 days')).toBeVisible();
});

test('at stage 3 the missing word is typed while the clip plays', async ({ page, startAs }) => {
  await reviewJar({ page, startAs }, 3);
  await expect(question(page, 'dictation')).toBeVisible();
  await media(page).expectPlaying();
  await page.getByLabel('Your answer').fill(' Jar');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Stage 4 · returns in 15 days')).toBeVisible();
});

test('a slip in spelling can be undone, which puts the stage back', async ({ page, startAs }) => {
  const { learner } = await reviewJar({ page, startAs }, 5);
  await expect(question(page, 'spell')).not.toContainText('jar');
  await page.getByLabel('Your answer').fill('jat');
  await press(page, 'Check');
  await expect(shown(page, 'Stage 0 · returns tomorrow')).toBeVisible();
  await stageOnServer(learner, 'jar').toBe(0);

  await press(page, 'Undo last answer');
  await stageOnServer(learner, 'jar').toBe(5);
  await page.getByLabel('Your answer').fill('jar');
  await press(page, 'Check');
  await press(page, 'Continue');
  await expect(page.getByTestId('review-score')).toHaveText('1 / 1');
  await stageOnServer(learner, 'jar').toBe(6);
});

test('a missed word returns within the batch, and getting it right then moves no stage', async ({
  page,
  startAs,
}) => {
  const { learner } = await reviewJar({ page, startAs }, 2);
  await page.getByRole('radio').filter({ hasNotText: /^jar$/ }).first().click();
  await press(page, 'Check');
  await expect(shown(page, 'Not quite')).toBeVisible();
  await press(page, 'Continue');
  await expect(shown(page, 'Once more')).toBeVisible();
  await choose(page, 'jar');
  await press(page, 'Continue');
  await expect(page.getByTestId('review-score')).toHaveText('0 / 1');
  await expect.poll(async () => (await recordOnServer(learner, 'jar')).reviews.length).toBe(2);
  await stageOnServer(learner, 'jar').toBe(0);
});

test('offline the gap is asked in text, and the answer syncs on reconnecting', async ({
  page,
  startAs,
  context,
}) => {
  const { learner, example } = await reviewJar({ page, startAs }, 2, async () => {
    await openTab(page, 'Profile');
    await expect(shown(page, 'Sign out')).toBeVisible();
    await openTab(page, 'Home');
    await context.setOffline(true);
  });
  await expect(question(page, 'gap')).toContainText(example.zh);
  await expect(page.locator('video')).toHaveCount(0);
  await choose(page, 'jar');
  await expect(shown(page, 'Stage 3 · returns in 7 days')).toBeVisible();
  await context.setOffline(false);
  await stageOnServer(learner, 'jar').toBe(3);
});

for (const [trouble, address, answer] of [
  [
    'is gone',
    '**/playback',
    (route) => route.fulfill({ status: 410, json: { error: { code: 'video_removed', message: '' } } }),
  ],
  ['does not load', '**/media/**', () => undefined],
] as const) {
  test(`a dictation whose video ${trouble} becomes a spelling question`, async ({ page, startAs }) => {
    await reviewJar({ page, startAs }, 3, () => page.route(address, answer));
    await expect(question(page, 'spell')).toContainText('The clip cannot be played now');
    await expect(question(page, 'spell')).toContainText('罐子');
  });
}

test('a backlog goes 20 at a time, oldest first, and leaving midway loses nothing', async ({
  page,
  startAs,
}) => {
  const words = Array.from({ length: 23 }, (_, index) => [`word${index}`, { dueAt: daysAgo(30 - index) }]);
  await startAs({ pro: true, prepare: (learner) => giveBook(learner, Object.fromEntries(words)) });
  await expect(page.getByTestId('due-count')).toHaveText('23');
  const answer = async (index: number) => {
    await expect(page.getByTestId('headword')).toHaveText(`word${index}`);
    await choose(page, '释义');
    await press(page, 'Continue');
  };
  await openReview(page);
  await expect(shown(page, '0 of 20 done · 23 still due')).toBeVisible();
  await answer(0);
  await page.reload();

  await openReview(page);
  await expect(shown(page, '0 of 20 done · 22 still due')).toBeVisible();
  for (let index = 1; index <= 20; index += 1) await answer(index);
  await expect(page.getByTestId('review-score')).toHaveText('20 / 20');
  await press(page, 'Review 2 more (2 due)');
  await expect(page.getByTestId('headword')).toHaveText('word21');
});

test('with nothing due it says when a word is, and early practice moves no stage', async ({
  page,
  startAs,
}) => {
  const dueAt = daysAgo(-3);
  const learner = await startAs({ prepare: (account) => giveBook(account, { calm: { stage: 4, dueAt } }) });
  await openReview(page);
  await expect(shown(page, '1 word is due in 3 days.')).toBeVisible();
  await press(page, 'Practise early');
  await press(page, 'Don’t know');
  await expect(shown(page, 'Stage 4 · returns in 3 days')).toBeVisible();
  await expect
    .poll(() => recordOnServer(learner, 'calm'))
    .toMatchObject({ stage: 4, dueAt, reviews: [{ counted: false }] });
});

test('a review from the Practice tab can earn a badge, and shows in the memory statistics', async ({
  page,
  startAs,
}) => {
  const today = new Date(new Date().toLocaleString('en-US', { timeZone: 'Asia/Shanghai' })).getTime();
  const activeDays = [1, 2, 3, 4, 5, 6].map((days) => [`active:${localDate(today - days * DAY_MS)}`, true]);
  await startAs({
    async prepare(learner) {
      await giveActivity(learner, Object.fromEntries(activeDays));
      await giveBook(learner, { calm: {}, brisk: { stage: 5, dueAt: daysAgo(-20) } });
    },
  });
  await expect(page.getByTestId('streak-count')).toHaveText('6');
  await openTab(page, 'Practice');
  await press(page, 'Review due words');
  await choose(page, '释义');
  await press(page, 'Continue');
  await expect(shown(page, 'New badge: 7-day streak')).toBeVisible();
  await press(page, 'Done');

  await press(page, 'Memory');
  await expect(page.getByTestId('memory-words')).toHaveText('2');
  await expect(page.getByTestId('memory-mastered')).toHaveText('1');
  await expect(page.getByTestId('memory-recall')).toHaveText('100%');
  await expect(page.getByRole('img', { name: /: 1 answer$/ })).toBeVisible();
  await expect(shown(page, 'Illustration')).toBeVisible();
});
