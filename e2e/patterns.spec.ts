import type { Page } from '@playwright/test';
import { shown } from './support/device';
import { button, openTomorrow } from './support/study';
import { expect, test } from './support/test';

const openList = (page: Page) => button(page, /^Sentence patterns/).click();
const row = (page: Page, number: number) => button(page, new RegExp(`^#${number} `));

async function expectToOpen(page: Page, number: number) {
  await row(page, number).click();
  await expect(page.getByRole('heading', { name: `Pattern #${number}` })).toBeVisible();
  await expect(button(page, 'Pronunciation')).toBeVisible();
  await button(page, 'Back').click();
}

test('Acceptance 8: after a free learner opens pattern #5, #6 is locked while #5 reopens', async ({
  page,
  startAs,
}) => {
  await startAs();
  await openList(page);
  await expectToOpen(page, 5);
  await expect(row(page, 6)).toHaveAccessibleName(/, locked$/);
  await row(page, 6).click();
  await expect(shown(page, "You have opened today's free pattern")).toBeVisible();
  await button(page, 'Back').click();
  await expectToOpen(page, 5);

  await openTomorrow(page);
  await openList(page);
  await expectToOpen(page, 6);
  await expect(row(page, 5)).toHaveAccessibleName(/, locked$/);
});

test('Pro opens any of the 227 patterns, each in six sections that fold', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  const [pattern] = (await learner.get('/patterns')).body.items;
  await openList(page);
  await expect(shown(page, '227 patterns')).toBeVisible();
  await expectToOpen(page, 2);
  await row(page, 1).click();
  await button(page, 'Pronunciation').click();
  const sections = {
    Pronunciation: pattern.pronunciation,
    Shadowing: pattern.shadowing,
    'Literal meaning': pattern.literal,
    'When to use it': pattern.situation,
    'How it feels': pattern.emotion,
    Examples: pattern.examples.at(-1).zh,
  };
  for (const [title, text] of Object.entries(sections)) {
    await expect(shown(page, text)).toHaveCount(0);
    await button(page, title).click();
    await expect(shown(page, text)).toBeInViewport();
    await button(page, title).click();
  }
});

test('shadowing plays the recording, then leaves a turn to repeat it', async ({ page, startAs }) => {
  const learner = await startAs();
  const [pattern] = (await learner.get('/patterns')).body.items;
  await openList(page);
  await row(page, 1).click();
  await button(page, 'Shadowing').click();
  await Promise.all([
    page.waitForResponse(`**${pattern.pronunciationAudioUrl}`),
    button(page, 'Listen and repeat').click(),
  ]);
  await expect(shown(page, 'Your turn: say it aloud (1 of 3)')).toBeVisible();
  await expect(shown(page, 'Your turn: say it aloud (2 of 3)')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(shown(page, /Your turn|Listen…/)).toHaveCount(0);
});
