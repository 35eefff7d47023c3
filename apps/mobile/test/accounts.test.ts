import { launch, launchAs, openTab, press, screen, setOnline, settle, signIn, signOut } from './support/app';
import { DUE_WORD, FIRST, podcastFor, SECOND } from './support/fixtures';
import { phone } from './support/phone';
import { holdAnswer, refusal, requestsTo, server } from './support/server';

const keysOf = ({ user }) => [...phone.storage.keys()].filter((key) => key.includes(user.id));

function sentAs(learner) {
  const requests = requestsTo('POST /activity/sync').filter((request) => request.learner === learner);
  return requests.flatMap(({ body }) => body.changes).map(({ key, value }) => [key, value]);
}

test("the next learner on a device gets nothing of the first's, whose unsynced edit waits for them", async () => {
  Object.assign(server, { isPro: true, words: [DUE_WORD] });
  await launchAs(FIRST);
  await setOnline(false);
  await openTab('Profile');
  await press(/English level/);
  await press(/CET-6/, 'radio');
  await signOut();

  server.isPro = false;
  await setOnline(true);
  await signIn(SECOND);
  expect(screen.getByText('Hello, second')).toBeOnTheScreen();
  expect(screen.getByTestId('word-count')).toHaveTextContent('0');
  expect(screen.queryByText('CET-6')).toBeNull();
  await openTab('Profile');
  expect(screen.getByText('Free')).toBeOnTheScreen();
  await signOut();
  expect([...sentAs(FIRST), ...sentAs(SECOND)]).toEqual([]);

  await signIn(FIRST);
  expect(screen.getByTestId('word-count')).toHaveTextContent('1');
  expect(sentAs(FIRST)).toEqual([['setting:level', 'cet6']]);
});

test("deleting an account needs the network, and then erases that learner's data and nobody else's", async () => {
  await launchAs(SECOND);
  await signOut();
  const othersKeys = keysOf(SECOND);
  server.words = [DUE_WORD];
  await signIn(FIRST);

  await setOnline(false);
  await openTab('Profile');
  await press('Delete account');
  await press('Delete everything');
  expect(screen.getByText(/Network needed to delete/)).toBeOnTheScreen();
  expect(keysOf(FIRST)).not.toEqual([]);

  await setOnline(true);
  await press('Delete everything');
  expect(requestsTo('DELETE /account')).toMatchObject([{ learner: FIRST }]);
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect([...phone.storage.keys()]).toEqual(othersKeys);
  expect(phone.keychain.size).toBe(0);

  await launch();
  expect(screen.getByText('Understand real English, line by line')).toBeOnTheScreen();
});

async function deleteAccount() {
  await openTab('Profile');
  await press('Delete account');
  await press('Delete everything');
}

/** Makes the device slow to read one kind of value, until the returned function is called. */
function holdReads(area: string) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.beforeRead = (keys) => keys[0].includes(area) && released;
  return release;
}

test('a 401 that arrives while the stores are still opening ends at sign-in', async () => {
  server.routes['POST /activity/sync'] = refusal(401, 'unauthorized');
  const release = holdReads('/reminder/');
  await launchAs();
  await settle(release);
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test("a launch that fails halfway leaves nothing of one learner's syncing under the next", async () => {
  const record = { key: 'setting:level', value: 'cet6', stamp: 1, isUnsynced: true };
  phone.storage.set(`user/${FIRST.user.id}/activity/v1/${record.key}`, JSON.stringify(record));
  phone.isOnline = false;
  const release = holdReads('/activity/');
  const slowRead = phone.beforeRead;
  phone.beforeRead = (keys) =>
    keys[0].includes('/entitlement/') ? Promise.reject(new Error('The store is busy')) : slowRead(keys);
  await launchAs();
  await settle(release);
  phone.beforeRead = slowRead;
  await press('Try again');
  await signOut();
  await setOnline(true);
  await signIn(SECOND);
  await setOnline(false);
  await setOnline(true);
  expect(sentAs(SECOND)).toEqual([]);
});

test('a download that ends after the account was deleted leaves nothing on the device', async () => {
  await launchAs();
  await deleteAccount();
  const { addDownload, listDownloads } = require('../src/services/downloads');
  await addDownload(FIRST.user.id, podcastFor(false));
  expect([keysOf(FIRST), await listDownloads(FIRST.user.id)]).toEqual([[], []]);
});

test("a deletion erases the device even when another request's 401 arrives first", async () => {
  await launchAs();
  const answer = holdAnswer('DELETE /account');
  await deleteAccount();
  server.routes['POST /activity/sync'] = refusal(401, 'unauthorized');
  await setOnline(false);
  await setOnline(true);
  server.routes['POST /activity/sync'] = {};
  await signIn(SECOND);
  await settle(() => answer({}));
  expect(keysOf(FIRST)).toEqual([]);
  expect(screen.getByText('Hello, second')).toBeOnTheScreen();
});

test('a second try at deleting, after the answer to the first was lost, still erases the device', async () => {
  await launchAs();
  server.routes['DELETE /account'] = refusal(401, 'unauthorized');
  server.routes['POST /auth/deletions'] = { deleted: [FIRST.user.id] };
  await deleteAccount();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(keysOf(FIRST)).toEqual([]);
});

test.each([
  ['names no account', { deleted: [] }],
  ['names another account', { deleted: [SECOND.user.id] }],
  ['has no such call', refusal(404, 'not_found')],
  ['refuses the call', refusal(401, 'unauthorized')],
  ['answers with a web page', `<html>${FIRST.user.id}</html>`],
])('an unsynced edit outlasts a 401 from a server that %s', async (_name, answer) => {
  await launchAs();
  await setOnline(false);
  await openTab('Profile');
  await press(/English level/);
  await press(/CET-6/, 'radio');
  server.routes['POST /auth/deletions'] = answer;
  server.routes['POST /activity/sync'] = refusal(401, 'unauthorized');
  await setOnline(true);
  expect(requestsTo('POST /auth/deletions')[0].body).toEqual({ userIds: [FIRST.user.id] });
  expect(screen.getByText(/Your words and progress are safe/)).toBeOnTheScreen();

  server.routes['POST /activity/sync'] = {};
  server.requests.length = 0;
  await signIn(FIRST);
  expect(sentAs(FIRST)).toEqual([['setting:level', 'cet6']]);
});

test('a device that has lost its token still erases a deleted account, and its address', async () => {
  await launchAs();
  phone.keychain.clear();
  server.routes['POST /auth/deletions'] = { deleted: [FIRST.user.id] };
  await launch();
  expect([...phone.storage.keys()]).toEqual([]);
  expect(screen.getByText(/This account has been deleted/)).toBeOnTheScreen();
});

test('an erased account that a backup brings back is stored again', async () => {
  server.words = [DUE_WORD];
  await launchAs();
  await deleteAccount();
  await signIn(FIRST);
  expect(keysOf(FIRST)).toContainEqual(expect.stringContaining('/vocabulary/'));
});

test('a sign-out made offline is sent once, after a restart, under its own token', async () => {
  await launchAs(FIRST);
  await setOnline(false);
  await signOut();
  phone.isOnline = true;
  await launchAs(SECOND);
  await launch();
  expect(requestsTo('DELETE /auth/session')).toMatchObject([{ learner: FIRST }]);
  expect([...phone.keychain.values()]).toEqual([SECOND.token]);
});

test('a 401 for an old token leaves alone a session that another tab has stored since', async () => {
  await launchAs();
  phone.keychain.set('session-token', SECOND.token);
  server.routes['POST /activity/sync'] = refusal(401, 'unauthorized');
  await setOnline(false);
  await setOnline(true);
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(phone.keychain.get('session-token')).toBe(SECOND.token);
});

test('an exported copy of the book goes with the account', async () => {
  await launchAs();
  await require('../src/services/files').shareFile({
    name: 'words.csv',
    mimeType: 'text/csv',
    text: 'thrive',
  });
  const folder = require('../src/services/fileCopies').exportFolder();
  expect(folder.list()).toHaveLength(1);
  await deleteAccount();
  expect(folder.exists).toBe(false);
});
