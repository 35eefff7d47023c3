import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { controlFaults } from './controls';
import { type Insets, layoutFaults } from './layout';

const SETTLE_MS = 250;
const SECOND_LOOK_MS = 1000;
const KEYBOARD_HEIGHT = 0.4;

interface Device {
  insets: Insets;
  /** The size of the learner's text, where 1 is the default. */
  textScale: number;
}

export async function emulate(page: Page, { insets, textScale }: Device) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * textScale) } });
}

export async function axeFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(document.querySelector('[role=dialog]') ?? document, {
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [{ html }] }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`,
    );
}

export async function screenFaults(page: Page, insets: Insets): Promise<string[]> {
  async function lookAfter(ms: number) {
    await page.waitForTimeout(ms);
    return [...(await page.evaluate(layoutFaults, insets)), ...(await page.evaluate(controlFaults))];
  }
  const faults = await lookAfter(SETTLE_MS);
  // On a busy machine the screen may still have been measuring itself.
  return faults.length > 0 ? lookAfter(SECOND_LOOK_MS) : faults;
}

/** If the screen has a text field, checks it again in the height that a keyboard leaves. */
export async function keyboardFaults(page: Page, insets: Insets): Promise<string[]> {
  const sheet = page.getByRole('dialog');
  const fields = ((await sheet.count()) ? sheet : page).locator('input:not([type=time]), textarea');
  if ((await fields.filter({ visible: true }).count()) === 0) return [];
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT)) });
  const faults = await screenFaults(page, insets);
  await page.setViewportSize({ width, height });
  return faults.map((fault) => `above a keyboard, ${fault}`);
}
