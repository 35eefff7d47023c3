import { launch, launchAs, openTab, press, screen, setOnline, signIn, signOut } from './support/app';
import { DUE_WORD, FIRST, SECOND } from './support/fixtures';
import { phone } from './support/phone';
import { requestsTo, server } from './support/server';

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
