import { expect, type Page } from '@playwright/test';
import type { Learner } from '../../apps/server/test/support/client';
import { shortMeaning } from '../../packages/core/src/review/meaning';
import type { SubtitleLine } from '../../packages/core/src/wire/subtitles';
import { media } from './player';

export const DAY_MS = 86_400_000;

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function wordSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Word' });
}

export function openReview(page: Page) {
  return page.getByTestId('due-count').filter({ hasText: /\d/ }).click();
}

/** Selects an option and checks it. */
export async function choose(page: Page, label: string) {
  await page.getByRole('radio', { name: label, exact: true }).click();
  await press(page, 'Check');
}

export async function recordOnServer(learner: Learner, word: string) {
  const { body } = await learner.post('/vocab/sync', { changes: [] });
  return body.changes.find((record: { word: string }) => record.word === word);
}

/** Pauses the Player on a line, and taps one of its words. */
export async function tapWord(page: Page, line: SubtitleLine, text: string) {
  await media(page).expectPlaying();
  await press(page, 'Pause');
  await media(page).seek(line.startMs / 1000 + 0.1);
  const row = page.getByTestId('active-line').filter({ hasText: line.textEn });
  await row.getByText(text, { exact: true }).first().click();
  await expect(wordSheet(page)).toBeVisible();
}

/** Opens the app again a day later, and answers the one saved word rightly. */
export async function reviewNextDay(page: Page, record: { word: string; gloss: string }) {
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(page.getByTestId('due-count')).toHaveText('1');
  await openReview(page);
  await choose(page, shortMeaning(record));
  await press(page, 'Continue');
  await expect(page.getByTestId('review-score')).toHaveText('1 / 1');
}

/** The fields of an entry that was saved from a starter talk, for `giveBook`. */
export async function octopusWord(learner: Learner, word: string, fields = {}) {
  const { lines }: { lines: SubtitleLine[] } = (await learner.get('/videos/octopus-arms/subtitles')).body;
  const line = lines.slice(2).find(({ tokens }) => tokens.some(({ lemma }) => lemma === word))!;
  const { gloss, phonetic, tags, forms } = (await learner.get(`/dictionary/${word}`)).body;
  const example = {
    en: line.textEn,
    zh: line.textZh ?? '例句的翻译',
    form: line.tokens.find(({ lemma }) => lemma === word)!.text,
    contentId: 'octopus-arms',
    contentType: 'video',
    startMs: line.startMs,
    endMs: line.endMs,
    addedAt: 1,
  };
  return {
    gloss,
    phonetic,
    tags,
    forms,
    source: 'video',
    exampleEn: '',
    exampleZh: '',
    examples: [example],
    ...fields,
  };
}
