import { CODE, FIRST } from './fixtures';
import { emit, phone } from './phone';
import { fakeAdapter } from './server';
import { installStandIns, offerBackPress } from './standIns';

/** Longer than the delays before a sync, the later screens and the book's first read. */
const SETTLE_MS = 1500;
const STEP_MS = 250;

/** The Testing Library of the running app. Each launch loads its own, with its own React. */
let library;

export const screen = new Proxy({}, { get: (_target, query) => library.screen[query] });

/** Runs `action`, if any, and then lets time pass. */
export async function settle(action?: () => unknown, ms = SETTLE_MS) {
  await library.act(async () => void (await action?.()));
  for (let passed = 0; passed < ms; passed += STEP_MS)
    await library.act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

export function startClock(now: Date | number) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export function quit() {
  library?.cleanup();
  library = undefined;
  phone.listeners.clear();
}

/** Starts the real app as a new process would: all that it remembers is what `phone` holds. */
export async function launch() {
  const now = Date.now();
  quit();
  jest.resetModules();
  installStandIns();
  library = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  // This drops the last launch's timers. It comes last, as loading the library puts the clock back to the real time.
  startClock(now);
  require('../../src/lib/api').api.defaults.adapter = fakeAdapter;
  library.render(require('react').createElement(require('../../src/App').App));
  await settle();
}

export function launchAs({ user, token } = FIRST) {
  phone.storage.set('account/v1/user', JSON.stringify(user));
  phone.keychain.set('session-token', token);
  return launch();
}

export function fire(element, event: string, ...data: unknown[]) {
  library.fireEvent(element, event, ...data);
  return settle();
}

/** Of several with one name, the last: a sheet's comes after that of the screen under it. */
export function press(name: string | RegExp, role = 'button') {
  return fire(screen.getAllByRole(role, { name }).at(-1), 'press');
}

export function type(label: string, text: string) {
  return fire(screen.getByLabelText(label), 'changeText', text);
}

export function openTab(name: string) {
  return fire(screen.getByTestId(`tab-${name}`), 'press');
}

export async function signIn({ email } = FIRST) {
  await type('Email', email);
  await press('Get a code');
  await type('Code', CODE);
  await press('Sign in');
}

export async function signOut() {
  await openTab('Profile');
  await press('Sign out');
  await press('Sign out');
}

export function setOnline(isOnline: boolean) {
  phone.isOnline = isOnline;
  return settle(() => emit('network'));
}

export function setAppState(state: 'active' | 'background') {
  return settle(() => emit('appState:change', state));
}

export async function leaveAndReturn(awayMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + awayMs);
  await setAppState('active');
}

/** Android's back button. False when the app leaves it to the system. */
export async function pressBack() {
  let isHandled = false;
  await settle(() => (isHandled = offerBackPress()));
  return isHandled;
}
