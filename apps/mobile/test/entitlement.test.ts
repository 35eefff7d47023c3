import { launch, launchAs, leaveAndReturn, openTab, press, screen, setOnline, settle } from './support/app';
import { entitlementOf, FIRST } from './support/fixtures';
import { phone } from './support/phone';
import { holdAnswer, requestsTo, server } from './support/server';

const HOUR_MS = 3_600_000;
const checks = () => requestsTo('GET /billing/entitlement').length;

async function relaunchAfter(hours: number) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await launch();
  await openTab('Profile');
}

test('the entitlement is trusted for 24 hours, across launches, and then asked for again', async () => {
  server.isPro = true;
  await launchAs();
  server.isPro = false;
  await relaunchAfter(23);
  expect(screen.getByText('Pro until Jan 1, 2028')).toBeOnTheScreen();
  expect(checks()).toBe(1);

  await leaveAndReturn(HOUR_MS);
  expect(screen.getByText('Free')).toBeOnTheScreen();
  expect(checks()).toBe(2);
});

test('the last known state stands for as long as the service is out of reach', async () => {
  server.isPro = true;
  await launchAs();
  server.isPro = false;
  phone.isOnline = false;
  await relaunchAfter(72);
  expect(screen.getByText('Pro')).toBeOnTheScreen();
  await setOnline(true);
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('restoring does not wait for the cache to run out', async () => {
  await launchAs();
  await openTab('Profile');
  await press('Restore purchases');
  expect(screen.getByText('This account has no active purchase.')).toBeOnTheScreen();
  server.isPro = true;
  await press('Restore purchases');
  expect(screen.getByText('Pro')).toBeOnTheScreen();
});

test('Pro that runs out while the app is in view ends within a minute', async () => {
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  server.routes['GET /billing/entitlement'] = () => ({
    ...entitlementOf(FIRST, Date.now() < Date.parse(expiresAt)),
    expiresAt,
  });
  await launchAs();
  await openTab('Profile');
  expect(screen.getByText('Pro')).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await settle(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('a slow answer from before a purchase does not lock Pro again', async () => {
  const answer = holdAnswer('GET /billing/entitlement');
  server.routes['POST /billing/purchase'] = entitlementOf(FIRST, true);
  await launchAs();
  await settle(() => require('../src/stores/entitlement').purchasePlan('yearly'));
  await settle(() => answer(entitlementOf(FIRST, false)));
  await openTab('Profile');
  expect(screen.getByText('Pro')).toBeOnTheScreen();
});
