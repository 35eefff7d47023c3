import { afterAll, beforeAll, expect, test } from 'vitest';
import { submission, toneWav } from '../support/audio';
import { startTestServer } from '../support/server';

let server, learner;
beforeAll(async () => {
  server = await startTestServer({ SPEECH: 'false' });
  learner = await server.signIn();
});
afterAll(() => server.stop());

const draft = {
  date: '2020-05-01',
  title: 'At the Door',
  titleZh: '在门口',
  lines: [
    { speaker: 'A', en: 'Who is it?', zh: '谁呀？' },
    { speaker: 'B', en: 'Your neighbour.', zh: '你的邻居。' },
  ],
  times: {
    en: [
      [0, 900],
      [1000, 1900],
    ],
    zh: [
      [0, 400],
      [500, 1000],
    ],
  },
};
const recordings = { audioEn: toneWav(2), audioZh: toneWav(1, 880) };
const publish = (changes = {}, files = {}) =>
  server.editor.post('/editor/podcasts', submission({ ...draft, ...changes }, { ...recordings, ...files }));

test('a recorded episode is heard on its date, and publishing the date again replaces it', async () => {
  const { body: first } = await publish();
  expect((await learner.get('/podcasts/today?date=2020-05-01')).body).toMatchObject({
    id: first.id,
    syntheticVoices: false,
    lines: { zh: [{ text: '谁呀？' }, { speaker: 'B', startMs: 500, endMs: 1000 }] },
  });
  await publish({ title: 'Knock Knock' }, { audioEn: toneWav(3) });
  const { body: second } = await learner.get('/podcasts/today?date=2020-05-01');
  expect(second.title).toBe('Knock Knock');
  expect(second.id).not.toBe(first.id);
});

test('a scheduled episode cannot be heard before its date', async () => {
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const { body } = await publish({ date, title: 'Later' });
  expect((await learner.get(`/podcasts/today?date=${date}`)).body.title).not.toBe('Later');
  expect((await learner.get(`/podcasts/${body.id}`)).status).toBe(404);
  server.advanceClock(3 * 86_400_000);
  expect((await learner.get(`/podcasts/today?date=${date}`)).body.title).toBe('Later');
});

test.each([
  ['date', { date: '1 May' }, {}],
  ['titleZh', { titleZh: 'At the Door' }, {}],
  ['lines.1.speaker', { lines: [draft.lines[0], { ...draft.lines[1], speaker: 'C' }] }, {}],
  ['patterns.0', { patterns: [5] }, {}],
  ['times.en', { times: undefined }, {}],
  [
    'times.en.1',
    {
      times: {
        ...draft.times,
        en: [
          [0, 900],
          [800, 1900],
        ],
      },
    },
    {},
  ],
  [
    'times.zh.1',
    {
      times: {
        ...draft.times,
        zh: [
          [0, 400],
          [500, 9000],
        ],
      },
    },
    {},
  ],
  ['audioZh', {}, { audioZh: undefined }],
  ['audioEn', {}, { audioEn: 'not a recording' }],
  ['audioEn', {}, { audioEn: toneWav(2, 0) }],
  ['audio', {}, { audio: toneWav(1) }],
])('a bad %s is refused by name', async (field, changes, files) => {
  const { status, body } = await publish(changes, files);
  expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
});

test('a script with no recordings is refused with the cause when the server cannot speak', async () => {
  const { status, body } = await server.editor.post('/editor/podcasts', draft);
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('SPEECH is off')]);
});

test('a learner cannot publish', async () => {
  for (const kind of ['podcasts', 'lessons', 'patterns']) {
    expect((await learner.post(`/editor/${kind}`, draft)).status).toBe(401);
  }
});
