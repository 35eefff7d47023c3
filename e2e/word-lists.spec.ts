import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { bookRow, giveBook, numberedWords, openBook, swipeLeft, wordsOnServer } from './support/book';
import { openAs, shown } from './support/device';
import { expect, test } from './support/test';

async function openWordLists(page: Page) {
  await openBook(page);
  await page.getByRole('button', { name: 'Import and export' }).click();
}

async function chooseFile(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await chooser.setFiles({ name: '单词.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

function previewCounts(page: Page) {
  return page.getByTestId(/^import-(added|merged|skipped)$/);
}

test('an import is previewed with its reasons, stops at the free cap and says so', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({
    prepare: (account) => giveBook(account, { ...numberedWords(17), borrow: {} }),
  });
  await openWordLists(page);
  await chooseFile(page, 'borrowed\ncalm\nqzxqzx\nvivid\nbrisk\n');
  await expect(previewCounts(page)).toHaveText(['2', '1', '2']);
  await expect(shown(page, 'The free book holds 20 words, so 1 word will not fit.')).toBeVisible();
  await expect(shown(page, 'Not in the dictionary, and no meaning given (1)')).toBeVisible();
  expect(await wordsOnServer(learner)).toHaveLength(18);

  await page.getByRole('button', { name: 'Import 3 words' }).click();
  await expect(shown(page, '2 added, 1 merged, 2 skipped.')).toBeVisible();
  await expect.poll(() => wordsOnServer(learner)).toHaveLength(20);
});

test('a deleted word is imported only when the learner asks for it', async ({ page, startAs }) => {
  await startAs({ prepare: (account) => giveBook(account, { calm: {}, vivid: {} }) });
  await openBook(page);
  await swipeLeft(page, 'calm', 300);
  await page.getByRole('button', { name: 'Import and export' }).click();
  await chooseFile(page, 'calm');
  await expect(previewCounts(page)).toHaveText(['0', '0', '1']);
  await page.getByRole('button', { name: 'Add anyway' }).click();
  await page.getByRole('button', { name: 'Import 1 word' }).click();
  await expect(bookRow(page, 'calm')).toBeVisible();
});

test('a broken file is refused with its line', async ({ page, startAs }) => {
  await startAs();
  await openWordLists(page);
  await chooseFile(page, 'word,note\ncalm,fine\nvivid,"open');
  await expect(page.getByRole('alert')).toContainText(
    'Line 3 · A quotation mark opens a cell and is not closed.',
  );
});

test('V10: a backup exported offline moves notes, stages and due dates to another account', async ({
  page,
  context,
  server,
  startAs,
}) => {
  const dueAt = '2031-03-17T00:00:00.000Z';
  const words = {
    calm: { note: '他说 "ok", 然后\n走了', stage: 3, dueAt },
    sum: { note: '=1+1', stage: 6, dueAt },
  };
  await startAs({ prepare: (account) => giveBook(account, words) });
  await openWordLists(page);
  await shown(page, 'Full backup (CSV)').waitFor();
  await context.setOffline(true);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shown(page, 'Full backup (CSV)').click(),
  ]);
  await context.setOffline(false);

  const other = await server.signIn();
  await openAs(page, server.url, other);
  await openWordLists(page);
  await chooseFile(page, await readFile(await download.path(), 'utf8'));
  await page.getByRole('button', { name: 'Import 2 words' }).click();
  await expect.poll(() => wordsOnServer(other)).toEqual(['calm', 'sum']);
  expect((await other.post('/vocab/sync', { changes: [] })).body.changes).toMatchObject(Object.values(words));
});
