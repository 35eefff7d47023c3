import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const STRINGS = new URL('../../apps/mobile/src/i18n/strings/', import.meta.url);
const load = createRequire(STRINGS);
const features = Object.assign({}, ...readdirSync(STRINGS).map((file) => load(`./${file}`)));

type Language = 'zh' | 'en';
export type Guide = ReturnType<typeof createGuide>;

/** Drives the app by the keys of its strings, so that one tour serves both languages. */
export function createGuide(page: Page, language: Language, stop: (name: string) => Promise<void>) {
  /** Matches a text that starts with the string of this key, whatever its values. */
  function text(key: string): RegExp {
    const [feature = '', ...path] = key.split('.');
    const template: string = path.reduce((strings, name) => strings[name], features[feature][language]);
    return new RegExp(`^${template.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.+')}`);
  }
  const button = (key: string) => page.getByRole('button', { name: text(key) }).last();
  const press = (key: string) => button(key).click();

  return {
    page,
    text,
    button,
    press,
    /** Waits for what marks a screen as loaded, then hands the screen to the test. */
    async stop(name: string, mark?: { waitFor(): Promise<void> }) {
      await mark?.waitFor();
      await stop(name);
    },
    shown: (key: string) => page.getByText(text(key)).filter({ visible: true }).first(),
    field: (key: string) => page.getByLabel(text(key)).and(page.locator('input, textarea')),
    openTab: (name: string) => page.getByTestId(`tab-${name}`).click(),
    back: () => page.getByRole('button', { name: features.common[language].back, exact: true }).click(),
    closeSheet: () => press('common.close'),
  };
}
