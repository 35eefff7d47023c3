import type { Page } from '@playwright/test';
import { press } from './review';

/** From the first slide to Home, as a newcomer goes. */
export async function signInThroughScreens(page: Page, server, email: string, level = 'CET-4') {
  for (let slide = 0; slide < 3; slide += 1) await press(page, 'Continue');
  await page.getByRole('radio', { name: level }).click();
  await press(page, 'Continue');
  await signInByEmail(page, server, email);
}

/** From the sign-in screen to Home. */
export async function signInByEmail(page: Page, server, email: string) {
  await page.getByLabel('Email').fill(email);
  await press(page, 'Get a code');
  await page.getByLabel('Code').fill(await server.readCode(email));
  await press(page, 'Sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
