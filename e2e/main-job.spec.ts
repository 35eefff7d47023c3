import { openTab, shown } from './support/device';
import { media } from './support/player';
import { press, recordOnServer, reviewNextDay, tapWord, wordSheet } from './support/review';
import { signInThroughScreens } from './support/signIn';
import { expect, test } from './support/test';

test('a newcomer signs in, picks a topic, buys Pro, watches, saves a word and reviews it when due', async ({
  page,
  server,
}) => {
  const email = `newcomer-${Date.now()}@example.com`;
  await page.goto(server.url);
  await signInThroughScreens(page, server, email);
  const account = await server.signIn({ email });
  const { lines } = (await account.get('/videos/octopus-arms/subtitles')).body;
  const line = lines.find(({ textEn }) => textEn.includes(' jar '));

  await openTab(page, 'Discover');
  await page.getByRole('checkbox', { name: 'Popular science' }).click();
  await shown(page, 'The Animal That Thinks With Its Arms').first().click();
  await media(page).expectPlaying();
  await page.getByTestId('active-line').getByRole('button', { name: 'Translation with Pro' }).click();
  await press(page, /Get Pro/);
  await expect(page.getByTestId('subtitles')).toContainText(/[一-鿿]/);

  await press(page, 'Play');
  await tapWord(page, line, 'jar');
  await expect(wordSheet(page)).toContainText('它能学会打开罐子');
  await press(page, 'Add to vocabulary');
  await press(page, 'Back');
  await openTab(page, 'Home');
  await expect(page.getByTestId('word-count')).toHaveText('1');
  await expect(page.getByTestId('due-count')).toHaveText('0');

  await expect.poll(() => recordOnServer(account, 'jar')).toMatchObject({ stage: 0 });
  await reviewNextDay(page, await recordOnServer(account, 'jar'));
  await expect(shown(page, 'in 2 days')).toBeVisible();
  await press(page, 'Done');
  await expect(page.getByTestId('streak-count')).toHaveText('1');
  await expect.poll(() => recordOnServer(account, 'jar')).toMatchObject({ stage: 1 });
});
