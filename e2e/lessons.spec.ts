import type { Page } from '@playwright/test';
import { giveBook, numberedWords, wordsOnServer } from './support/book';
import { giveActivity, shown } from './support/device';
import { button } from './support/study';
import { expect, test } from './support/test';

async function openLesson(page: Page, learner) {
  const { body } = await learner.get('/lessons?country=AU');
  const lesson = body.items.find(({ scene }) => scene === 'bank');
  await button(page, /^Scene lessons/).click();
  await button(page, /^Australia/).click();
  await button(page, new RegExp(lesson.title)).click();
  return { ...lesson, turns: lesson.dialogueScript.filter(({ speaker }) => speaker === 'user') };
}

const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function type(page: Page, reply: string) {
  await page.getByLabel('Or type your own reply').fill(reply);
  await button(page, 'Send').click();
}

test("a word chip plays its recording, states the voice's real accent, and can be added", async ({
  page,
  startAs,
}) => {
  const learner = await startAs();
  const { words } = await openLesson(page, learner);
  await Promise.all([
    page.waitForResponse(`**${words[3].audioUrl}`),
    page.getByRole('checkbox', { name: words[3].word }).click(),
  ]);
  await expect(shown(page, words[3].gloss)).toBeVisible();
  await expect(shown(page, 'Synthetic voice, British accent (not Australian)')).toBeVisible();
  await button(page, 'Add to vocabulary').click();
  await expect(button(page, 'In your book')).toBeDisabled();
  await expect.poll(() => wordsOnServer(learner)).toEqual([words[3].word]);
});

test('Acceptance 5: a 21st word from a lesson opens the Paywall and is not saved', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: (one) => giveBook(one, numberedWords(20)) });
  await expect(page.getByTestId('word-count')).toHaveText('20');
  await openLesson(page, learner);
  await button(page, 'Add to vocabulary').click();
  await expect(shown(page, 'Your free book holds 20 words')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('word-count')).toHaveText('20');
});

test('a dialogue ticks target words in any form, and refuses replies that do not fit', async ({
  page,
  startAs,
}) => {
  const { turns } = await openLesson(page, await startAs());
  await button(page, 'Simulate dialogue').click();
  await pick(page, turns[0].distractors[0]);
  await expect(shown(page, 'That does not fit here. Try another reply.')).toBeVisible();
  await type(page, '我想开户');
  await expect(shown(page, 'Write your reply in English.')).toBeVisible();
  await expect(page.getByLabel('Or type your own reply')).toHaveValue('我想开户');

  await type(page, 'What are the INTEREST RATES on your savings accounts?');
  await expect(page.getByRole('listitem', { name: /, used$/ })).toHaveText([
    /savings account/,
    /interest rate/,
  ]);
  await expect(shown(page, `One way to say it: ${turns[0].textEn}`)).toBeVisible();
});

test('finishing a lesson adds its words, marks the day, and earns the badge with the sixth country', async ({
  page,
  startAs,
}) => {
  const others = ['US', 'UK', 'CA', 'NZ', 'IE'].map((country) => [
    `lesson:${country.toLowerCase()}-bank`,
    country,
  ]);
  const learner = await startAs({ prepare: (one) => giveActivity(one, Object.fromEntries(others)) });
  const { turns, words, title } = await openLesson(page, learner);
  await button(page, 'Simulate dialogue').click();
  for (const { textEn } of turns) await pick(page, textEn);
  await expect(shown(page, `You used ${words.length} of ${words.length} target words.`)).toBeVisible();
  await expect(shown(page, 'New badge: All six countries')).toBeVisible();
  await expect.poll(() => wordsOnServer(learner)).toEqual(words.map(({ word }) => word).sort());

  await button(page, 'Done').click();
  await expect(button(page, new RegExp(title))).toContainText('Done');
  await page.reload();
  await expect(page.getByTestId('streak-count')).toHaveText('1');
});
