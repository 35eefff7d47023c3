import { afterAll, beforeAll, expect, test } from 'vitest';
import { readStarterLessons } from '../../src/lessons/starterFiles';
import { formsOf } from '../../src/lessons/wordForms';
import { rms } from '../../src/speech/sound';
import { decode, submission, toneWav } from '../support/audio';
import { startTestServer } from '../support/server';

const [starter] = await readStarterLessons();
const word = (text: string) => ({
  word: text,
  gloss: '释义',
  exampleEn: `Say ${text}.`,
  exampleZh: '例句。',
});
const draft = {
  ...starter,
  country: 'IE',
  scene: 'post-office',
  words: [word('parcel'), word('Eircode finder')],
};
const media = {
  illustration: '<svg xmlns="http://www.w3.org/2000/svg"/>',
  'audio.0': toneWav(1),
  'audio.1': toneWav(1, 880),
};

let server, learner;
beforeAll(async () => {
  server = await startTestServer({ SPEECH: 'false' });
  learner = await server.signIn();
});
afterAll(() => server.stop());

const publish = (changes = {}, files = {}) =>
  server.editor.post('/editor/lessons', submission({ ...draft, ...changes }, { ...media, ...files }));

test('a recorded lesson is listed under its country, with dictionary entries where there are any', async () => {
  await publish();
  const { items } = (await learner.get('/lessons?country=IE')).body;
  expect(items).toMatchObject([
    {
      id: 'ie-post-office',
      voice: { accent: 'IE', synthetic: false },
      words: [{ entry: { headword: 'parcel' }, forms: expect.arrayContaining(['parcels']) }, { entry: null }],
    },
  ]);
  expect(rms(await decode((await server.anonymous.get(items[0].words[1].audioUrl)).body))).toBeGreaterThan(
    0.05,
  );
  expect((await learner.get('/lessons?country=US')).body.items).toEqual([]);
  expect((await learner.get('/lessons?country=FR')).body.error.message).toMatch(/^country:/);
});

test('publishing a scene again replaces it, and can name another accent', async () => {
  await publish();
  await publish({ recordedAccent: 'UK' });
  expect((await learner.get('/lessons')).body.items).toMatchObject([
    { voice: { accent: 'UK', synthetic: false } },
  ]);
});

const [opening, reply, ...rest] = starter.dialogueScript;
test.each([
  ['scene', { scene: '../bank' }, {}],
  ['words.1.word', { words: [word('parcel'), word('Parcel')] }, {}],
  ['words.0.gloss', { words: [{ ...word('parcel'), gloss: '' }] }, {}],
  ['dialogueScript.1.speaker', { dialogueScript: [opening, opening, ...rest] }, {}],
  ['dialogueScript.1.options', { dialogueScript: [opening, { ...reply, options: [] }, ...rest] }, {}],
  ['illustration', {}, { illustration: undefined }],
  ['illustration', {}, { illustration: '<html></html>' }],
  ['audio.1', {}, { 'audio.1': undefined }],
  ['audio.0', {}, { 'audio.0': toneWav(12) }],
])('a bad %s is refused by name', async (field, changes, files) => {
  const { status, body } = await publish(changes, files);
  expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
});

test.each([
  ['withdraw', 'withdrew'],
  ['top up', 'topped up'],
  ['sort code', 'sort codes'],
  ['walk-in clinic', 'walk in clinics'],
  ['GP', 'gp'],
])('"%s" counts as used in the form "%s"', (text, form) => {
  expect(formsOf(text)).toContain(form);
});
