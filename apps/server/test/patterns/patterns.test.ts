import { afterAll, beforeAll, expect, test } from 'vitest';
import { readStarterPatterns } from '../../src/patterns/starterFiles';
import { usesPattern } from '../../src/patterns/usage';
import { submission, toneWav } from '../support/audio';
import { startTestServer } from '../support/server';

const [first, second] = await readStarterPatterns();
let server, learner;
beforeAll(async () => {
  server = await startTestServer({ SPEECH: 'false' });
  learner = await server.signIn();
  await publish(first);
});
afterAll(() => server.stop());

const publish = (draft) => server.editor.post('/editor/patterns', submission(draft, { audio: toneWav(1) }));
const listed = async () => (await learner.get('/patterns')).body.items;

test('publishing a number again replaces its pattern', async () => {
  expect(await listed()).toMatchObject([first]);
  await publish({ ...first, emotion: '有点惊讶。' });
  expect(await listed()).toMatchObject([{ ...first, id: 'pattern-1', emotion: '有点惊讶。' }]);
});

test('a pattern is listed from its release date', async () => {
  await publish({ ...second, releasedOn: new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10) });
  expect(await listed()).toHaveLength(1);
  server.advanceClock(3 * 86_400_000);
  expect(await listed()).toHaveLength(2);
});

test.each([
  ['examples', { examples: first.examples.slice(0, 2) }],
  ['examples.0.zh', { examples: [{ en: 'Hello.' }, ...first.examples.slice(1)] }],
  ['situation', { situation: undefined }],
  ['number', { number: 0 }],
  ['phrase', { number: 300, phrase: first.phrase.toUpperCase() }],
])('a bad %s is refused by name', async (field, changes) => {
  const { status, body } = await publish({ ...first, ...changes });
  expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
});

test.each([
  ['Well, it took me a year to learn.', 'It took me ... to ...', true],
  ['To be fair, it took me ages.', 'It took me ... to ...', false],
  ['I’d rather stay.', "I'd rather ...", true],
  ['I better go.', 'I bet ...', false],
])('whether "%s" uses "%s" is %s', (line, phrase, used) => {
  expect(usesPattern(line, phrase)).toBe(used);
});
