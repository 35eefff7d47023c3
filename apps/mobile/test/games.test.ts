import { launchAs, openTab, press } from './support/app';
import { DUE_WORD } from './support/fixtures';
import { requestsTo, server } from './support/server';

const GLOSSES = {
  apple: '苹果',
  river: '河流',
  doctor: '医生',
  window: '窗户',
  music: '音乐',
  train: '火车',
};

async function answerOne() {
  await press(/./, 'radio');
  await press('Check');
  await press('Continue');
}

test('a game played across midnight counts on one day', async () => {
  server.words = Object.entries(GLOSSES).map(([word, gloss], index) => ({
    ...DUE_WORD,
    id: DUE_WORD.id.slice(0, -1) + index,
    word,
    gloss: `n. ${gloss}`,
  }));
  await launchAs();
  await openTab('Practice');
  await press(/Meaning matching/);
  await answerOne();
  jest.setSystemTime(new Date(2027, 0, 7, 0, 1));
  await answerOne();
  const changes = requestsTo('POST /activity/sync').flatMap(({ body }) => body.changes);
  expect(changes.filter(({ key }) => key.startsWith('game:'))).toMatchObject([{ value: '2027-01-06' }]);
});
