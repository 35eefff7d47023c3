import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pickDistractors } from '../../src/review/distractors';
import { partOfSpeech, sharesMeaning, shortMeaning } from '../../src/review/meaning';
import spareGlosses from '../../src/review/spareWords.json';
import { anyRandom, SETTINGS } from './arbitraries';

const spares = Object.entries(spareGlosses).map(([word, gloss]) => ({ word, gloss }));
const wordsOf = (candidates) => candidates.map(({ word }) => word);
const characters = (gloss: string) => gloss.match(/(?![的地得了使某])[一-鿿]/g) ?? [];

test.each([
  ['vt. 选择；挑选；决定 / n. 选择', '选择；挑选'],
  ['n. [计] 缓存\nv. 隐藏', '缓存'],
  ['adj. （人，动物）温顺的, 驯服的, 听话的', '（人，动物）温顺的；驯服的'],
  ['choose 的过去式', '… 的过去式'],
  ['to pick out, select, prefer', 'to pick out, select'],
  ['Choose', ''],
  ['', ''],
])('the gloss %j is asked as %j', (gloss, asked) => {
  expect(shortMeaning({ word: 'choose', gloss })).toBe(asked);
});

test('a book of one word gets three wrong answers of the same word class', () => {
  fc.assert(
    fc.property(fc.constantFrom(...spares), anyRandom, (target, random) => {
      const picked = pickDistractors(target, [target], { random });
      expect(picked.map(partOfSpeech)).toEqual(Array(3).fill(partOfSpeech(target)));
    }),
    SETTINGS,
  );
});

test('no two options share a word, a label or a character of meaning, whatever the book holds', () => {
  const anyWord = fc.record({
    word: fc.stringMatching(/^[a-dA-D]{1,4}( up)?$/),
    gloss: fc.string({
      unit: fc.constantFrom(...'大巨小快乐走跑的； ', 'n. ', 'v. ', ' / ', 'run'),
      maxLength: 8,
    }),
  });
  fc.assert(
    fc.property(
      anyWord,
      fc.array(anyWord, { maxLength: 80, size: 'max' }),
      anyRandom,
      (target, book, random) => {
        const options = [target, ...pickDistractors(target, [target, ...book], { random })];
        expect(new Set(options.map(({ word }) => word.toLowerCase())).size).toBe(4);
        expect(new Set(options.map(shortMeaning)).size).toBe(4);
        const used = options.flatMap(({ gloss }) => [...new Set(characters(gloss))]);
        expect(new Set(used).size).toBe(used.length);
      },
    ),
    SETTINGS,
  );
});

test('synonyms, relatives, homophones, other forms and words of the sentence are never offered', () => {
  const target = { word: 'flower', gloss: 'n. 花；精华 / v. 成熟', phonetic: 'ˈflaʊə', forms: ['flowers'] };
  const book = [
    { word: 'blossom', gloss: 'n. 花朵' },
    { word: 'essence', gloss: 'n. 本质；精髓' },
    { word: 'flour', gloss: 'n. 面粉', phonetic: 'flaʊə' },
    { word: 'flowerpot', gloss: 'n. 盆' },
    { word: 'Flowers', gloss: 'n. 弗劳尔斯' },
    { word: 'farmer', gloss: 'n. 农民' },
  ];
  fc.assert(
    fc.property(anyRandom, (random) => {
      const picked = pickDistractors(target, book, { random, sentence: 'The farmer picked a flower.' });
      expect(wordsOf(picked).filter((word) => wordsOf(book).includes(word))).toEqual([]);
    }),
    SETTINGS,
  );
});

test.each([
  ['adj. 仔细的', 'adj. 谨慎的', true],
  ['adj. 漂亮的', 'adj. 美丽的', true],
  ['adj. 漂亮的', 'adj. 谨慎的', false],
  ['very large', 'large in size', true],
])('whether %s and %s may mean the same is %s', (first, second, isShared) => {
  expect(sharesMeaning({ word: 'one', gloss: first }, { word: 'two', gloss: second })).toBe(isShared);
});

test('words that look like the answer are preferred', () => {
  const book = [
    { word: 'accept', gloss: 'v. 接受' },
    { word: 'adopt', gloss: 'v. 采纳' },
    { word: 'attempt', gloss: 'v. 尝试' },
    { word: 'swim', gloss: 'v. 游泳' },
  ];
  const picked = pickDistractors({ word: 'adapt', gloss: 'v. 适应' }, book, { random: () => 0.5 });
  expect(wordsOf(picked)).toEqual(['accept', 'adopt', 'attempt']);
});
