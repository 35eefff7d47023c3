import type { Page } from '@playwright/test';

/** From the first slide to Home, as a newcomer goes. */
export async function signInThroughScreens(page: Page, server, email: string, level = 'CET-4') {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  for (let slide = 0; slide < 3; slide += 1) await press('Continue');
  await page.getByRole('radio', { name: level }).click();
  await press('Continue');
  await page.getByLabel('Email').fill(email);
  await press('Get a code');
  await page.getByLabel('Code').fill(await server.readCode(email));
  await press('Sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
