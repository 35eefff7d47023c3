import { expect, type Page } from '@playwright/test';
import type { Learner } from '../../apps/server/test/support/client';
import { openTab } from './device';

/** The media element of the episode on screen. */
export function media(page: Page) {
  const element = page.locator('video').last();
  return {
    time: () => element.evaluate((video: HTMLVideoElement) => video.currentTime),
    rate: () => element.evaluate((video: HTMLVideoElement) => video.playbackRate),
    isPaused: () => element.evaluate((video: HTMLVideoElement) => video.paused),
    seek: (seconds: number) =>
      element.evaluate((video: HTMLVideoElement, to) => void (video.currentTime = to), seconds),
    /** Resolves once the media has really moved on. */
    async expectPlaying() {
      await expect.poll(this.isPaused).toBe(false);
      const from = await this.time();
      await expect.poll(this.time).toBeGreaterThan(from + 0.1);
    },
  };
}

export async function listedVideos(learner: Learner) {
  return (await learner.get('/videos?categoryId=entertainment')).body.items;
}

export async function openVideo(page: Page, title: string) {
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: title }).first().click();
}
