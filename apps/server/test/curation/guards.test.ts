import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Server as ProxyServer } from 'proxy-chain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Platform } from '../../src/curation/platform/ytDlp';
import { startTestServer } from '../support/server';
import { editorSteps, uploadForm } from './editor';
import { CAPTIONS, makeRecording } from './recordings';
import { startStandInPlatform, status } from './standInPlatform';

/** `inside` is a second mock, standing for a service on the operator's private network. */
let platform, inside, server, steps;
const addUrl = (url: string) => steps.add({ url, categoryId: 'science' });
const serveFeed = (path: string, items: string) =>
  platform.serve(
    path,
    `<?xml version="1.0"?><rss version="2.0"><channel><title>Feed</title>${items}</channel></rss>`,
  );

beforeAll(async () => {
  [platform, inside] = await Promise.all([startStandInPlatform(), startStandInPlatform()]);
  server = await startTestServer({ ...platform.env, MEDIA_BUDGET_GB: '0.001' });
  steps = editorSteps(server.editor);
  await steps.scan();
});
afterAll(() => Promise.all([server.stop(), platform.stop(), inside.stop()]));

test('an address cannot be an option, a search or a local file', async () => {
  for (const url of [
    '--version',
    'ytsearch:bees',
    `file://${platform.folder}/pattern.mp4`,
    `${platform.folder}/pattern.mp4`,
  ]) {
    expect((await addUrl(url)).message).toBe('url: must be an address that starts with http:// or https://');
    expect((await server.editor.post('/editor/sources', { url, name: 'x', categoryId: 'tech' })).status).toBe(
      400,
    );
  }
});

test('a private address is refused: typed, by name, over TLS or behind a redirect', async () => {
  const url = await inside.upload('secret');
  const redirect = platform.serve('/watch/moved', status(302, { location: url }));
  for (const address of [
    url,
    url.replace('127.0.0.1', 'localhost'),
    url.replace('http', 'https'),
    redirect,
  ]) {
    expect((await addUrl(address)).message).toContain('is a private address');
  }
  expect(inside.requests).toEqual([]);
});

test("a video's media cannot come from a private address", async () => {
  const formats = [{ ext: 'mp4', url: inside.serve('/file.mp4', 'secret') }];
  const added = await addUrl(await platform.upload('pointing', { info: { formats } }));
  expect(added).toMatchObject({ status: 'failed', reason: expect.stringContaining('is a private address') });
  expect(inside.requests).toEqual([]);
});

test("an RSS feed's items are judged, and their addresses get the same guards", async () => {
  const video = platform.serve('/files/talk.mp4', (response) =>
    response
      .writeHead(200, { 'content-type': 'video/mp4' })
      .end(readFileSync(join(platform.folder, 'pattern.mp4'))),
  );
  const items = Object.entries({
    good: video,
    option: '--version',
    file: `file://${platform.folder}/pattern.mp4`,
    inside: inside.serve('/a.mp4', ''),
  })
    .map(([title, url]) => `<item><title>${title}</title><enclosure url="${url}"/></item>`)
    .join('');
  const url = serveFeed('/feed.xml', items);
  await server.editor.post('/editor/sources', { url, name: 'Feed', categoryId: 'ideas' });
  await steps.scan();
  expect(await steps.reasons('waiting')).toEqual({ good: expect.stringContaining('no English captions') });
  expect(await steps.reasons('deferred')).toEqual({
    option: 'Its address is not a web address',
    file: 'Its address is not a web address',
    inside: expect.stringContaining('is a private address'),
  });
  expect(inside.requests).toEqual([]);
});

test('a playlist posing as a video cannot make ffmpeg read another file', async () => {
  const playlist = join(platform.folder, 'talk.mp4');
  const other = await makeRecording(platform.folder, 'other.ts');
  writeFileSync(playlist, `#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${other}\n#EXT-X-ENDLIST\n`);
  expect((await steps.add(await uploadForm(playlist, CAPTIONS.english))).reason).toContain(
    'not a video or sound file',
  );
});

test('a video past the media budget is refused, and leaves nothing behind', async () => {
  const url = await platform.upload('huge');
  platform.serve('/picture/huge', Buffer.alloc(3 * 1024 ** 2));
  expect((await addUrl(url)).reason).toContain('does not fit in the media budget of 0.001 GB');
  expect(readdirSync(server.context.media.path('work'))).toEqual([]);
  expect((await server.editor.get('/editor/overview')).body.storedBytes).toBe(0);
});

test("an allowed host is reached by name, and through the operator's proxy when there is one", async () => {
  const upstream = new ProxyServer({ host: '127.0.0.1', port: 0 });
  await upstream.listen();
  onTestFinished(() => upstream.close(true));
  const { settings } = server.context;
  const named = platform.host.replace('127.0.0.1', 'localhost');
  const byName = new Platform({ ...settings, ALLOWED_PRIVATE_HOSTS: [named] });
  serveFeed('/named.xml', '');
  expect((await byName.list(`http://${named}/named.xml`)).title).toBe('Feed');

  const proxied = new Platform({ ...settings, PLATFORM_PROXY: `http://127.0.0.1:${upstream.port}` });
  expect((await proxied.describe(await platform.upload('proxied'))).info.id).toBe('proxied');
  await expect(proxied.describe(await inside.upload('hidden'))).rejects.toThrow('is a private address');
  expect(upstream.stats.httpRequestCount).toBe(1);
});

test("a video is published without the platform's Chinese or word times when those cannot be had", async () => {
  const url = await platform.upload('extras', { captions: { en: CAPTIONS.english, zh: '<html></html>' } });
  platform.serve('/captions/extras/en-orig', status(429));
  const added = await addUrl(url);
  onTestFinished(() => server.editor.post(`/editor/videos/${added.id}/withdraw`, { deleteMedia: true }));
  expect(added.status).toBe('published');
});
