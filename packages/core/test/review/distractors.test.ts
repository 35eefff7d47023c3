import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pickDistractors } from '../../src/review/distractors';
import { partOfSpeech, shortMeaning } from '../../src/review/meaning';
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
      const picked = pickDistractors(target, book, {
        random,
        sentence: { en: 'The farmer picked a flower.', zh: '' },
      });
      expect(wordsOf(picked).filter((word) => wordsOf(book).includes(word))).toEqual([]);
    }),
    SETTINGS,
  );
});

/** Offers the other word every advantage, so that only a refusal keeps it out. */
function isOffered(gloss: string, otherGloss: string, zh = '') {
  const luck = [100];
  const other = { word: 'two', gloss: otherGloss };
  const sentence = { en: 'It is the one.', zh };
  return pickDistractors({ word: 'one', gloss }, [other], {
    random: () => luck.pop() ?? 0,
    sentence,
  }).includes(other);
}

test.each([
  ['adj. 仔细的', 'adj. 谨慎的'],
  ['adj. 漂亮的', 'adj. 美丽的'],
  ['adj. 容易的；不费力气的', 'adj. 简单的'],
  ['adj. 糟透的', 'adj. 可怕的'],
  ['adj. 很瘦的', 'adj. 苗条的'],
  ['adj. 必不可少的', 'adj. 至关重要的'],
  ['adj. 难过的', 'adj. 不开心的'],
  ['adv. 极其', 'adv. 很；非常'],
  ['n. 敌人', 'n. 对手'],
  ['n. 收入', 'n. 薪水'],
  ['n. 开支', 'n. 价格；代价'],
  ['v. 得到；拿到', 'v. 获得'],
  ['phr. 去世', 'v. 死'],
  ['very large', 'large in size'],
])('%s and %s are never offered against each other', (first, second) => {
  expect([isOffered(first, second), isOffered(second, first)]).toEqual([false, false]);
});

test('a word that the translation of the sentence uses is not offered for its gap', () => {
  expect(isOffered('n. 罐子', 'n. 谣言')).toBe(true);
  expect(isOffered('n. 罐子', 'n. 谣言', '这就是那个谣言。')).toBe(false);
});

test('words that look like the answer are preferred', () => {
  const book = [
    { word: 'arrest', gloss: 'v. 逮捕' },
    { word: 'abduct', gloss: 'v. 绑架' },
    { word: 'assault', gloss: 'v. 袭击' },
    { word: 'swim', gloss: 'v. 游泳' },
  ];
  const picked = pickDistractors({ word: 'adapt', gloss: 'v. 适应' }, book, { random: () => 0.5 });
  expect(wordsOf(picked).map(([initial]) => initial)).toEqual(['a', 'a', 'a']);
});
