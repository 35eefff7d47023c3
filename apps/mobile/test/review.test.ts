import { Platform } from 'react-native';
import { fire, launchAs, openTab, press, screen, settle } from './support/app';
import { DUE_WORD } from './support/fixtures';
import { players } from './support/player';
import { requestsTo, server } from './support/server';

const EXAMPLE = {
  en: 'Some plants thrive in the shade.',
  zh: '有些植物在阴凉处长得很好。',
  form: 'thrive',
  contentId: 'plants',
  contentType: 'video',
  startMs: 12_300,
  endMs: 14_000,
  addedAt: 1,
};

async function openGapQuestion() {
  server.words = [{ ...DUE_WORD, examples: [EXAMPLE] }];
  server.routes['GET /videos/plants/playback'] = { url: '/media/plants.mp4' };
  await launchAs();
  await openTab('Practice');
  await press('Review due words');
  const [player] = players;
  await settle(() => player.load());
  return player;
}

test('P4: a clip that lands early and stalls still plays to the end of its sentence', async () => {
  const player = await openGapQuestion();
  expect(player.currentTime).toBeCloseTo(12.2, 1);
  await settle(() => player.report(11), 0);
  await settle(() => player.report(11.1), 10_000);
  await settle(() => player.report(13.9));
  expect(player.playing).toBe(true);
  await settle(() => player.report(14.2));
  expect(player.playing).toBe(false);
});

test('a clip is loading until its position moves, and one that never moves is asked in text', async () => {
  const player = await openGapQuestion();
  await settle(() => player.report(player.currentTime), 0);
  await settle(() => player.report(player.currentTime), 0);
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  await settle(() => undefined, 6000);
  expect(screen.getByText(EXAMPLE.zh)).toBeOnTheScreen();
});

test('where the blur filter does nothing, another veil lies over the picture until the answer', async () => {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  await openGapQuestion();
  const veil = () => screen.queryByTestId('clip-veil');
  expect(veil()).toBeOnTheScreen();
  await press('Don’t know');
  expect(veil()).toBeNull();
});

test('a replay is not cut short by a report from before its seek', async () => {
  const player = await openGapQuestion();
  await settle(() => player.advance(3));
  await press('Replay');
  await settle(() => player.report(14.2));
  expect(player.playing).toBe(true);
});

test('an answer is synced, frees the player, and is drawn in the word sheet and the statistics', async () => {
  const player = await openGapQuestion();
  await press('thrive', 'radio');
  await press('Check');
  await press('Continue');
  expect(player.isReleased).toBe(true);
  expect(requestsTo('POST /vocab/sync').at(-1).body.changes).toMatchObject([{ word: 'thrive', stage: 3 }]);

  await fire(screen.getByText('thrive'), 'press');
  expect(screen.getByText('Remembered: stage 2 → 3')).toBeOnTheScreen();
  await press('Close');
  await press('Done');
  await press('Memory');
  expect(screen.getByTestId('memory-recall')).toHaveTextContent('100%');
});
