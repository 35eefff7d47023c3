import { createServer } from 'node:http';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sha256 } from '../../src/secrets';
import { toneWav } from '../support/audio';
import { startTestServer } from '../support/server';

let server;
let downloads = 0;
const emptyHub = createServer((_request, response) => {
  downloads += 1;
  response.writeHead(404).end();
});

beforeAll(async () => {
  await once(emptyHub.listen(0, '127.0.0.1'), 'listening');
  const HF_ENDPOINT = `http://127.0.0.1:${emptyHub.address().port}`;
  server = await startTestServer({ SPEECH: 'true', HF_ENDPOINT, LOG_LEVEL: 'silent' });
});
afterAll(async () => {
  await server.stop();
  emptyHub.close();
});

test('text that is not in the dictionary is never spoken', async () => {
  const before = downloads;
  for (const text of ['qzxqzx', 'buy my pills today', 'cat-dog-bird-fish']) {
    expect((await server.anonymous.get(`/speech/${encodeURIComponent(text)}`)).status).toBe(404);
  }
  expect(downloads).toBe(before);
});

test('an accent that no voice has is refused by name', async () => {
  const { status, body } = await server.anonymous.get('/speech/apple?accent=au');
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^accent:/)]);
});

test('with no model to be had the answer is 503, and the hub is not asked again for every word', async () => {
  const message = async (word: string) => (await server.anonymous.get(`/speech/${word}`)).body.error.message;
  await expect.poll(() => message('apple'), { timeout: 30_000 }).toContain('no speech model');
  expect((await server.anonymous.get('/speech/pear')).status).toBe(503);
  expect(downloads).toBe(1);
});

test('a word spoken before is served with no model, in any case and by range', async () => {
  const wav = toneWav(1);
  await server.context.media.write(`speech/uk/${sha256('give up')}.wav`, wav);
  expect((await server.anonymous.get('/speech/Give%20Up?accent=uk')).body.equals(wav)).toBe(true);
  expect((await server.anonymous.get('/speech/give%20up?accent=uk', { range: 'bytes=0-1' })).status).toBe(
    206,
  );
  expect((await server.anonymous.get('/speech/give%20up?accent=us')).status).toBe(503);
});
