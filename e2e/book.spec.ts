import type { Page } from '@playwright/test';
import {
  bookRow,
  dragFinger,
  giveBook,
  listedWords,
  numberedWords,
  openBook,
  swipeLeft,
  wordsOnServer,
} from './support/book';
import { shown } from './support/device';
import { expect, test } from './support/test';

const inDays = (days: number) => new Date(Date.now() + days * 24 * 3_600_000).toISOString();

const THREE_WORDS = {
  persist: { gloss: '坚持', dueAt: inDays(-2), createdAt: inDays(-9), tags: ['cet4'], source: 'video' },
  calm: { gloss: '平静', dueAt: inDays(20), createdAt: inDays(-1), stage: 5, note: 'like a lake' },
  choose: { gloss: '选择', dueAt: inDays(3), createdAt: inDays(-5), forms: ['chose'], tags: ['cet4'] },
};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function typeWord(page: Page, word: string) {
  await button(page, 'Add a word').click();
  await page.getByLabel('Word or phrase').fill(word);
}

test('Acceptance 5: a free user with 20 words who adds a 21st sees the Paywall, and nothing is saved', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: (account) => giveBook(account, numberedWords(20)) });
  await openBook(page);
  await expect(shown(page, 'Free plan: 20 of 20 words')).toBeVisible();
  await typeWord(page, 'resilient');
  await button(page, 'Add to vocabulary').click();
  await expect(shown(page, 'Your free book holds 20 words')).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, /^20 words$/)).toBeVisible();
  expect(await wordsOnServer(learner)).toHaveLength(20);
  await button(page, 'Add a word').click();
  await expect(page.getByLabel('Word or phrase')).toHaveValue('resilient');
});

test('Acceptance 12: a word deleted offline goes at once, and stays deleted after reconnecting', async ({
  page,
  context,
  startAs,
}) => {
  const learner = await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await expect(bookRow(page, 'calm')).toBeVisible();
  await context.setOffline(true);
  await swipeLeft(page, 'calm', 120);
  await button(page, 'Delete calm').click();
  await expect(bookRow(page, 'calm')).toBeHidden();
  await expect(shown(page, '2 words · 1 to sync')).toBeVisible();
  expect(await wordsOnServer(learner)).toContain('calm');

  await context.setOffline(false);
  await expect(shown(page, /^2 words$/)).toBeVisible();
  expect(await wordsOnServer(learner)).toEqual(['choose', 'persist']);
  await page.reload();
  await openBook(page);
  await expect.poll(() => listedWords(page)).toEqual(['persist', 'choose']);
});

test('a long swipe deletes, and undo brings the word back with its schedule', async ({ page, startAs }) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await swipeLeft(page, 'calm', 300);
  await expect(bookRow(page, 'calm')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(bookRow(page, 'calm')).toContainText('In 20 days');
});

test('a typed form is saved under its lemma, due tomorrow', async ({ page, startAs }) => {
  const learner = await startAs();
  await openBook(page);
  await expect(shown(page, 'Your book fills itself')).toBeVisible();
  await typeWord(page, 'Borrowed');
  await page.keyboard.press('Enter');
  await expect(bookRow(page, 'borrow')).toContainText(/借.*Due tomorrow/);
  await expect.poll(() => wordsOnServer(learner)).toEqual(['borrow']);
});

test('a word added with no server outlives a restart, and is sent when it is back', async ({
  page,
  startAs,
}) => {
  const learner = await startAs();
  await page.route(/vocab\/sync|dictionary/, (route) => route.abort());
  await openBook(page);
  await typeWord(page, 'brisk');
  await button(page, 'Add to vocabulary').click();
  await expect(shown(page, 'The dictionary cannot be reached')).toBeVisible();
  await page.getByLabel('Meaning', { exact: true }).fill('轻快的');
  await button(page, 'Add to vocabulary').click();
  await expect(shown(page, '1 word · 1 to sync')).toBeVisible();

  await page.reload();
  await openBook(page);
  await expect(bookRow(page, 'brisk')).toContainText('轻快的');
  await page.unrouteAll();
  await expect.poll(() => wordsOnServer(learner), { timeout: 30_000 }).toEqual(['brisk']);
});

test('a write that the device refuses is shown, and made again', async ({ page, startAs }) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await expect(bookRow(page, 'calm')).toBeVisible();
  await page.route('**/vocab/sync', (route) => route.abort());
  const repair = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await swipeLeft(page, 'calm', 300);
  await expect(shown(page, 'This device cannot save right now').last()).toBeVisible();
  await repair.evaluate((run) => run());
  await expect(shown(page, 'This device cannot save right now')).toHaveCount(0);
  await page.reload();
  await openBook(page);
  await expect.poll(() => listedWords(page)).toEqual(['persist', 'choose']);
});

test('V12: pinyin being composed in the search box is left alone, and the Chinese finds the word', async ({
  page,
  context,
  startAs,
}) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  const search = page.getByLabel('Search word, meaning or note');
  await search.click();
  const keyboard = await context.newCDPSession(page);
  for (const text of ['j', 'jian', 'jian chi']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(search).toHaveValue(text);
  }
  await keyboard.send('Input.insertText', { text: '坚持' });
  await expect(search).toHaveValue('坚持');
  await expect.poll(() => listedWords(page)).toEqual(['persist']);
});

test('the book is searched, sorted and filtered', async ({ page, startAs }) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  const expectList = (words: string[]) => expect.poll(() => listedWords(page)).toEqual(words);
  await expectList(['persist', 'choose', 'calm']);
  await page.getByLabel('Search word, meaning or note').fill('lake');
  await expectList(['calm']);
  await button(page, 'Clear search').click();

  await button(page, 'Sort and filter').click();
  await page.getByRole('radio', { name: 'A to Z' }).click();
  await page.getByRole('checkbox', { name: 'CET-4' }).click();
  await button(page, 'Show 2 words').click();
  await expectList(['choose', 'persist']);
  await page.getByRole('checkbox', { name: 'Mastered' }).click();
  await button(page, 'Clear filters').click();
  await expectList(['calm', 'choose', 'persist']);
});

test('two browser tabs take turns with the book, and neither erases the other’s unsynced edit', async ({
  page,
  context,
  server,
  startAs,
}) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await expect(bookRow(page, 'calm')).toBeVisible();
  await context.route('**/vocab/sync', (route) => route.abort());
  const other = await context.newPage();
  await other.goto(server.url);
  await openBook(other);
  await swipeLeft(other, 'calm', 300);
  await expect(bookRow(other, 'calm')).toBeHidden();

  await page.bringToFront();
  await button(page, 'Use it here').click();
  await swipeLeft(page, 'choose', 300);
  await expect(shown(page, '1 word · 2 to sync')).toBeVisible();
});

test('a long book scrolls to its last word, and a row that is reused is not left open', async ({
  page,
  startAs,
}) => {
  await startAs({
    pro: true,
    prepare: (account) => giveBook(account, { ...numberedWords(300), calm: THREE_WORDS.calm }),
  });
  await openBook(page);
  await swipeLeft(page, 'word0', 120);
  await expect(button(page, 'Delete word0')).toBeVisible();
  await expect(async () => {
    await page.getByTestId('book-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bookRow(page, 'calm')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(button(page, /^Delete /)).toHaveCount(0);
});

test('a word is deleted without a swipe from its sheet', async ({ page, startAs }) => {
  const learner = await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await bookRow(page, 'calm').press('Enter');
  await button(page, 'Delete').click();
  await expect.poll(() => wordsOnServer(learner)).toEqual(['choose', 'persist']);
});

test('a swipe made with a mouse shows the Delete button, and does not open the word', async ({
  page,
  startAs,
}) => {
  await startAs({ prepare: (account) => giveBook(account, THREE_WORDS) });
  await openBook(page);
  await bookRow(page, 'calm').hover();
  const { y } = (await bookRow(page, 'calm').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Delete calm').click();
  await expect.poll(() => listedWords(page)).toEqual(['persist', 'choose']);
});

test('a finger moving up the list scrolls it', async ({ page, startAs }) => {
  await startAs({ pro: true, prepare: (account) => giveBook(account, numberedWords(60)) });
  await openBook(page);
  await expect(bookRow(page, 'word10')).toBeAttached();
  await dragFinger(page, { x: 200, y: 700 }, { x: 0, y: -400 });
  await expect(bookRow(page, 'word0')).not.toBeInViewport();
});

test('under another screen, the list draws no more rows and keeps its place', async ({ page, startAs }) => {
  await startAs({ pro: true, prepare: (account) => giveBook(account, numberedWords(150)) });
  await openBook(page);
  await expect(bookRow(page, 'word10')).toBeAttached();
  await page.getByTestId('book-list').evaluate((list) => (list.scrollTop = 3550));
  await expect(bookRow(page, 'word52')).toBeInViewport();

  await button(page, /memory/i).click();
  await expect(page.getByTestId('memory-words')).toHaveText('150');
  await expect(bookRow(page, 'word52')).toBeHidden();
  expect(await page.getByTestId('book-row').count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(bookRow(page, 'word52')).toBeInViewport();
});
