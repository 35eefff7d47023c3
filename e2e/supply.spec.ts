import { CAPTIONS } from '../apps/server/test/curation/recordings';
import { status } from '../apps/server/test/curation/standInPlatform';
import { openTab, shown } from './support/device';
import { publishedIn, test } from './support/editor';
import { media, openVideo } from './support/player';
import { press } from './support/review';
import { expect } from './support/test';

test('a scanned video plays with karaoke, outlasts a rate limit, and goes when the platform removes it', async ({
  page,
  platform,
  cli,
  startAs,
}) => {
  test.slow();
  await platform.upload('bees', { captions: { en: CAPTIONS.english, 'zh-Hans': CAPTIONS.chinese } });
  await cli(
    'sources',
    'add',
    platform.channel('bees', 'Bee Channel', ['bees']),
    '--name',
    'Bee Channel',
    '--category',
    'science',
  );
  await cli('scan');
  await startAs({ pro: true, prepare: (learner) => publishedIn(learner, 'science', 1) });

  await openVideo(page, 'Talk bees');
  await media(page).expectPlaying();
  await page
    .locator('video')
    .last()
    .evaluate((video: HTMLVideoElement) => video.pause());
  await media(page).seek(0.85);
  await expect(page.getByTestId('active-line')).toContainText('蜜蜂用舞蹈分享消息。');
  await expect(page.getByTestId('lit-word')).toHaveText('dance');
  await press(page, 'Back');

  platform.serve('/watch/bees', status(429));
  expect(await cli('check-removed')).toContain('"Talk bees" kept');
  await openVideo(page, 'Talk bees');
  await media(page).expectPlaying();
  await press(page, 'Back');

  platform.serve('/watch/bees', { refusal: 'This video has been removed by the uploader' });
  expect(await cli('check-removed')).toContain('"Talk bees" removed');
  await openVideo(page, 'Talk bees');
  await expect(shown(page, 'Video no longer available').first()).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Discover');
  await press(page, 'Refresh');
  await expect(shown(page, 'Talk bees')).toHaveCount(0);
});
