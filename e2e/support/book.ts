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

type Point = { x: number; y: number };

export async function dragFinger(page: Page, from: Point, by: Point) {
  const finger = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const touchPoints = [{ x: from.x + (by.x * step) / 10, y: from.y + (by.y * step) / 10 }];
    await finger.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeLeft(page: Page, word: string, distance: number) {
  await bookRow(page, word).waitFor();
  const { y, height } = (await bookRow(page, word).boundingBox())!;
  await dragFinger(page, { x: 350, y: y + height / 2 }, { x: -distance, y: 0 });
}
