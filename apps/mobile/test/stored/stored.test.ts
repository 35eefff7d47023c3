import { launch, openTab, screen, setOnline } from '../support/app';
import { FIRST } from '../support/fixtures';
import { phone } from '../support/phone';
import { requestsTo, server } from '../support/server';
import version1 from './v1.json';

test('what version 1 stored opens whole with no network, and its unsynced edits are then sent', async () => {
  server.isPro = true;
  Object.assign(phone, { isOnline: false, storage: new Map(Object.entries(version1)) });
  phone.notifications.status = 'allowed';
  phone.keychain.set('session-token', FIRST.token);
  await launch();

  const counts = ['word-count', 'due-count', 'streak-count'].map(
    (id) => screen.getByTestId(id).props.children,
  );
  expect(counts.map(Number)).toEqual([2, 1, 2]);
  expect(phone.notifications.scheduled.size).toBe(1);
  expect(require('../../src/stores/activity').useActivity.getState().records).toMatchObject({
    'progress:plants': { value: { positionMs: 250_000 } },
  });
  await openTab('Profile');
  expect(screen.getByText('Pro')).toBeOnTheScreen();

  await setOnline(true);
  const sent = (route: string) => requestsTo(route).flatMap(({ body }) => body.changes);
  expect(sent('POST /activity/sync')).toMatchObject([{ key: 'setting:level', value: 'cet6' }]);
  expect(sent('POST /vocab/sync')).toMatchObject([
    { word: 'thrive', stage: 2, note: '他说 "ok",\n然后走了', examples: [{ startMs: 12_300 }] },
  ]);
});
