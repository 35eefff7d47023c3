import { launch, launchAs, openTab, press, screen, settle, signIn } from './support/app';
import { DUE_WORD, FIRST, podcastFor } from './support/fixtures';
import { phone } from './support/phone';
import { server } from './support/server';

const NOTE = 'my private note\n    at home (kitchen:1:1)';

describe('a failing device store', () => {
  test('says that it cannot save, keeps the change, and saves it once it can', async () => {
    await launchAs();
    Object.assign(phone, { failsToWrite: true, isOnline: false });
    await openTab('Profile');
    await press(/Save a word on tap/, 'switch');
    await openTab('Home');
    expect(screen.getByText(/cannot save right now/)).toBeOnTheScreen();

    phone.failsToWrite = false;
    await settle(undefined, 10_000);
    expect(screen.queryByText(/cannot save right now/)).toBeNull();
    await launch();
    await openTab('Profile');
    expect(screen.getByRole('switch', { name: /Save a word on tap/ })).toBeChecked();
  });

  test('is not taken for a new install when it cannot be read', async () => {
    server.words = [DUE_WORD];
    await launchAs();
    Object.assign(phone, { failsToRead: true, isOnline: false });
    await launch();
    expect(screen.getByText('Your saved data could not be read')).toBeOnTheScreen();

    phone.failsToRead = false;
    await press('Try again');
    expect(screen.getByTestId('word-count')).toHaveTextContent('1');
  });
});

test.each(['{"id":"0000', '{}', 'null'])(
  'stored values damaged to %s block no launch, and the server restores them',
  async (damage) => {
    Object.assign(server, { isPro: true, words: [DUE_WORD] });
    await launchAs();
    await openTab('Profile');
    await press(/Save a word on tap/, 'switch');
    for (const key of phone.storage.keys()) phone.storage.set(key, damage);
    server.routes['POST /activity/sync'] = { records: [{ key: 'active:2027-01-05', value: true, stamp: 1 }] };
    await launch();
    await signIn();
    expect(screen.getByTestId('word-count')).toHaveTextContent('1');
    expect(screen.getByTestId('streak-count')).toHaveTextContent('1');
  },
);

test('the answers kept on the device are trimmed to the newest thousand', async () => {
  await launchAs();
  const cache = require('../src/lib/responseCache').responseCache(FIRST.user.id);
  for (let number = 1; number <= 1002; number += 1) await cache.setItem(`answer${number}`, 'kept');
  await settle(undefined, 5000);
  const kept = await Promise.all(['answer2', 'answer3', 'answer1002'].map(cache.getItem));
  expect(kept).toEqual([undefined, 'kept', 'kept']);
});

describe('a screen that throws', () => {
  // React cannot draw an object, and says so in a message that quotes its keys.
  const undrawable = { ...podcastFor(false), title: { [NOTE]: true } };

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => jest.restoreAllMocks());

  test('gives way to a notice, from which the app starts again, in a build without Firebase', async () => {
    server.routes['GET /podcasts/today'] = undrawable;
    await launchAs();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    server.routes['GET /podcasts/today'] = podcastFor(false);
    await press('Start again');
    expect(screen.getByText('The late train')).toBeOnTheScreen();
  });

  test('is reported with its stack and without its message', async () => {
    phone.hasFirebase = true;
    server.routes['GET /podcasts/today'] = undrawable;
    await launchAs();
    const [report] = phone.crashReports;
    expect(report.stack).toMatch(/^Error\n\s+at /);
    expect(report.message + report.stack).not.toMatch(/private note|kitchen/);
  });
});

test("an uncaught error reaches Crashlytics without the request's token or the learner's note", async () => {
  phone.hasFirebase = true;
  await launchAs();
  const error = Object.assign(new TypeError(`Cannot parse ${NOTE}`), { config: { token: FIRST.token } });
  ErrorUtils.getGlobalHandler()(error, true);
  const [report] = phone.crashReports;
  expect(report.stack).toMatch(/^TypeError\n.*faults\.test/);
  expect(JSON.stringify([report, report.message, report.stack])).not.toMatch(/note|kitchen|token-of/);
});
