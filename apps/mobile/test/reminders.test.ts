import { Platform } from 'react-native';
import {
  fire,
  launch,
  launchAs,
  leaveAndReturn,
  openTab,
  press,
  screen,
  settle,
  signOut,
} from './support/app';
import { DUE_WORD } from './support/fixtures';
import { emit, phone } from './support/phone';
import { server } from './support/server';

const DAILY = 1;
const INEXACT_ALARM = 1;
const scheduled = () => [...phone.notifications.scheduled.values()];
const isReviewing = () => screen.queryByRole('heading', { name: 'Review' }) !== null;

async function chooseTime(moment: Date) {
  if (Platform.OS === 'ios') return fire(screen.getByLabelText('Reminder time'), 'valueChange', {}, moment);
  await press(/Reminder time/);
  await settle(() => phone.timeDialog.onValueChange({}, moment));
}

beforeEach(() => {
  server.words = [DUE_WORD];
});

test('Home explains the reminder before the system asks, and then one is set for each evening', async () => {
  await launchAs();
  expect(phone.notifications.asked).toBe(0);
  await press('Turn on');
  expect(scheduled()).toMatchObject([
    {
      notification: { title: 'Time for your words' },
      trigger: {
        timestamp: new Date(2027, 0, 6, 20).getTime(),
        repeatFrequency: DAILY,
        alarmManager: { type: INEXACT_ALARM },
      },
    },
  ]);
  expect(screen.queryByText('Turn on')).toBeNull();
});

test('a refusal shows "Reminders off" with a link to settings, and Home still counts what is due', async () => {
  phone.notifications.answer = 'denied';
  await launchAs();
  await press('Turn on');
  await launch();
  expect(screen.getByTestId('due-count')).toHaveTextContent('1');
  await openTab('Profile');
  expect(screen.getByText('Reminders off')).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);

  await press('Open settings');
  expect(phone.openedSettings).toBe(1);
  phone.notifications.status = 'allowed';
  await leaveAndReturn();
  expect(screen.queryByText('Reminders off')).toBeNull();
  expect(scheduled()).toHaveLength(1);
});

test('a permission taken away in settings shows as "Reminders off" too', async () => {
  phone.notifications.status = 'allowed';
  await launchAs();
  phone.notifications.status = 'denied';
  await launch();
  await openTab('Profile');
  expect(screen.getByText('Reminders off')).toBeOnTheScreen();
});

test('a time that has passed today is set for tomorrow, in the language that is chosen', async () => {
  phone.notifications.status = 'allowed';
  await launchAs();
  await openTab('Profile');
  await chooseTime(new Date(2027, 0, 6, 7, 5));
  await press('中文', 'radio');
  expect(scheduled()).toMatchObject([
    { notification: { title: '该复习单词了' }, trigger: { timestamp: new Date(2027, 0, 7, 7, 5).getTime() } },
  ]);
});

test('the switch turns the reminder off for good, and signing out cancels it', async () => {
  phone.notifications.status = 'allowed';
  await launchAs();
  await openTab('Profile');
  await press(/Daily reminder/, 'switch');
  await launch();
  expect(scheduled()).toEqual([]);

  await openTab('Profile');
  await press(/Daily reminder/, 'switch');
  expect(scheduled()).toHaveLength(1);
  await signOut();
  expect(scheduled()).toEqual([]);
});

test.each(['foregroundTap', 'backgroundTap'])('a %s on the reminder opens the review', async (tap) => {
  phone.notifications.status = 'allowed';
  await launchAs();
  await settle(() => emit(tap, { id: 'another-notification' }));
  expect(isReviewing()).toBe(false);
  await settle(() => emit(tap, scheduled()[0].notification));
  expect(isReviewing()).toBe(true);
});

test('a tap that launches the app opens the review, with Home behind it', async () => {
  phone.notifications.status = 'allowed';
  await launchAs();
  phone.notifications.launchedBy = scheduled()[0].notification;
  await launch();
  expect(isReviewing()).toBe(true);
  await press('Back');
  expect(isReviewing()).toBe(false);
  expect(screen.getByText('Hello, first')).toBeOnTheScreen();
});
