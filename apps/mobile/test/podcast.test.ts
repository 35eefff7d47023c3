import {
  launchAs,
  leaveAndReturn,
  openTab,
  press,
  pressBack,
  screen,
  setAppState,
  settle,
} from './support/app';
import { FIRST, podcastFor } from './support/fixtures';
import { players } from './support/player';
import { requestsTo, server } from './support/server';

async function openPodcast() {
  await press(/The late train/);
  await settle(() => players.at(-1).load(300));
  return players.at(-1);
}

function downloadedFiles() {
  const { Directory, Paths } = require('expo-file-system');
  const folder = new Directory(Paths.document, 'podcasts', FIRST.user.id);
  return folder
    .list()
    .map(({ name }) => name)
    .sort();
}

function signWith(signature: string) {
  server.routes['GET /podcasts/today'] = {
    ...podcastFor(false),
    audioUrl: `/media/free.mp3?signature=${signature}`,
  };
}

test('passes follow one another on a locked phone, where no timer runs', async () => {
  await launchAs();
  const player = await openPodcast();
  await setAppState('background');
  await settle(() => player.advance(190));
  expect(requestsTo('PUT /progress').at(-1).body).toMatchObject({ contentType: 'podcast', passIndex: 4 });
  await setAppState('active');
  expect(screen.getByText('又晚点了。')).toBeOnTheScreen();
  expect(player.playing).toBe(true);
});

test('a newly signed address interrupts nothing, and is used once the old one fails', async () => {
  signWith('old');
  await launchAs();
  const player = await openPodcast();
  await settle(() => player.advance(20));
  signWith('new');
  await leaveAndReturn(3_600_000);
  expect(players).toEqual([player]);

  await settle(() => player.fail());
  await settle(() => players.at(-1).load(300));
  expect(players.at(-1)).toMatchObject({
    source: { uri: expect.stringContaining('signature=new') },
    playing: true,
    currentTime: expect.closeTo(20),
  });
});

test('a download plays on from its file, and goes with the account', async () => {
  await launchAs();
  const streaming = await openPodcast();
  await settle(() => streaming.advance(20));
  await press('Downloads');
  await press('Download this episode');
  await settle(() => players.at(-1).load(300));
  expect(players.at(-1)).toMatchObject({
    source: { uri: expect.stringMatching(/^file:.*late-train-4\.mp3$/) },
    playing: true,
    currentTime: expect.closeTo(20),
  });

  await press('Close');
  await pressBack();
  await openTab('Profile');
  await press('Delete account');
  await press('Delete everything');
  expect(downloadedFiles()).toEqual([]);
});

test("a Pro download's fifth pass is not played on the free tier", async () => {
  await launchAs();
  await require('../src/services/downloads').addDownload(FIRST.user.id, podcastFor(true));
  await leaveAndReturn(3_600_000);
  expect((await openPodcast()).source.uri).toBe(podcastFor(false).audioUrl);
  expect(screen.getByRole('radio', { name: 'Pass 5, EN, locked' })).toBeOnTheScreen();
});

test("only the latest seven downloads are kept, each in one tier's audio", async () => {
  await launchAs();
  const { addDownload } = require('../src/services/downloads');
  for (let day = 1; day <= 9; day += 1)
    await addDownload(FIRST.user.id, { ...podcastFor(false), id: `day${day}` });
  await addDownload(FIRST.user.id, { ...podcastFor(true), id: 'day9' });
  expect(downloadedFiles()).toEqual([...[3, 4, 5, 6, 7, 8].map((day) => `day${day}-4.mp3`), 'day9-5.mp3']);
});

test('the chosen speed holds when a download takes over', async () => {
  await launchAs();
  await openPodcast();
  await press('Speed: 1×');
  await press('0.75×', 'radio');
  await press('Downloads');
  await press('Download this episode');
  await settle(() => players.at(-1).load(300));
  expect(players.map(({ playbackRate }) => playbackRate)).toEqual([0.75, 0.75]);
});
