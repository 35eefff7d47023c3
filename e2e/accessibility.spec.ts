import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { axeFaults, emulate, keyboardFaults, screenFaults } from './support/audit/inspect';
import { recordMotion } from './support/audit/motion';
import { openTab, shown } from './support/device';
import { media, openVideo } from './support/player';
import { press } from './support/review';
import { expect, test } from './support/test';
import { tourAsNewcomer, tourStudy, tourVideos, tourVocabulary } from './support/tour';
import { createGuide } from './support/tourGuide';
import { fillAccount } from './support/usedAccount';

/** Enough for figures of four digits. */
const BOOK_SIZE = 1100;

const SMALL_PHONE = { width: 320, height: 568 };

const PHONES = [
  {
    name: 'in Chinese, with a notch and a home bar',
    language: 'zh',
    options: { locale: 'zh-CN' },
    insets: { top: 47, bottom: 34 },
    textScale: 1,
  },
  {
    name: 'in English, at 320 points with 200% text and reduced motion',
    language: 'en',
    options: { viewport: SMALL_PHONE, contextOptions: { reducedMotion: 'reduce' } },
    insets: { top: 20, bottom: 0 },
    textScale: 2,
  },
  {
    name: 'in English, at 320 points with 130% text, which is not yet stacked',
    language: 'en',
    options: { viewport: SMALL_PHONE, contextOptions: { reducedMotion: 'reduce' } },
    insets: { top: 20, bottom: 0 },
    textScale: 1.3,
  },
] as const;

/** Gives every listed video titles as long as those on a video platform. */
function lengthenTitles(page: Page) {
  return page.route(/\/videos(\/[\w-]+)?(\?|$)/, async (route) => {
    const body = (await (await route.fetch()).text())
      .replace(/("title":"[^"]*)/g, '$1 | What 20 Years of Research Really Tell Us (Full Interview, Part 2)')
      .replace(/("titleZh":"[^"]*)/g, '$1｜二十年的研究究竟告诉了我们什么（完整访谈·下集）');
    await route.fulfill({ body, contentType: 'application/json' });
  });
}

const motionsIn = (page: Page) => page.evaluate<string[]>('[...window.motions].sort()');

for (const phone of PHONES) {
  /** Returns a guide that inspects each stop, and the faults that it finds. */
  async function startInspection(page: Page) {
    const faults: string[] = [];
    await emulate(page, phone);
    await page.addInitScript(recordMotion);
    const guide = createGuide(page, phone.language, async (stop) => {
      const found = await screenFaults(page, phone.insets);
      found.push(...(await ('contextOptions' in phone.options ? motionsIn(page) : axeFaults(page))));
      found.push(...(await keyboardFaults(page, phone.insets)));
      faults.push(...found.map((fault) => `${stop}: ${fault}`));
    });
    return { guide, faults };
  }

  test.describe(phone.name, () => {
    test.use(phone.options);

    test("a newcomer's screens have no fault", async ({ page, server }) => {
      const { guide, faults } = await startInspection(page);
      const email = `learner.${randomUUID().slice(0, 8)}@example.com`;
      await page.goto(server.url);
      await tourAsNewcomer(guide, () => server.readCode(email), email);
      expect(faults).toEqual([]);
    });

    for (const [part, tour] of Object.entries({
      video: tourVideos,
      vocabulary: tourVocabulary,
      study: tourStudy,
    })) {
      test(`the ${part} screens of a well-used account have no fault`, async ({ page, startAs }) => {
        const { guide, faults } = await startInspection(page);
        await lengthenTitles(page);
        await startAs({ pro: true, prepare: (learner) => fillAccount(learner, BOOK_SIZE) });
        await expect(page.getByTestId('word-count')).toHaveText(String(BOOK_SIZE));
        await tour(guide);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        expect(faults).toEqual([]);
      });
    }
  });
}

test("text follows the browser's font size, and a bar's text only a little", async ({ page, startAs }) => {
  await emulate(page, PHONES[1]);
  await startAs();
  await expect(shown(page, 'Scene lessons')).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('heading', { name: 'English Podcast' })).toHaveCSS('font-size', '26px');
});

test('without reduced motion, the flame flickers and the subtitles glide', async ({ page, startAs }) => {
  await page.addInitScript(recordMotion);
  await startAs({ pro: true, prepare: (learner) => fillAccount(learner, 20) });
  await expect.poll(() => motionsIn(page)).toContain('changing transform');
  await page.getByRole('button', { name: /Continue watching/ }).click();
  await expect.poll(() => motionsIn(page)).toContain('smooth scroll');
});

test('the Tab key stays on the screen or sheet in view, and the space bar works a switch', async ({
  page,
  startAs,
}) => {
  async function textsInTabOrder() {
    const texts = new Set<string>();
    for (let presses = 0; presses < 25; presses += 1) {
      await page.keyboard.press('Tab');
      texts.add(
        await page.evaluate(() => document.activeElement!.closest('button, a, [role]')?.textContent ?? ''),
      );
    }
    return [...texts].join('\n');
  }
  await startAs();
  await openTab(page, 'Practice');
  await openTab(page, 'Profile');
  const autoCapture = page.getByRole('switch', { name: /Add words automatically/ });
  await autoCapture.press('Space');
  await expect(autoCapture).not.toBeChecked();
  const onProfile = await textsInTabOrder();
  expect(onProfile).toContain('Sign out');
  expect(onProfile).not.toMatch(/Saved words|Meaning matching/);
  await press(page, /Sign out/);
  const onSheet = await textsInTabOrder();
  expect(onSheet).toContain('Cancel');
  expect(onSheet).not.toContain('Restore purchases');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the arrow keys move the seek bar', async ({ page, startAs }) => {
  const learner = await startAs();
  await openVideo(page, (await learner.get('/videos')).body.items[0].title);
  await media(page).expectPlaying();
  await press(page, 'Pause');
  await media(page).seek(20);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
  await page.getByRole('slider').press('ArrowRight');
  await expect.poll(media(page).time).toBeCloseTo(25);
});
