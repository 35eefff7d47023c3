import { defineConfig } from '@playwright/test';
import { browserOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.TEST_DATA_DIR ? [] : ['**/*.corpus.spec.ts'],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  // Real media on a shared machine can stall. A test that needed its retry is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...PHONE, locale: 'en-US', actionTimeout: 20_000, launchOptions: browserOptions },
});
