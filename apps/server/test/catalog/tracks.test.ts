import { afterAll, beforeAll, expect, test } from 'vitest';
import { reviseTrack } from '../../src/catalog/publish';
import { storeTranslations } from '../../src/catalog/tracks';
import { startTestServer } from '../support/server';
import { bareRecord } from '../vocabulary/support';
import { draftsOf, publish } from './support';

const HARD_WORDS = [
  'ubiquitous',
  'ephemeral',
  'meticulous',
  'pragmatic',
  'resilient',
  'lucrative',
  'tenacious',
];
const CHINESE = /\p{Script=Han}/u;

let server, pro;
const keyWords = async (learner, query = '') =>
  (await learner.get(`/videos/hard/key-words?${query}`)).body.items;
const translated = (words) => words.filter(({ example }) => example.zh !== '');
const headwords = (words) => words.map(({ entry }) => entry.headword);

beforeAll(async () => {
  server = await startTestServer();
  pro = await server.signIn({ pro: true });
  await publish(
    server,
    'hard',
    HARD_WORDS.map((word, index) => `It is a very ${word} thing. | 第${index}句。`),
  );
});
afterAll(() => server.stop());

test('Pro gets Chinese, word timings and a glossary; a free user gets none until they buy', async () => {
  const { body: full } = await pro.get('/videos/hard/subtitles');
  expect(full.lines[1]).toMatchObject({
    id: 'hard:1',
    videoId: 'hard',
    index: 1,
    startMs: 5000,
    textZh: '第1句。',
  });
  expect(full.lines[1].words[1]).toEqual({ text: 'is', lemma: 'be', startMs: 5200, endMs: 5400 });
  expect(full.glossary.ephemeral.gloss).toMatch(CHINESE);

  const learner = await server.signIn();
  const { body: limited } = await learner.get('/videos/hard/subtitles');
  expect(JSON.stringify(limited)).not.toMatch(CHINESE);
  expect(limited.lines[1]).toMatchObject({ words: [], tokens: full.lines[1].tokens });
  await learner.post('/billing/purchase', { planId: 'monthly' });
  expect((await learner.get('/videos/hard/subtitles')).body).toEqual(full);
});

test('a machine translation fills only a line that still needs it, and is labelled until corrected', async () => {
  const { db } = server.context;
  await publish(server, 'mixed', ['One. | 一。', 'Two.', 'Three.']);
  const track = async () => (await pro.get('/videos/mixed/subtitles')).body;
  const isLabelled = async () => (await pro.get('/videos/mixed')).body.zhByMachine;
  await track();
  const sent = ['One.', 'Two.', 'An older text.'].map((textEn, index) => ({ index, textEn, textZh: '机器' }));
  await storeTranslations(db, 'mixed', sent);
  expect((await track()).lines.map(({ textZh, zhByMachine }) => [textZh, zhByMachine])).toEqual([
    ['一。', undefined],
    ['机器', true],
    [undefined, undefined],
  ]);
  expect(await isLabelled()).toBe(true);

  await reviseTrack(db, 'mixed', draftsOf(['One. | 一。', 'Two. | 二。']));
  expect(await track()).toMatchObject({ revision: 2, lines: [{ textZh: '一。' }, { textZh: '二。' }] });
  expect(await isLabelled()).toBe(false);
});

test('a publication that fails part-way leaves nothing behind', async () => {
  await expect(publish(server, 'broken', ['Fine.', 'No text holds \0 this.'])).rejects.toThrow();
  expect((await pro.get('/videos/broken')).status).toBe(404);
});

test('the preview lists the words above the level, less those already learnt', async () => {
  const learner = await server.signIn({ pro: true });
  const learnt = bareRecord('ephemeral', { stage: 5 });
  await learner.post('/vocab/sync', { changes: [learnt, bareRecord('lucrative')] });
  const words = await keyWords(learner, 'learnerLevel=gaokao');
  expect(headwords(words).sort()).toEqual(HARD_WORDS.filter((word) => word !== 'ephemeral').sort());
  expect(translated(words)).toEqual(words);
  expect((await keyWords(learner, 'learnerLevel=ielts')).length).toBeLessThan(words.length);
});

test('a capture offers five words, none of which was ever in the book', async () => {
  const learner = await server.signIn({ pro: true });
  const [saved, deleted] = headwords(await keyWords(learner, 'capture=true'));
  await learner.post('/vocab/sync', { changes: [bareRecord(saved), bareRecord(deleted, { deleted: true })] });
  const offered = headwords(await keyWords(learner, 'capture=true'));
  expect(offered.sort()).toEqual(HARD_WORDS.filter((word) => word !== saved && word !== deleted).sort());
});

test("a free user's examples have Chinese only in a capture, six times a day", async () => {
  const learner = await server.signIn();
  expect(translated(await keyWords(learner))).toEqual([]);
  const counts = [];
  for (let call = 0; call < 7; call += 1)
    counts.push(translated(await keyWords(learner, 'capture=true')).length);
  expect(counts).toEqual([5, 5, 5, 5, 5, 5, 0]);
});

test('a free user gets Chinese only for the words that still fit in the book', async () => {
  const learner = await server.signIn();
  await learner.post('/vocab/sync', {
    changes: [...'abcdefghijklmnopqr'].map((letter) => bareRecord(`word${letter}`)),
  });
  expect(translated(await keyWords(learner, 'capture=true'))).toHaveLength(2);
});
