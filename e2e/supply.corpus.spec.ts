import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { json3, srt } from '../apps/server/test/subtitles/files';
import { openTab, shown } from './support/device';
import { publishedIn, test } from './support/editor';
import { media, openVideo } from './support/player';
import { press, recordOnServer, reviewNextDay, tapWord, wordSheet } from './support/review';
import { expect } from './support/test';

const corpus = (name: string) => join(process.env.TEST_DATA_DIR!, 'media', name);
const textOf = (name: string) => readFileSync(corpus(name), 'utf8');

test.describe.configure({ mode: 'default', timeout: 360_000 });

test('a real video is added by one command, found, played, and a word from it is saved and reviewed', async ({
  page,
  cli,
  startAs,
}) => {
  const title = 'Keyboard Compatibility';
  await cli(
    'add',
    corpus('w3c-keyboard.mp4'),
    '--subtitles',
    corpus('w3c-keyboard.en.vtt'),
    '--category',
    'tech',
    '--title',
    title,
  );
  const learner = await startAs({ pro: true });
  const [video] = await publishedIn(learner, 'tech', 1);
  const { lines } = (await learner.get(`/videos/${video.id}/subtitles`)).body;
  expect(video.durationSec).toBe(17);

  await openTab(page, 'Discover');
  await page.getByRole('checkbox', { name: 'Tech & reviews' }).click();
  await shown(page, title).first().click();
  await tapWord(
    page,
    lines.find(({ textEn }) => textEn.includes('navigate')),
    'navigate',
  );
  await expect(page.getByTestId('active-line')).toContainText('Translation unavailable');
  await expect(wordSheet(page)).toContainText('Many people use only the keyboard');
  await press(page, 'Add to vocabulary');

  await expect.poll(() => recordOnServer(learner, 'navigate')).toMatchObject({ stage: 0 });
  await press(page, 'Back');
  await reviewNextDay(page, await recordOnServer(learner, 'navigate'));
  await expect.poll(() => recordOnServer(learner, 'navigate')).toMatchObject({ stage: 1 });
});

test('real speech goes from a scan to the Player, with measured word times, and is then removed', async ({
  page,
  platform,
  cli,
  startAs,
}) => {
  const rows = textOf('mfa-acoustic.words.tsv')
    .split('\n')
    .map((row) => row.trim().split('\t'));
  const words = rows
    .filter(([start]) => /^\d/.test(start))
    .map(([start, , word]): [string, number] => [word, Number(start)]);
  await platform.upload('aligned', {
    recording: corpus('mfa-acoustic.wav'),
    captions: { en: srt([1050, 25_250, words.map(([word]) => word).join(' ')]) },
    automatic: json3(25_250, words),
    info: { duration: 27 },
  });
  await platform.upload('friday', {
    recording: corpus('friday.mp4'),
    captions: { en: textOf('friday.en.vtt') },
    automatic: null,
    info: { duration: 6 },
  });
  const channel = platform.channel('archive', 'Archive', ['aligned', 'friday']);
  await cli('sources', 'add', channel, '--name', 'Archive', '--category', 'ideas');
  await cli('scan');
  await startAs({ pro: true, prepare: (learner) => publishedIn(learner, 'ideas', 2) });

  await openVideo(page, 'Talk aligned');
  await media(page).expectPlaying();
  await press(page, 'Pause');
  for (const [word, startMs] of [words[3], words[30], words[57]]) {
    await media(page).seek((startMs + 20) / 1000);
    await expect(page.getByTestId('lit-word')).toHaveText(word);
  }
  await press(page, 'Back');
  await openVideo(page, 'Talk friday');
  await media(page).expectPlaying();
  await expect(page.getByTestId('subtitles')).toContainText('is the lord of the universe in?');
  await press(page, 'Back');

  platform.serve('/watch/friday', { refusal: 'This video has been removed by the uploader' });
  await cli('check-removed');
  await press(page, 'Refresh');
  await expect(shown(page, 'Talk friday')).toHaveCount(0);
  await expect(shown(page, 'Talk aligned').first()).toBeVisible();
});
