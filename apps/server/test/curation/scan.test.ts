import { existsSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { srt } from '../subtitles/files';
import { startTestServer } from '../support/server';
import { editorSteps } from './editor';
import { CAPTIONS, codecsOf } from './recordings';
import { startStandInPlatform, status } from './standInPlatform';

let platform, server, steps, learner, titles, addSource;

async function startSupply() {
  const server = await startTestServer({ ...platform.env, PICKS_PER_CATEGORY: '1' });
  const steps = editorSteps(server.editor);
  const learner = await server.signIn({ pro: true });
  // This waits out the day's own scan, which starts with the server.
  await steps.scan();
  return {
    server,
    steps,
    learner,
    titles: async (categoryId: string) =>
      (await learner.get(`/videos?categoryId=${categoryId}`)).body.items.map((video) => video.title),
    addSource: (name: string, url: string, categoryId: string, more = {}) =>
      server.editor.post('/editor/sources', { name, url, categoryId, ...more }),
  };
}

beforeAll(async () => {
  platform = await startStandInPlatform();
  ({ server, steps, learner, titles, addSource } = await startSupply());

  await platform.upload('best', { captions: { 'en-US': CAPTIONS.english, 'zh-Hans': CAPTIONS.chinese } });
  await platform.upload('plain');
  await platform.upload('standard', { info: { license: null } });
  await platform.upload('french', { info: { language: 'fr' } });
  await platform.upload('adult', { info: { age_limit: 18 } });
  await platform.upload('music', { captions: { en: srt([0, 900, 'Hey.']) } });
  await platform.upload('permitted', { info: { license: null, channel: 'Friends' } });
  await platform.upload('automatic', { captions: {}, info: { channel: 'Friends' } });
  platform.serve('/watch/members', { refusal: 'Join this channel to get access to members-only content' });
  platform.serve('/watch/flaky', status(503));
  const seenInListing = Object.entries({
    short: { media_type: 'short' },
    live: { live_status: 'is_live' },
    brief: { duration: 2 },
    endless: { duration: 9000 },
    premiere: { live_status: 'is_upcoming' },
    members: {},
    flaky: {},
  }).map(([id, fields]) => ({ id, title: id, ...fields }));

  await addSource('A broken one', platform.serve('/channel/broken', status(500)), 'science');
  await addSource(
    'Bee Channel',
    platform.channel('bees', 'Bee Channel', [
      ...seenInListing,
      'plain',
      'best',
      'standard',
      'french',
      'adult',
      'music',
    ]),
    'science',
  );
  await addSource('Friends', platform.channel('friends', 'Friends', ['permitted', 'automatic']), 'tech', {
    permission: 'Email of 2 January',
  });
  await addSource('Mislabelled', platform.channel('other', 'Somebody Else', ['plain']), 'ideas');
  await addSource('Off', platform.channel('off', 'Off', []), 'ideas', { enabled: false });
  await steps.scan();
}, 240_000);

afterAll(() => Promise.all([server.stop(), platform.stop()]));

describe('a scan', () => {
  test('drops what does not suit, and says why', async () => {
    expect(await steps.reasons('dropped')).toEqual({
      short: 'A short',
      live: 'A live stream',
      brief: 'Too short: under 3 s',
      endless: 'Too long: over 3600 s',
      members: 'For members only',
      'Talk french': 'Not in English',
      'Talk adult': 'Age-limited',
      'Talk music': 'Too little speech: 15 words a minute',
    });
    expect(platform.requests).not.toContain('/watch/short');
  });

  test('publishes the best open video, and keeps the score of the other', async () => {
    expect(await titles('science')).toEqual(['Talk best']);
    expect((await steps.reasons('published'))['Talk best']).toMatch(
      /^Picked with 100 points \(captions 40, /,
    );
    expect((await steps.reasons('outscored'))['Talk plain']).toMatch(
      /^Not among the day's 1 best, with \d+ points/,
    );
  });

  test("publishes by itself only with a right to and with people's captions", async () => {
    expect(await titles('tech')).toEqual(['Talk permitted']);
    expect(await steps.reasons('waiting')).toEqual({
      'Talk standard': expect.stringContaining('no open licence or recorded permission'),
      'Talk automatic': expect.stringContaining('only automatic captions'),
    });
  });

  test('carries on past a failing source, and leaves a disabled one alone', async () => {
    const { body } = await server.editor.get('/editor/overview');
    expect(Object.fromEntries(body.failingSources.map(({ id, lastError }) => [id, lastError]))).toEqual({
      'a-broken-one': expect.stringContaining('500'),
      mislabelled: expect.stringContaining('calls it "Somebody Else"'),
    });
    expect(body.categories.find(({ categoryId }) => categoryId === 'science')).toMatchObject({
      daysSinceLastPick: 0,
      waiting: 1,
    });
    expect(platform.requests).not.toContain('/channel/off');
  });

  test('stores a playable video with corrected text, Chinese and the automatic word times', async () => {
    const [video] = (await learner.get('/videos?categoryId=science')).body.items;
    expect(video).toMatchObject({
      platformVideoId: 'best',
      durationSec: 4,
      publishedAt: '2027-01-02T00:00:00.000Z',
    });
    const { lines } = (await learner.get(`/videos/${video.id}/subtitles`)).body;
    expect(lines[0]).toMatchObject({
      textEn: 'Honey bees dance to share news.',
      textZh: '蜜蜂用舞蹈分享消息。',
    });
    expect(lines[0].words[1]).toEqual({ text: 'bees', lemma: 'bee', startMs: 400, endMs: 700 });
    const { url } = (await learner.get(`/videos/${video.id}/playback`)).body;
    expect(await codecsOf(server.url + url)).toEqual(['h264', 'aac']);
    expect((await server.anonymous.get(video.thumbnailUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('judges only deferred videos again, and makes no more picks on the same day', async () => {
    expect(Object.keys(await steps.reasons('deferred')).sort()).toEqual(['flaky', 'premiere']);
    const earlier = platform.requests.length;
    await steps.scan();
    expect(platform.requests.slice(earlier).filter((path) => path.startsWith('/watch/'))).toEqual([
      '/watch/flaky',
    ]);
    expect(await titles('science')).toEqual(['Talk best']);
  }, 120_000);
});

describe('the removal check', () => {
  test.each([
    ['a rate limit', status(429)],
    ['a bare "unavailable"', { refusal: 'Video unavailable' }],
  ])('removes nothing on %s', async (_name, answer) => {
    const usual = platform.answers.get('/watch/best');
    onTestFinished(() => void platform.serve('/watch/best', usual));
    platform.serve('/watch/best', answer);
    expect((await steps.checkRemoved()).join('\n')).toContain('"Talk best" kept');
    expect(await titles('science')).toEqual(['Talk best']);
  });

  test("removes a video on the platform's word, and frees its space", async () => {
    const { id } = await steps.add({ url: await platform.upload('gone'), categoryId: 'ideas' });
    const folder = server.context.media.path(`videos/${id}`);
    expect([await titles('ideas'), existsSync(folder)]).toEqual([['Talk gone'], true]);
    platform.serve('/watch/gone', {
      refusal: 'Video unavailable. This video has been removed by the uploader',
    });
    await steps.checkRemoved();
    expect([await titles('ideas'), await titles('tech')]).toEqual([[], ['Talk permitted']]);
    expect((await learner.get(`/videos/${id}/playback`)).status).toBe(410);
    expect(existsSync(folder)).toBe(false);
  });
});

// These change the day's picks, which the tests above read, so each has a server of its own.
test("the editor's approval publishes a queued video, and a rejection is final", async () => {
  const { server, steps, learner, addSource } = await startSupply();
  onTestFinished(() => server.stop());
  await addSource('Bee Channel', platform.channel('unlicensed', 'Bee Channel', ['standard']), 'science');
  await addSource('Friends', platform.channel('uncaptioned', 'Friends', ['automatic']), 'tech', {
    permission: 'Email of 2 January',
  });
  await steps.scan();
  const { items } = (await server.editor.get('/editor/candidates')).body;
  const idOf = (title: string) => items.find((candidate) => candidate.title === title).id;
  await server.editor.post(`/editor/candidates/${idOf('Talk standard')}/reject`);
  await server.editor.post(`/editor/candidates/${idOf('Talk automatic')}/approve`, { titleZh: '蜜蜂' });
  await steps.settled(idOf('Talk automatic'));
  expect((await learner.get('/videos?categoryId=tech')).body.items[0]).toMatchObject({
    title: 'Talk automatic',
    titleZh: '蜜蜂',
  });
  expect(await steps.reasons('rejected')).toEqual({ 'Talk standard': 'Rejected by an editor' });
}, 120_000);

test("the next day, yesterday's runner-up is picked", async () => {
  const { server, steps, titles, addSource } = await startSupply();
  onTestFinished(() => server.stop());
  await addSource('Bee Channel', platform.channel('rivals', 'Bee Channel', ['plain', 'best']), 'tech');
  await steps.scan();
  expect(await titles('tech')).toEqual(['Talk best']);
  server.advanceClock(24 * 3_600_000);
  await steps.scan();
  expect(await titles('tech')).toEqual(['Talk plain', 'Talk best']);
}, 120_000);
