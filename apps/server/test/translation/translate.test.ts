import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { publishVideo } from '../../src/catalog/publish';
import { translatorOf } from '../../src/translation/translator';
import { editorSteps, uploadForm } from '../curation/editor';
import { CAPTIONS, makeRecording } from '../curation/recordings';
import { startTestServer } from '../support/server';

let server, learner, asked, answer: string | number;

const chat = createServer(async (request, response) => {
  asked.push({
    path: request.url,
    authorization: request.headers.authorization,
    ...((await json(request)) as object),
  });
  if (typeof answer === 'number') response.writeHead(answer).end();
  else response.end(JSON.stringify({ choices: [{ message: { content: answer }, finish_reason: 'stop' }] }));
});
const line = (second: number, textEn: string, textZh?: string) => ({
  startMs: second * 1000,
  endMs: second * 1000 + 900,
  textEn,
  textZh,
});

beforeAll(async () => {
  await once(chat.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    CHAT_URL: `http://127.0.0.1:${chat.address().port}/v1/`,
    CHAT_API_KEY: 'key',
    LOG_LEVEL: 'silent',
  });
  learner = await server.signIn({ pro: true });
  const texts = {
    title: 'Bees',
    channel: '',
    licence: '',
    credit: '',
    mediaKey: 'v.mp4',
    thumbnailKey: 'public/t.jpg',
  };
  const video = {
    ...texts,
    id: 'bees',
    platformVideoId: 'bees',
    categoryId: 'science',
    durationSec: 2,
    publishedAt: new Date(0),
    curatedAt: new Date(0),
  };
  await publishVideo(server.context.db, video, [
    line(0, 'Bees dance.', '蜜蜂会跳舞。'),
    line(1, 'They point.'),
  ]);
});
beforeEach(() => void (asked = []));
afterAll(async () => {
  await server.stop();
  chat.close();
});

test('a line without Chinese is translated once, and kept in the track as machine-made', async () => {
  answer = '<think>Short.</think>\n它們會指路。';
  const answers = await Promise.all(
    [1, 1, 1].map((index) => learner.post('/translate', { videoId: 'bees', index })),
  );
  expect(answers.map(({ body }) => body.textZh)).toEqual(Array(3).fill('它们会指路。'));
  expect((await learner.post('/translate', { text: 'They point.' })).body.textZh).toBe('它们会指路。');
  expect(asked).toMatchObject([{ path: '/v1/chat/completions', authorization: 'Bearer key' }]);
  expect(asked[0].messages.map(({ content }) => content)).toEqual([
    expect.stringContaining('Bees dance.'),
    'They point.',
  ]);
  expect((await learner.get('/videos/bees/subtitles')).body.lines[1]).toMatchObject({
    textZh: '它们会指路。',
    zhByMachine: true,
  });
});

test("a line's own Chinese is never replaced", async () => {
  const { body } = await learner.post('/translate', { videoId: 'bees', index: 0 });
  expect([body, asked]).toEqual([{ textZh: '蜜蜂会跳舞。', zhByMachine: false }, []]);
});

test.each([500, '', 'Good night.', '晚安'.repeat(50)])(
  'a failure or a useless answer is not cached (%#)',
  async (bad) => {
    const text = `Good night ${String(bad).length}.`;
    answer = bad;
    const { status, body } = await learner.post('/translate', { text });
    expect([status, body.error.message]).toEqual([503, 'Translation unavailable.']);
    answer = '晚安。';
    expect((await learner.post('/translate', { text })).body.textZh).toBe('晚安。');
  },
);

test('a free learner, a missing line and an overlong text are refused', async () => {
  const answers = await Promise.all([
    (await server.signIn()).post('/translate', { videoId: 'bees', index: 0 }),
    learner.post('/translate', { videoId: 'bees', index: 2 }),
    learner.post('/translate', { text: 'a'.repeat(1001) }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 404, 400]);
});

test('an ingest fills in the missing lines, and stops asking once the engine is down', async () => {
  const fillIn = (lines) =>
    translatorOf(server.context).fillIn(lines, new AbortController().signal, () => {});
  answer = '二。';
  expect(await fillIn([line(0, 'One.', '一。'), line(1, 'Two.')])).toEqual([
    line(0, 'One.', '一。'),
    { ...line(1, 'Two.', '二。'), zhByMachine: true },
  ]);

  [answer, asked] = [503, []];
  const lines = Array.from({ length: 20 }, (_, index) => line(index, `Line ${index}.`));
  expect(await fillIn(lines)).toEqual(lines);
  expect(asked).toHaveLength(3);
});

test("a machine's Chinese title is labelled and follows the English one, until an editor writes one", async () => {
  const folder = server.context.settings.DATA_DIR;
  answer = '蜜蜂之舞';
  const form = await uploadForm(await makeRecording(folder, 'Bee dances.mp4'), CAPTIONS.english);
  const { id } = await editorSteps(server.editor).add(form);
  async function titleAfter(edit: object) {
    await server.editor.call('PATCH', `/editor/videos/${id}`, edit);
    const { body } = await learner.get(`/videos/${id}`);
    return [body.titleZh, body.titleZhByMachine];
  }

  expect(await titleAfter({ level: 'B1' })).toEqual(['蜜蜂之舞', true]);
  answer = '黄蜂';
  expect(await titleAfter({ title: 'Wasps' })).toEqual(['黄蜂', true]);
  expect(await titleAfter({ titleZh: '胡蜂' })).toEqual(['胡蜂', false]);
  expect(await titleAfter({ title: 'Hornets' })).toEqual(['胡蜂', false]);
});
