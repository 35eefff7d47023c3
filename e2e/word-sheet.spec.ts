import type { Page } from '@playwright/test';
import { bookRow, giveBook, numberedWords, openBook, wordsOnServer } from './support/book';
import { giveActivity, shown } from './support/device';
import { listedVideos, media, openVideo } from './support/player';
import { octopusWord, press, recordOnServer, tapWord, wordSheet } from './support/review';
import { expect, test } from './support/test';

const isHard = (glossary) => (token) => !token.isName && !token.phrase && glossary[token.lemma]?.band > 0;

/** Opens the first listed video, and taps the first of its words that suits. `edit` changes the track on its way. */
async function tapFirst(page: Page, learner, suits = isHard, edit?: (track, line, token) => void) {
  const [video] = await listedVideos(learner);
  const track = (await learner.get(`/videos/${video.id}/subtitles`)).body;
  const line = track.lines.find(({ tokens }) => tokens.some(suits(track.glossary)));
  const token = line.tokens.find(suits(track.glossary));
  const entry = track.glossary[token.lemma];
  if (edit) {
    edit(track, line, token);
    await page.route('**/subtitles', (route) => route.fulfill({ json: track }));
  }
  await openVideo(page, video.title);
  await tapWord(page, line, token.text);
  return { line, token, entry, word: entry.headword };
}

async function watchToTheEnd(page: Page, learner) {
  const [video] = await listedVideos(learner);
  await openVideo(page, video.title);
  await media(page).expectPlaying();
  await media(page).seek(video.durationSec - 2);
  await expect.poll(media(page).isPaused).toBe(true);
}

const asBeginner = (learner) => giveActivity(learner, { 'setting:level': 'gaokao' });

test('Acceptance 4: a Pro user taps a word and adds it, and it is in the book due tomorrow', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ pro: true });
  await page.route(/\/(dictionary|translate)/, (route) => route.abort());
  const { line, token, entry, word } = await tapFirst(page, learner);
  await expect(page.getByTestId('gloss')).toContainText(entry.senses[token.sense ?? 0].zh);
  for (const text of [word, entry.phonetic, line.textEn, line.textZh])
    await expect(wordSheet(page)).toContainText(text);
  await Promise.all([page.waitForRequest(`**/speech/${word}`), press(page, `Pronounce ${word}`)]);

  await press(page, 'Add to vocabulary');
  await expect(page.getByTestId('saved-word').first()).toBeVisible();
  await page.reload();
  await openBook(page);
  await expect(bookRow(page, word)).toContainText('Due tomorrow');
  await expect
    .poll(() => recordOnServer(learner, word))
    .toMatchObject({ stage: 0, exampleEn: line.textEn, exampleZh: line.textZh });
});

test('tapping part of a phrase offers the phrase, which can be saved', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  const { token } = await tapFirst(page, learner, () => (candidate) => Boolean(candidate.phrase));
  await press(page, /Part of the phrase/);
  await expect(page.getByTestId('headword')).toHaveText(token.phrase);
  await press(page, 'Add to vocabulary');
  await expect.poll(() => wordsOnServer(learner)).toEqual([token.phrase]);
});

test('"I know this" keeps a word out of the book', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  const { word } = await tapFirst(page, learner);
  await press(page, 'I know this');
  await expect.poll(() => recordOnServer(learner, word)).toMatchObject({ known: true, deleted: true });
});

test('with save on tap, the tap alone saves the word, and can be undone', async ({ page, startAs }) => {
  const learner = await startAs({
    pro: true,
    prepare: (account) => giveActivity(account, { 'setting:saveOnTap': true }),
  });
  const { word } = await tapFirst(page, learner);
  await expect(wordSheet(page)).toContainText('In your book');
  await press(page, 'Undo');
  await expect(wordSheet(page)).toContainText('Add to vocabulary');
  await expect.poll(() => recordOnServer(learner, word)).toMatchObject({ deleted: true });
});

test('a word that the dictionary lacks is saved with a typed meaning', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  const { token } = await tapFirst(
    page,
    learner,
    isHard,
    (track, _line, { lemma }) => delete track.glossary[lemma],
  );
  await expect(page.getByRole('button', { name: 'Add to vocabulary' })).toBeDisabled();
  await page.getByLabel('Meaning').fill('我的释义');
  await press(page, 'Add to vocabulary');
  await expect.poll(() => recordOnServer(learner, token.lemma)).toMatchObject({ gloss: '我的释义' });
});

test('a translation that arrives after the word was saved joins its sentence', async ({ page, startAs }) => {
  const learner = await startAs({ pro: true });
  let translate;
  const translated = new Promise((resolve) => (translate = resolve));
  await page.route('**/translate', (route) =>
    translated.then(() => route.fulfill({ json: { textZh: '迟到的翻译' } })),
  );
  const { word } = await tapFirst(page, learner, isHard, (_track, line) => delete line.textZh);
  await press(page, 'Add to vocabulary');
  await expect.poll(() => recordOnServer(learner, word)).toMatchObject({ exampleZh: '' });
  translate();
  await expect.poll(() => recordOnServer(learner, word)).toMatchObject({ exampleZh: '迟到的翻译' });
});

test('a finished video adds its key words, which can be marked as known, undone and turned off', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: asBeginner });
  await watchToTheEnd(page, learner);
  await expect(shown(page, /words added to your book/)).toBeVisible();
  await expect.poll(() => wordsOnServer(learner)).not.toEqual([]);
  const [first, ...others] = await wordsOnServer(learner);
  expect(others.length).toBeLessThan(5);

  await press(page, 'See words');
  await press(page, `I know this: ${first}`);
  await expect.poll(() => wordsOnServer(learner)).toEqual(others);
  await press(page, 'Turn off');
  await press(page, 'Done');
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => wordsOnServer(learner)).toEqual([]);
  const { records } = (await learner.post('/activity/sync', { changes: [], digest: '' })).body;
  expect(records).toContainEqual(expect.objectContaining({ key: 'setting:autoCapture', value: false }));
});

test('capture stops at the free cap and says so, without opening the Paywall', async ({ page, startAs }) => {
  const learner = await startAs({
    prepare: (account) => Promise.all([asBeginner(account), giveBook(account, numberedWords(19))]),
  });
  await watchToTheEnd(page, learner);
  await expect(shown(page, '1 word added to your book')).toBeVisible();
  await expect(shown(page, /left out: the free book holds 20/)).toBeVisible();
  await expect.poll(() => wordsOnServer(learner)).toHaveLength(20);
  await press(page, 'Upgrade');
  await expect(shown(page, 'Your free book holds 20 words')).toBeVisible();
});

test('a note and a gloss are saved as they are typed, with the sheet still open', async ({
  page,
  startAs,
}) => {
  const learner = await startAs({ prepare: (account) => giveBook(account, { calm: {} }) });
  await openBook(page);
  await bookRow(page, 'calm').click();
  await press(page, 'Edit meaning');
  await page.getByLabel('Meaning', { exact: true }).fill('');
  await expect.poll(() => recordOnServer(learner, 'calm')).toMatchObject({ gloss: '释义' });
  await page.getByLabel('Meaning', { exact: true }).fill('平静');
  await page.getByLabel('Note', { exact: true }).pressSequentially('keep calm ');
  await page.keyboard.press('Home');
  await page.keyboard.type('To ');
  await expect
    .poll(() => recordOnServer(learner, 'calm'))
    .toMatchObject({ gloss: '平静', note: 'To keep calm ' });
});

test('a saved word shows its history and other videos, and jumps to the moment it was said', async ({
  page,
  startAs,
}) => {
  const reviews = [{ at: Date.now() - 1000, stage: 0, correct: true, counted: true }];
  let example;
  await startAs({
    async prepare(learner) {
      const think = await octopusWord(learner, 'think', { stage: 1, reviews });
      [example] = think.examples;
      await giveBook(learner, { think });
    },
  });
  await openBook(page);
  await bookRow(page, 'think').click();
  await expect(wordSheet(page)).toContainText('Remembered: stage 0 → 1');
  await expect(wordSheet(page).getByRole('button', { name: / · \d:\d\d$/ })).toHaveCount(5);
  await expect(wordSheet(page)).not.toContainText('The Animal That Thinks');
  await press(page, /^Watch from/);
  await expect(page.getByTestId('active-line')).toContainText(example.en);
});
