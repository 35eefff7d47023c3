import type { Page } from '@playwright/test';
import { PHONE } from './browser';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** The date on the test phone, `days` from today. */
export function phoneDate(days = 0): string {
  return new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone: PHONE.timezoneId });
}

/** Activity records for a streak of `length` days that ended yesterday. */
export function streakUntilYesterday(length: number) {
  return Object.fromEntries(Array.from({ length }, (_, day) => [`active:${phoneDate(-1 - day)}`, true]));
}

export async function buyPro(page: Page) {
  await button(page, /^Get Pro for/).click();
}

export async function openTomorrow(page: Page) {
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.reload();
}
