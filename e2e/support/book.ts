import type { Page } from '@playwright/test';
import { bareRecord } from '../../apps/server/test/vocabulary/support';

export function giveBook(learner, words: Record<string, object>) {
  const changes = Object.entries(words).map(([word, fields]) => bareRecord(word, fields));
  return learner.post('/vocab/sync', { changes });
}

export function numberedWords(count: number) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`word${index}`, {}]));
}

/** The words that the server holds and has not been told are deleted, in order. */
export async function wordsOnServer(learner): Promise<string[]> {
  const { body } = await learner.post('/vocab/sync', { changes: [] });
  return body.changes.flatMap(({ word, deleted }) => (deleted ? [] : [word])).sort();
}

export function openBook(page: Page) {
  return page.getByTestId('word-count').click();
}

export function bookRow(page: Page, word: string) {
  return page.getByTestId('book-row').filter({ hasText: word });
}

/** The words in the list from top to bottom. The list reuses its rows, so the page's order is no guide. */
export function listedWords(page: Page) {
  return page.getByTestId('book-word').evaluateAll((words) =>
    words
      .map((word) => ({ text: word.firstChild?.textContent, top: word.getBoundingClientRect().top }))
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text),
  );
}

/** Drags a finger leftwards along a word's row. */
export async function swipeLeft(page: Page, word: string, distance: number) {
  await bookRow(page, word).waitFor();
  const { y: top, height } = (await bookRow(page, word).boundingBox())!;
  const finger = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const touchPoints = [{ x: 350 - (distance * step) / 10, y: top + height / 2 }];
    await finger.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
