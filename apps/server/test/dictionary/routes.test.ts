import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

let server;
let learner;
beforeAll(async () => {
  server = await startTestServer();
  learner = await server.signIn();
  return server.stop;
});

test('a word or phrase gives its entry, and anything else a 404', async () => {
  expect((await learner.get('/dictionary/Chose')).body).toMatchObject({
    headword: 'choose',
    phonetic: 'tʃuːz',
    gloss: expect.stringContaining('选择'),
  });
  expect((await learner.get('/dictionary/gave%20up')).body.headword).toBe('give up');
  expect(await learner.get('/dictionary/qzxvw')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_in_dictionary' } },
  });
  expect((await server.anonymous.get('/dictionary/choose')).status).toBe(401);
});

test('a list of up to 1,000 words is answered in order', async () => {
  const { body } = await learner.post('/dictionary/lookup', { words: ['borrowed', 'qzxvw', 'borrowed'] });
  expect(body.items.map(({ word, entry }) => [word, entry?.headword])).toEqual([
    ['borrowed', 'borrow'],
    ['qzxvw', undefined],
    ['borrowed', 'borrow'],
  ]);
  expect(
    (await learner.post('/dictionary/lookup', { words: Array(1000).fill('calm') })).body.items,
  ).toHaveLength(1000);
  expect((await learner.post('/dictionary/lookup', { words: Array(1001).fill('calm') })).status).toBe(400);
});
