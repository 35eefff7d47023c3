import { expect, test } from 'vitest';
import { captionTracks, isSpokenInEnglish } from '../../src/curation/platform/info';
import { saysRemoved } from '../../src/curation/platform/refusals';
import { isOpenLicence } from '../../src/curation/rights';
import { scoreOf } from '../../src/curation/rules';

test.each([
  ['Creative Commons Attribution license (reuse allowed)', true],
  ['Attribution - Share Alike', true],
  ['CC BY-SA 4.0', true],
  ['CC0', true],
  ['Public Domain Dedication', true],
  ['https://creativecommons.org/licenses/by/4.0/', true],
  ['https://creativecommons.org/licenses/by-nc/4.0/', false],
  ['Attribution - Non Commercial - Share Alike', false],
  ['Attribution - No Derivatives', false],
  ['CC BY-NC-ND 4.0', false],
  ['Standard YouTube License', false],
  [null, false],
])('the licence %s is open: %s', (licence, isOpen) => {
  expect(isOpenLicence(licence)).toBe(isOpen);
});

test.each([
  ["This video has been removed for violating YouTube's Terms of Service", true],
  [
    'This video is no longer available because the YouTube account associated with this video has been terminated.',
    true,
  ],
  ['Private video', false],
  ["Video unavailable. This content isn't available, try again later.", false],
  ["Sign in to confirm you're not a bot", false],
  ['The uploader has not made this video available in your country', false],
  ['HTTP Error 404: Not Found', false],
])('"%s" is a removal: %s', (complaint, isRemoval) => {
  expect(saysRemoved(complaint)).toBe(isRemoval);
});

test('a machine translation into English is not an English track', () => {
  const info = { automatic_captions: { en: [{ ext: 'json3' }], 'de-orig': [{ ext: 'json3' }] } };
  expect([isSpokenInEnglish(info), captionTracks(info).automatic]).toEqual([false, undefined]);
});

test('a level or a channel that was picked lately scores less', () => {
  const video = (channel: string, level: string) => ({
    channel,
    facts: { captions: 'people', density: 150, level },
  });
  const recent = [video('Bees', 'B2'), video('Bees', 'B2')];
  const scores = [video('Ants', 'B1'), video('Ants', 'B2'), video('Bees', 'B2')].map(
    (next) => scoreOf(next, recent).score,
  );
  expect(scores).toEqual([88, 80, 66]);
});
