import { expect, test } from 'vitest';
import { shortMeaning } from '../../src/review/meaning';
import { draftFromDictionary } from '../../src/vocabulary/draft';
import { glossOf } from '../../src/words/gloss';
import { Phone } from '../vocabulary/phone';

const senses = ['起飞', '脱下', '迅速走红；腾飞', '休假'].map((zh) => ({ pos: 'phr.', zh }));
const entry = {
  headword: 'take off',
  phonetic: '',
  gloss: glossOf(senses),
  senses,
  tags: [],
  forms: [],
  band: 0,
};

test.each([
  [0, 'phr. 起飞 / 脱下 / 迅速走红；腾飞', '起飞'],
  [1, 'phr. 脱下 / 起飞 / 迅速走红；腾飞', '脱下'],
  [3, 'phr. 休假 / 起飞 / 脱下', '休假'],
])('a phrase saved in sense %i is glossed %s, and asked as %s', (sense, gloss, asked) => {
  const draft = draftFromDictionary({ entry, sense }, 'video');
  expect(draft.gloss).toBe(gloss);
  expect(shortMeaning(draft)).toBe(asked);
});

test('a part of speech is named once even when another stands between its senses', () => {
  const benefit = [
    { pos: 'n.', zh: '好处' },
    { pos: 'v.', zh: '受益' },
    { pos: 'n.', zh: '福利' },
  ];
  expect(glossOf(benefit)).toBe('n. 好处 / 福利 / v. 受益');
});

test('a saved gloss that repeats its part of speech stays as it is when the phrase is saved again', async () => {
  const gloss = 'phr. 脱下 / phr. 起飞';
  const phone = await Phone.open();
  phone.add('take off', { gloss });
  phone.actions.add([draftFromDictionary({ entry, sense: 1 }, 'video')], 'hand');
  expect(phone.entry('take off').gloss).toBe(gloss);
  expect(shortMeaning(phone.entry('take off'))).toBe('脱下');
});
