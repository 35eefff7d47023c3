import { wordKey } from '@english-podcast/core/text/tokens';
import { dictionaryEntrySchema } from '@english-podcast/core/wire/dictionary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lookUp } from '../../src/dictionary/lookUp';

const headwordOf = (typed: string) => lookUp(typed)?.headword;

test('V1: forms of a word share its entry, and words that only look inflected keep their own', () => {
  const typed = ['chose', 'Choosing', 'news', 'does', 'number'];
  expect(typed.map(headwordOf)).toEqual(['choose', 'choose', 'news', 'do', 'number']);
});

test.each(
  Object.entries({
    borrowed: 'borrow',
    was: 'be',
    saw: 'see',
    gotten: 'get',
    children: 'child',
    stared: 'stare',
    things: 'thing',
    better: 'good',
    talkin: 'talk',
    cafés: 'cafe',
    'check-ins': 'check-in',
    "teacher's": 'teacher',
    ' "Thrives," ': 'thrive',
    building: 'building',
    crowded: 'crowded',
    interesting: 'interesting',
    species: 'species',
    london: 'London',
    'gave  up': 'give up',
    'made up my mind': "make up one's mind",
    'credit cards': 'credit card',
  }),
)('%j is looked up as %j', (typed, headword) => {
  expect(headwordOf(typed)).toBe(headword);
});

test('S7: both apostrophes give one entry', () => {
  expect(lookUp('doesn’t')).toBeDefined();
  expect(lookUp('doesn’t')).toEqual(lookUp("doesn't"));
});

test.each(
  Object.entries({
    can: '能',
    stereotype: '刻板印象',
    blockchain: '区块链',
    colour: '颜色',
    serendipity: '运气',
    tanker: '油轮',
    calculator: '计算器',
    mitigate: '减轻',
    salad: '沙拉',
  }),
)('the first sense of %j holds %j', (word, meaning) => {
  expect(lookUp(word).senses[0].zh).toContain(meaning);
});

test('an entry has present-day IPA, exam tags and its forms', () => {
  expect(lookUp('thrive')).toMatchObject({
    phonetic: 'θraɪv',
    tags: expect.arrayContaining(['cet6', 'ielts']),
  });
  expect(lookUp('amazing').phonetic).toBe('əˈmeɪzɪŋ');
  expect(lookUp('go').forms).toEqual(expect.arrayContaining(['went', 'gone', 'goes', 'going']));
  expect(lookUp('number').forms).not.toContain('numbs');
});

test('bands rise from school words to rare ones, and a plain derivative shares its stem’s', () => {
  expect(['water', 'quickly', 'yeah', 'of course', 'fifty-five'].map((word) => lookUp(word).band)).toEqual([
    0, 0, 0, 0, 0,
  ]);
  expect(lookUp('thrive').band).toBeGreaterThan(0);
  expect(lookUp('serendipity').band).toBe(5);
});

test('a hyphenated word that no source lists is glossed by its parts', () => {
  expect(lookUp('octopus-shaped').gloss).toMatch(/^章鱼 \+ /);
});

test.each([
  '',
  '   ',
  'qzxvw',
  '坚持',
  '3.5%',
  'tostring',
  'calm\tqzx\nw',
  "'s".repeat(40),
  'x'.repeat(5000),
])('what is no word has no entry (%#)', (typed) => {
  expect(lookUp(typed)).toBeUndefined();
});

test('any text gives nothing or a whole entry with a gloss and a headword that is its own key', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[a-z]{1,5}(s|ed|ing|'s|-up| up)?$/),
  );
  const property = fc.property(typed, (text) => {
    const entry = lookUp(text);
    if (!entry) return;
    expect(dictionaryEntrySchema.parse(entry).gloss).toMatch(/\p{Script=Han}/u);
    expect(wordKey(entry.headword)).toBe(entry.headword.toLowerCase());
  });
  fc.assert(property, { seed: 4, numRuns: 3000 });
});
