import { expect, test } from './support/test';
import {
  bookRow,
  giveBook,
  listedWords,
  numberedWords,
  openBook,
  swipeLeft,
  wordsOnServer,
} from './support/book';
import { throttle } from './support/throttle';

const SEARCH = 'Search word, meaning or note';

test('no frame after a search shows a row of the list before it', async ({ page, startAs }) => {
  await startAs({ pro: true, prepare: (account) => giveBook(account, { ...numberedWords(60), calm: {} }) });
  await openBook(page);
  await expect(bookRow(page, 'word12')).toBeAttached();
  const firstFrame = await page.evaluateHandle(() => ({
    words: new Promise((typed) => addEventListener('input', typed, { once: true }))
      .then(() => new Promise(requestAnimationFrame))
      .then(() =>
        [...document.querySelectorAll('[data-testid=book-word]')]
          .filter((word) => word.getBoundingClientRect().top < innerHeight)
          .map((word) => word.firstChild?.textContent),
      ),
  }));
  await page.getByLabel(SEARCH).fill('calm');
  expect(await firstFrame.evaluate(({ words }) => words)).toEqual(['calm']);
  await expect.poll(() => listedWords(page)).toEqual(['calm']);
});

test('a search from far down the list starts at the top, and lists each match once', async ({
  page,
  startAs,
}) => {
  await startAs({ pro: true, prepare: (account) => giveBook(account, numberedWords(150)) });
  await openBook(page);
  await expect(bookRow(page, 'word12')).toBeAttached();
  await page.getByTestId('book-list').evaluate((list) => (list.scrollTop = 3550));
  await expect(bookRow(page, 'word52')).toBeInViewport();

  await page.getByLabel(SEARCH).fill('word14');
  const matches = ['word14', ...Array.from({ length: 10 }, (_, digit) => `word14${digit}`)];
  await expect.poll(() => listedWords(page)).toEqual(matches);
  await expect(bookRow(page, 'word140')).toBeInViewport();
});

test('a row that a search has given another word deletes and opens that word', async ({ page, startAs }) => {
  const learner = await startAs({
    prepare: (account) => giveBook(account, { able: {}, calm: {}, camp: {} }),
  });
  await openBook(page);
  await expect(bookRow(page, 'able')).toBeVisible();
  await page.getByLabel(SEARCH).fill('ca');
  await swipeLeft(page, 'calm', 300);
  await expect.poll(() => wordsOnServer(learner)).toEqual(['able', 'camp']);
  await bookRow(page, 'camp').click();
  await expect(page.getByTestId('headword')).toHaveText('camp');
});

test('a slow phone scrolls to the last word, while the list grows under the finger', async ({
  page,
  startAs,
}) => {
  await startAs({ pro: true, prepare: (account) => giveBook(account, numberedWords(3300)) });
  await openBook(page);
  await expect(bookRow(page, 'word12').first()).toBeAttached();
  await throttle(page);
  await page.getByTestId('book-list').evaluate(async (list) => {
    while (list.isConnected && list.scrollHeight < 3250 * 70) {
      list.scrollTop = Math.max(list.scrollTop + 80, list.scrollHeight - 4000);
      await new Promise(requestAnimationFrame);
    }
    list.scrollTop = list.scrollHeight;
  });
  await expect(bookRow(page, 'word3299')).toBeAttached();
});
