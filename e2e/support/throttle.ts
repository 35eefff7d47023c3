import type { Page } from '@playwright/test';

const CPU_SLOWDOWN = 4;

/** Slows the page to about the speed of a cheap phone. */
export async function throttle(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}
