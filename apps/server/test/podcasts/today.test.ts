import { shiftDate } from '@english-podcast/core/calendar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { decode } from '../support/audio';
import { startTestServer } from '../support/server';

let server, free, pro;
beforeAll(async () => {
  server = await startTestServer({ STARTER_LIBRARY: 'true', SPEECH: 'false' });
  free = await server.signIn();
  pro = await server.signIn({ pro: true });
});
afterAll(() => server.stop());

const download = async (url: string) => (await server.anonymous.get(url)).body;
const today = async (client, date?: string) =>
  (await client.get(`/podcasts/today${date ? `?date=${date}` : ''}`)).body;

test('Acceptance 6: a free learner is sent EN, EN, EN, ZH and nothing of pass 5', async () => {
  const episode = await today(free);
  const [en, zh] = [await download(episode.audioEnUrl), await download(episode.audioZhUrl)];
  expect(episode.passes.map(({ language }) => language)).toEqual(['en', 'en', 'en', 'zh']);
  expect((await download(episode.audioUrl)).equals(Buffer.concat([en, en, en, zh]))).toBe(true);
  expect((await server.anonymous.get(episode.audioUrl.replace('free.mp3', 'pro.mp3'))).status).toBe(403);
});

test('Pro adds a fifth pass in English and moves none of the others', async () => {
  const { passes, durationMs } = await today(pro);
  expect(passes.slice(0, 4)).toEqual((await today(free)).passes);
  expect(passes[4]).toEqual({ index: 5, language: 'en', startMs: passes[3].endMs, endMs: durationMs });
});

test('in the joined file, pass 5 starts on the very sample that its offset names', async () => {
  const { audioUrl, passes, lines, durationMs } = await today(pro);
  const samples = await decode(await download(audioUrl));
  const lastLine = (pass) => {
    const start = (pass.startMs + lines.en.at(-1).startMs) * 24;
    return samples.subarray(start, start + 24_000);
  };
  const [first, fifth] = [lastLine(passes[0]), lastLine(passes[4])];
  expect(samples.length / 24).toBe(durationMs);
  expect(Math.max(...first)).toBeGreaterThan(0.1);
  expect(Math.max(...first.map((sample, at) => Math.abs(sample - fifth[at])))).toBeLessThan(0.001);
});

test('an episode links its patterns and offers key words with bilingual examples', async () => {
  const episode = await today(free);
  expect(episode.patterns[0]).toEqual({ id: 'pattern-1', number: 1, phrase: 'I was about to ...' });
  expect(episode.keyWords.length).toBeGreaterThanOrEqual(3);
  for (const { example } of episode.keyWords) {
    expect(example).toMatchObject({ contentId: episode.id, contentType: 'podcast' });
    expect(episode.transcriptEn).toContain(example.en);
    expect(episode.transcriptZh).toContain(example.zh);
  }
  expect((await free.get(`/podcasts/${episode.id}`)).body.title).toBe(episode.title);
});

test('any seven days in a row, past or future, have seven different episodes', async () => {
  const { date: now } = await today(free);
  for (const start of [-3, 0, 4, 400]) {
    const dates = [0, 1, 2, 3, 4, 5, 6].map((day) => shiftDate(now, start + day));
    const episodes = await Promise.all(dates.map((date) => today(free, date)));
    expect(episodes.map(({ date }) => date)).toEqual(dates);
    expect(new Set(episodes.map(({ id }) => id)).size).toBe(7);
  }
});

test('a date that does not exist is refused by name, and an unknown episode is not found', async () => {
  for (const date of ['2027-02-30', '0000-01-01', 'today']) {
    expect((await today(free, date)).error.message).toMatch(/^date:/);
  }
  expect((await free.get('/podcasts/nothing')).status).toBe(404);
  expect((await server.anonymous.get('/podcasts/today')).status).toBe(401);
});

test('a new server has all 227 patterns and three lessons for a country, with media that needs no header', async () => {
  const { items: patterns } = (await free.get('/patterns')).body;
  const { items: lessons } = (await free.get('/lessons?country=NZ')).body;
  expect(patterns).toHaveLength(227);
  expect(lessons.map(({ id }) => id)).toEqual(['nz-bank', 'nz-doctor', 'nz-ordering']);
  expect(lessons[0].voice).toEqual({ accent: 'UK', synthetic: true });
  for (const url of [
    patterns[226].pronunciationAudioUrl,
    lessons[0].illustrationUrl,
    lessons[0].words[0].audioUrl,
  ]) {
    expect((await server.anonymous.get(url)).status).toBe(200);
  }
});
