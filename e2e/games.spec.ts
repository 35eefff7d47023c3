import type { Page } from '@playwright/test';
import { giveBook, wordsOnServer } from './support/book';
import { giveActivity, openTab, shown } from './support/device';
import { button, buyPro, openTomorrow, phoneDate, streakUntilYesterday } from './support/study';
import { expect, test } from './support/test';

const BOOK = {
  thrive: '茁壮成长',
  vivid: '生动的',
  borrow: '借入',
  calm: '平静',
  brisk: '轻快的',
  persist: '坚持',
  octopus: '章鱼',
  ladder: '梯子',
};

async function startGame(page: Page, name: string) {
  await openTab(page, 'Practice');
  await button(page, new RegExp(`^${name}`)).click();
}

/** Plays a round to its result; `answer` makes the choice for each prompt. */
async function play(page: Page, length: number, answer: (prompt: string, index: number) => Promise<void>) {
  for (let index = 0; index < length; index += 1) {
    await expect(shown(page, `Question ${index + 1} of ${length}`)).toBeVisible();
    await answer(await page.getByTestId('prompt').innerText(), index);
    await button(page, 'Check').click();
    await button(page, index === length - 1 ? 'See result' : 'Continue').click();
  }
}

const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const lessonsOf = async (learner) => (await learner.get('/lessons')).body.items;

test('Acceptance 10: a game takes a streak of 4, last active yesterday, to 5', async ({ page, startAs }) => {
  await startAs({ prepare: (learner) => giveActivity(learner, streakUntilYesterday(4)) });
  await expect(page.getByTestId('streak-count')).toHaveText('4');
  await startGame(page, 'Meaning matching');
  await play(page, 8, () => page.getByRole('radio').first().click());
  await expect(page.getByTestId('result-streak')).toHaveText('5');
  await button(page, 'Done').click();
  await openTab(page, 'Home');
  await expect(page.getByTestId('streak-count')).toHaveText('5');
});

test("meaning matching asks the learner's own words, and moves none of their stages", async ({
  page,
  startAs,
}) => {
  const due = { stage: 2, dueAt: new Date(Date.now() - 86_400_000).toISOString() };
  const words = Object.fromEntries(Object.entries(BOOK).map(([word, gloss]) => [word, { gloss, ...due }]));
  const learner = await startAs({ prepare: (one) => giveBook(one, words) });
  await expect(page.getByTestId('word-count')).toHaveText('8');
  await startGame(page, 'Meaning matching');
  await play(page, 8, (word, index) =>
    index === 0
      ? page.getByRole('radio').filter({ hasNotText: BOOK[word] }).first().click()
      : pick(page, BOOK[word]),
  );
  await expect(page.getByTestId('score')).toHaveText('7/8');
  const logged = async () =>
    (await learner.post('/vocab/sync', { changes: [] })).body.changes.map(({ stage, dueAt, reviews }) => ({
      stage,
      dueAt,
      answers: reviews.length,
    }));
  await expect.poll(logged).toEqual(Array(8).fill({ ...due, answers: 1 }));
});

test('sentence building uses the lessons for an empty book, and adds the word that was missed', async ({
  page,
  startAs,
}) => {
  const learner = await startAs();
  const taught = (await lessonsOf(learner)).flatMap(({ words }) => words);
  const tiles = page.getByRole('group', { name: 'Words to use' });
  const missed: string[] = [];
  await startGame(page, 'Sentence building');
  await play(page, 5, async (prompt, index) => {
    const { word, exampleEn } = taught.find(({ exampleZh }) => exampleZh === prompt);
    await tiles.getByRole('button').first().click();
    await expect(button(page, 'Check')).toBeDisabled();
    await page.getByRole('group', { name: 'Your sentence' }).getByRole('button').click();
    const order = exampleEn.split(' ');
    if (index === 2) missed.push(word);
    for (const name of index === 2 ? order.reverse() : order) {
      await tiles.getByRole('button', { name, exact: true }).first().click();
    }
  });
  await expect(page.getByTestId('score')).toHaveText('4/5');
  await expect(page.getByRole('status').filter({ hasText: missed[0] })).toBeVisible();
  await expect.poll(() => wordsOnServer(learner)).toEqual(missed);
});

test('scene simulation scores the replies that fit, and its result shows a badge earned', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: (one) => giveActivity(one, streakUntilYesterday(6)) });
  const turns = (await lessonsOf(learner)).flatMap(({ dialogueScript }) => dialogueScript);
  await expect(page.getByTestId('streak-count')).toHaveText('6');
  await startGame(page, 'Scene simulation');
  await play(page, 5, async (prompt) => {
    const replies = turns
      .filter((_, index) => turns[index - 1]?.textEn === prompt)
      .map(({ textEn }) => textEn);
    const offered = await page.getByRole('radio').allInnerTexts();
    await pick(
      page,
      offered.find((choice) => replies.includes(choice))!,
    );
  });
  await expect(page.getByTestId('score')).toHaveText('5/5');
  await expect(shown(page, 'New badge: 7-day streak')).toBeVisible();
});

test('the third free game can be finished, a fourth opens the Paywall, and tomorrow brings three more', async ({
  page,
  startAs,
}) => {
  await startAs({
    prepare: (learner) => giveActivity(learner, { 'game:a': phoneDate(), 'game:b': phoneDate() }),
  });
  await startGame(page, 'Scene simulation');
  await button(page, 'Back').click();
  await expect(shown(page, '1 free game left today')).toBeVisible();
  await startGame(page, 'Scene simulation');
  await play(page, 5, () => page.getByRole('radio').first().click());
  await button(page, 'Play again').click();
  await expect(shown(page, "You have played today's 3 free games")).toBeVisible();

  await openTomorrow(page);
  await openTab(page, 'Practice');
  await expect(shown(page, '3 free games left today')).toBeVisible();
});

test('buying Pro lifts the game cap without a restart', async ({ page, startAs }) => {
  const used = Object.fromEntries(['a', 'b', 'c'].map((id) => [`game:${id}`, phoneDate()]));
  await startAs({ prepare: (learner) => giveActivity(learner, used) });
  await openTab(page, 'Practice');
  await expect(shown(page, '0 free games left today')).toBeVisible();
  await startGame(page, 'Meaning matching');
  await buyPro(page);
  await startGame(page, 'Meaning matching');
  await expect(shown(page, 'Question 1 of 8')).toBeVisible();
});
