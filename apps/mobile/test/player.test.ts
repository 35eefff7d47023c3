import { launchAs, openTab, press, screen, setAppState, setOnline, settle } from './support/app';
import { entitlementOf, FIRST } from './support/fixtures';
import { phone } from './support/phone';
import { players } from './support/player';
import { holdAnswer, refusal, requestsTo, server } from './support/server';
import { serveVideo, VIDEO } from './support/video';

const player = () => players.at(-1);
const savedPositions = () => requestsTo('PUT /progress').map(({ body }) => body.positionMs);
const activeDays = () => [...phone.storage.keys()].filter((key) => key.includes('/active:'));

function savedBefore(positionMs: number) {
  const key = `progress:${VIDEO.id}`;
  const record = { key, value: { contentType: 'video', positionMs, passIndex: 1 }, stamp: 1 };
  phone.storage.set(`user/${FIRST.user.id}/activity/v1/${key}`, JSON.stringify(record));
}

async function openPlayer(lines?: number, change?: (track) => void) {
  server.isPro = true;
  const track = serveVideo(lines);
  change?.(track);
  await launchAs();
  await openTab('Discover');
  await press(new RegExp(`^${VIDEO.title}`));
}

test('the video plays in the background, with its title on the lock screen', async () => {
  await openPlayer();
  await settle(() => player().load());
  expect(player()).toMatchObject({
    playing: true,
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    source: { metadata: { title: VIDEO.title } },
  });
});

test('P2: with the phone locked and its timers stopped, no more than five seconds are ever unsaved', async () => {
  await openPlayer();
  await settle(() => player().load());
  await setAppState('background');
  await settle(() => player().advance(133), 0);
  const stored = JSON.parse(phone.storage.get(`user/${FIRST.user.id}/activity/v1/progress:${VIDEO.id}`));
  expect(stored.value.positionMs).toBeGreaterThanOrEqual(128_000);
});

test('P3: a player that reports 0 until it is ready seeks once it is, and 0 is never saved over 95 s', async () => {
  savedBefore(95_000);
  await openPlayer();
  await settle(() => player().advance(10));
  await setAppState('background');
  await settle(() => player().load());
  expect(player().currentTime).toBeCloseTo(95, 2);
  await settle(() => player().report(0));
  await press('Back');
  expect(savedPositions()).toEqual([]);
});

function playedElsewhere(positionMs: number) {
  const value = { contentType: 'video', positionMs, passIndex: 1 };
  return { records: [{ key: `progress:${VIDEO.id}`, value, stamp: Date.now() }] };
}

test('P1: a video opened on an old position moves to the newer one before it saves anything', async () => {
  savedBefore(60_000);
  const answer = holdAnswer('POST /activity/sync');
  await openPlayer();
  await settle(() => player().load());
  await settle(() => player().advance(1), 0);
  await settle(() => answer(playedElsewhere(480_000)));
  await settle(() => player().advance(5));
  expect(savedPositions()).toEqual([expect.closeTo(484_000, -4)]);
});

test('P1: a paused player that lands short of the position from another device saves nothing', async () => {
  await openPlayer();
  await settle(() => player().load());
  await settle(() => player().advance(2), 0);
  await press('Pause');
  server.routes['POST /activity/sync'] = playedElsewhere(480_000);
  await setOnline(false);
  await setOnline(true);
  expect(player().currentTime).toBeCloseTo(480, 2);
  await settle(() => player().report(478.7));
  await press('Back');
  expect(savedPositions()).toEqual([2000]);
});

test('a time that is negative or no number is never sent to the server', async () => {
  await openPlayer();
  await settle(() => player().load());
  await settle(() => player().advance(6), 0);
  await settle(() => player().report(NaN), 0);
  await settle(() => player().report(-0.02));
  await press('Back');
  expect(savedPositions().filter((ms) => !Number.isInteger(ms) || ms < 0)).toEqual([]);
  expect(savedPositions().at(-1)).toBe(0);
});

test('an episode that plays across midnight counts on one day', async () => {
  await openPlayer();
  await settle(() => player().load());
  await press('Pause');
  jest.setSystemTime(new Date(2027, 0, 7, 0, 1));
  await press('Play');
  const stored = phone.storage.get(`user/${FIRST.user.id}/activity/v1/episode:${VIDEO.id}`);
  expect(JSON.parse(stored).value).toBe('2027-01-06');
});

test('P4: when a seek lands early, the highlight follows the time that the player reports', async () => {
  await openPlayer();
  await settle(() => player().load());
  await settle(() => player().report(7.3));
  await press('Forward 5 seconds');
  expect(screen.getByTestId('lit-word')).toHaveTextContent('first3');
  await settle(() => player().report(11));
  expect(screen.getByTestId('lit-word')).toHaveTextContent('fourth2');
});

test('a minute really played makes the day active, and a seek past a minute does not', async () => {
  await openPlayer();
  await settle(() => player().load());
  await settle(() => player().advance(30), 0);
  await settle(() => player().report(300), 0);
  await settle(() => player().advance(27));
  expect(activeDays()).toHaveLength(0);
  await settle(() => player().advance(4));
  expect(activeDays()).toHaveLength(1);
});

test('a speed chosen while paused starts nothing, and holds when the lock screen resumes', async () => {
  await openPlayer();
  await settle(() => player().load());
  await press('Pause');
  await press('Speed: 1×');
  await press('0.5×', 'radio');
  expect(player()).toMatchObject({ playing: false, playbackRate: 1 });
  await settle(() => player().play());
  expect(player().playbackRate).toBe(0.5);
});

test('a line without Chinese is translated on demand, or says that it cannot be', async () => {
  server.routes['POST /translate'] = ({ body }) =>
    body.index === 0 ? { textZh: '机器译文' } : refusal(503, 'down');
  await openPlayer(3, ({ lines }) => lines.slice(0, 2).forEach((line) => delete line.textZh));
  expect(screen.getByText(/机器译文.*machine translation/)).toBeTruthy();
  expect(screen.getByText('Translation unavailable.')).toBeTruthy();
  expect(requestsTo('POST /translate')).toHaveLength(2);
});

test('on a 2,000-line track, a word change renders only its own line again', async () => {
  const read = new Set<number>();
  await openPlayer(2000);
  await settle(() => player().load());
  await settle(() => player().report(4.1));
  for (const { props } of screen.UNSAFE_root.findAll(({ props }) => props.karaoke && props.line)) {
    const { textEn, index } = props.line;
    Object.defineProperty(props.line, 'textEn', { get: () => read.add(index) && textEn, configurable: true });
  }
  expect(screen.getAllByTestId('line').length).toBeGreaterThan(2);
  await settle(() => player().report(5.1), 0);
  expect(screen.getByTestId('lit-word')).toHaveTextContent('second1');
  expect([...read]).toEqual([1]);
});

test('buying Pro on the Player fetches the whole track, and asks for no translation meanwhile', async () => {
  const proTrack = serveVideo();
  for (const line of serveVideo().lines) delete line.textZh;
  server.routes['POST /billing/purchase'] = entitlementOf(FIRST, true);
  await launchAs();
  await openTab('Discover');
  await press(new RegExp(`^${VIDEO.title}`));
  const answer = holdAnswer('GET /videos/talk/subtitles');
  await settle(() => require('../src/stores/entitlement').purchasePlan('yearly'));
  await settle(() => answer(proTrack));
  expect(screen.getAllByText('一句话')).not.toEqual([]);
  expect(requestsTo('POST /translate')).toEqual([]);
});
