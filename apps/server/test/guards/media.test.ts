import { get } from 'node:http';
import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

let server, media;
beforeAll(async () => {
  server = await startTestServer();
  media = server.context.media;
  for (const key of ['podcasts/free.mp3', 'podcasts/pro.mp3', 'public/cover.jpg']) {
    await media.write(key, Buffer.from('0123456789'));
  }
  return server.stop;
});

/** `fetch` would tidy the path before sending it. */
function statusOfRawPath(path: string) {
  const { hostname, port } = new URL(server.url);
  return new Promise((answered) =>
    get({ hostname, port, path }, (response) => answered(response.resume().statusCode)),
  );
}

test('a signed address serves ranges with no header, and a public file needs no signature', async () => {
  const { status, body } = await server.anonymous.get(media.url('podcasts/pro.mp3'), { range: 'bytes=2-4' });
  expect([status, body.toString()]).toEqual([206, '234']);
  expect((await server.anonymous.get('/media/public/cover.jpg')).status).toBe(200);
});

test("Pro audio is refused with no signature, another file's, or a stretched expiry", async () => {
  const signed = media.url('podcasts/pro.mp3');
  const attempts = [
    '/media/podcasts/pro.mp3',
    media.url('podcasts/free.mp3').replace('free', 'pro'),
    signed.replace('expires=', 'expires=9'),
  ];
  for (const url of attempts) expect((await server.anonymous.get(url)).status).toBe(403);
});

test.each([
  '/media/public/../podcasts/pro.mp3',
  '/media/public/%2e%2e/podcasts/pro.mp3',
  '/media/public/..%2f..%2fserver.pid',
  '/media/public/..%5c..%5cserver.pid',
  '/media/public/cover.jpg%00',
  '/media/public/',
  '/assets/../../package.json',
  '/_expo/%2e%2e/%2e%2e/package.json',
])('%s does not leave its folder', async (path) => {
  expect([400, 403, 404]).toContain(await statusOfRawPath(path));
});

test('a signature expires within a day', async () => {
  const url = media.url('podcasts/pro.mp3');
  server.advanceClock(11 * 3_600_000);
  expect((await server.anonymous.get(url)).status).toBe(200);
  server.advanceClock(13 * 3_600_000 + 1000);
  expect((await server.anonymous.get(url)).body.error.code).toBe('bad_signature');
});
