import type { Page } from '@playwright/test';
import type { Learner } from '../../apps/server/test/support/client';

/** Writes values into the store that the web app keeps in IndexedDB. The app must not be running. */
async function writeDeviceStore(page: Page, url: string, values: Record<string, string>) {
  await page.goto(`${url}/health`);
  await page.evaluate(async (pairs) => {
    const opening = indexedDB.open('english-podcast');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    await new Promise((opened) => (opening.onsuccess = opened));
    const transaction = opening.result.transaction('values', 'readwrite');
    for (const [key, value] of pairs) transaction.objectStore('values').put(value, key);
    await new Promise((written) => (transaction.oncomplete = written));
    opening.result.close();
  }, Object.entries(values));
}

/** Opens the app on Home, as a device on which this learner has signed in before. */
export async function openAs(page: Page, url: string, learner: { token: string; user: object }) {
  await writeDeviceStore(page, url, { 'account/v1/user': JSON.stringify(learner.user) });
  await page.evaluate((token) => localStorage.setItem('session-token', token), learner.token);
  await Promise.all([page.waitForResponse('**/billing/entitlement'), page.goto(url)]);
}

export function storedKeys(page: Page) {
  return page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('english-podcast'));
    const keys = await done(database.transaction('values').objectStore('values').getAllKeys());
    return [...keys, ...Object.keys(localStorage)];
  });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** The text or control on the screen in view: the navigator keeps covered screens in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Puts activity records on the account, by key: `{ 'active:2027-01-05': true }`. */
export function giveActivity(learner: Learner, values: Record<string, unknown>) {
  const changes = Object.entries(values).map(([key, value]) => ({ key, value, stamp: Date.now() }));
  return learner.post('/activity/sync', { changes, digest: '' });
}
