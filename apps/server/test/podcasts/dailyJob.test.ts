import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { shiftDate } from '@english-podcast/core/calendar';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { dailyPodcast } from '../../src/podcasts/dailyJob';
import { readStarterScripts } from '../../src/podcasts/starterFiles';
import { synthesizerOf } from '../../src/speech/synthesizer';
import { tone } from '../support/audio';
import { startTestServer } from '../support/server';

const DAY_MS = 86_400_000;
let server, learner, scripts, voice;
let answers = [];
let prompts = [];

const chat = createServer(async (request, response) => {
  const { messages } = await json(request);
  prompts.push(messages.at(-1).content);
  const answer = answers.shift();
  if (!answer) return response.writeHead(500).end();
  const phrases = [...messages[1].content.matchAll(/its dots: (.*)/g)].map((match) => match[1]);
  response.end(JSON.stringify({ choices: [{ message: { content: answer(phrases) } }] }));
});

const goodScript = (title: string) => (phrases: string[]) => {
  const uses = phrases.map((phrase, index) => ({
    speaker: 'A',
    en: phrase.replaceAll('...', 'that'),
    zh: `句子${index}`,
  }));
  return JSON.stringify({ title, titleZh: '新故事', lines: [...scripts[0].lines, ...uses] });
};

beforeAll(async () => {
  await once(chat.listen(0, '127.0.0.1'), 'listening');
  const CHAT_URL = `http://127.0.0.1:${chat.address().port}/v1`;
  server = await startTestServer({
    STARTER_LIBRARY: 'true',
    SPEECH: 'true',
    CHAT_URL,
    CHAT_MODEL: 'any',
    LOG_LEVEL: 'silent',
  });
  voice = vi.spyOn(synthesizerOf(server.context), 'speak');
  learner = await server.signIn();
  scripts = await readStarterScripts();
  server.advanceClock(5 * DAY_MS);
});
beforeEach(() => {
  prompts = [];
  voice.mockReset().mockResolvedValue({ samples: tone(0.1), words: [] });
});
afterAll(async () => {
  await server.stop();
  chat.close();
});

async function runJob({ daysLater = 1 } = {}) {
  server.advanceClock(daysLater * DAY_MS);
  const date = server.context.now().toISOString().slice(0, 10);
  await dailyPodcast.run(server.context, { date }, new AbortController().signal);
  return (await learner.get(`/podcasts/today?date=${shiftDate(date, 1)}`)).body;
}

async function playTomorrow() {
  const { date } = await runJob();
  server.advanceClock(DAY_MS);
  const { body } = await learner.get(`/podcasts/today?date=${date}`);
  server.advanceClock(-DAY_MS);
  return body;
}

test("tomorrow's episode is written around three patterns not yet taught, and spoken in both languages", async () => {
  answers = [goodScript('Fresh')];
  const episode = await playTomorrow();
  const taught = scripts.slice(0, 7).flatMap(({ patterns }) => patterns);
  expect(episode.title).toBe('Fresh');
  expect(episode.patterns.map(({ number }) => taught.includes(number))).toEqual([false, false, false]);
  expect(new Set(voice.mock.calls.map(([request]) => request.voice.slice(0, 2)))).toEqual(
    new Set(['af', 'am', 'zf', 'zm']),
  );
});

test('running the job again on the same day writes and speaks nothing', async () => {
  await runJob({ daysLater: 0 });
  expect([prompts.length, voice.mock.calls.length]).toEqual([0, 0]);
});

test('a faulty script goes back to the model with its fault named', async () => {
  const untranslated = (phrases) => goodScript('Bad')(phrases).replace('句子0', 'English');
  answers = [
    untranslated,
    () => goodScript('Bad')([]),
    (phrases) => `\`\`\`json\n${goodScript('Mended')(phrases)}\n\`\`\``,
  ];
  expect((await playTomorrow()).title).toBe('Mended');
  expect(prompts[1]).toMatch(/lines\.\d+\.zh: must be written in Chinese/);
  expect(prompts[2]).toContain('does not use');
});

test('after three bad scripts, or with the chat server down, the next starter script is spoken', async () => {
  const tooShort = () => JSON.stringify({ ...scripts[0], lines: scripts[0].lines.slice(0, 2) });
  answers = [() => 'Once upon a time', tooShort, tooShort];
  expect((await playTomorrow()).title).toBe(scripts[7].title);
  expect((await playTomorrow()).title).toBe(scripts[8].title);
});

test('when speech fails the job fails, and learners hear a repeat', async () => {
  voice.mockRejectedValue(new Error('no model'));
  await expect(runJob()).rejects.toThrow('no model');
  server.advanceClock(DAY_MS);
  expect((await learner.get('/podcasts/today')).body.passes).toHaveLength(4);
});
