import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import {
  fire,
  launch,
  launchAs,
  leaveAndReturn,
  press,
  screen,
  setOnline,
  signIn,
  type,
} from './support/app';
import { DUE_WORD, FIRST } from './support/fixtures';
import { phone } from './support/phone';
import { refusal, requestsTo, server } from './support/server';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

async function reachSignIn() {
  await launch();
  await press('Skip');
  await press('Skip');
}

test('Acceptance 1: a first run ends on Home with 0 words and a streak of 0, and the token in the keychain only', async () => {
  await reachSignIn();
  expect(screen.queryAllByTestId('apple-sign-in')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await signIn();
  expect(screen.getByTestId('word-count')).toHaveTextContent('0');
  expect(screen.getByTestId('streak-count')).toHaveTextContent('0');
  expect(screen.getByText('The late train')).toBeOnTheScreen();
  expect([...phone.keychain.values()]).toEqual([FIRST.token]);
  expect([...phone.storage.values()].join()).not.toContain(FIRST.token);
  expect(phone.notifications.asked).toBe(0);
});

test('a token that outlived an uninstall signs nobody in, and a Chinese phone starts in Chinese', async () => {
  phone.keychain.set('session-token', FIRST.token);
  phone.language = 'zh';
  await launch();
  expect(screen.getByText('一句一句，听懂真实的英语')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('signing in offline and with a wrong code are both explained', async () => {
  await reachSignIn();
  await setOnline(false);
  expect(screen.getByText('Network needed to sign in')).toBeOnTheScreen();
  await setOnline(true);
  await type('Email', FIRST.email);
  await press('Get a code');
  await type('Code', '000000');
  await press('Sign in');
  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

testOnIos(
  "closing Apple's sheet is no error, and finishing it gives Apple the nonce's hash and us the nonce",
  async () => {
    const credential = phone.apple;
    phone.apple = Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
    await reachSignIn();
    await fire(screen.getByTestId('apple-sign-in'), 'press');
    expect(screen.queryByText(/did not work/)).toBeNull();

    phone.apple = credential;
    await fire(screen.getByTestId('apple-sign-in'), 'press');
    const [{ body }] = requestsTo('POST /auth/apple');
    expect(body).toMatchObject({
      identityToken: `apple-identity:${createHash('sha256').update(body.nonce).digest('hex')}`,
      authorizationCode: 'apple-code',
      displayName: 'first',
    });
    expect(screen.getByTestId('word-count')).toHaveTextContent('0');
  },
);

test('a 401 returns the learner to sign-in and drops the token', async () => {
  await launchAs();
  server.routes['POST /activity/sync'] = refusal(401, 'unauthorized');
  await leaveAndReturn();
  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});

test('launching offline signs nobody out, and Home shows what the device holds', async () => {
  server.words = [DUE_WORD];
  await launchAs();
  phone.isOnline = false;
  await launch();
  expect(screen.getByTestId('word-count')).toHaveTextContent('1');
  expect(screen.getByTestId('due-count')).toHaveTextContent('1');
});

test('a device that has never synced shows dashes, not zeros, until it has', async () => {
  server.words = [DUE_WORD];
  phone.isOnline = false;
  await launchAs();
  for (const tile of ['streak-count', 'word-count', 'due-count'])
    expect(screen.getByTestId(tile)).toHaveTextContent('–');
  await setOnline(true);
  expect(screen.getByTestId('word-count')).toHaveTextContent('1');
});
