import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { filterEntries, searchEntries, sortEntries } from '../../src/vocabulary/search';
import { DAY, Phone } from './phone';

let phone: Phone;
const wordsOf = (entries: readonly { word: string }[]) => entries.map(({ word }) => word);
const find = (query: string) => wordsOf(searchEntries(phone.book.live(), query));

beforeAll(async () => {
  phone = await Phone.open();
  const at = (days: number) => ({ dueAt: Date.now() + days * DAY, createdAt: days * DAY });
  phone.add('persist', { gloss: 'v. 坚持，持续', tags: ['cet4'], source: 'video', ...at(3) });
  phone.add('Chopin', { note: 'Who chose it? (C++ 1.5)', ...at(-1) });
  phone.add('choose', { forms: ['chose', 'chosen'], stage: 5, ...at(30) });
  phone.add('o’clock', at(2));
  phone.actions.answer(phone.entry('persist').id, { correct: false });
  phone.actions.answer(phone.entry('persist').id, { correct: false });
});

test('V12: each step of pinyin typing is a harmless search, and the Chinese finds the word', () => {
  expect(['j', 'jian', 'jian chi', "jian'chi", '坚持'].map(find)).toEqual([[], [], [], [], ['persist']]);
});

test('a form finds its word, ahead of a mention in a note', () => {
  expect(find(' CHOSE ')).toEqual(['choose', 'Chopin']);
});

test('punctuation is searched as text, in either width and with either apostrophe', () => {
  expect(['(c++', '1.5', '1x5', "o'clock", '坚持，持续', 'ｐｅｒ'].map(find)).toEqual([
    ['Chopin'],
    ['Chopin'],
    [],
    ['o’clock'],
    ['persist'],
    ['persist'],
  ]);
});

test('any part of a note finds it', () => {
  const entry = phone.entry('persist');
  const property = fc.property(fc.string({ minLength: 1 }), (text) => {
    const note = `前${text.replace(/ +/g, ' ')}后`;
    expect(searchEntries([{ ...entry, note }], text)).toHaveLength(1);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a search finds what a look at each field of each entry finds, and nothing that spans two', () => {
  const base = phone.entry('persist');
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '坚'), minLength: 1, maxLength: 4 });
  const entry = fc.record({ word: text, forms: fc.array(text, { maxLength: 2 }), gloss: text, note: text });
  const property = fc.property(fc.array(entry), text, (fields, query) => {
    const entries = fields.map((own) => ({ ...base, ...own, examples: [] }));
    const rankOf = ({ word, forms, gloss, note }: (typeof entries)[number]) =>
      [
        [word, ...forms].includes(query),
        [word, ...forms].some((spelling) => spelling.startsWith(query)),
        [word, gloss, note].some((field) => field.includes(query)),
      ].indexOf(true);
    const expected = [0, 1, 2].flatMap((rank) => entries.filter((one) => rankOf(one) === rank));
    expect(searchEntries(entries, query)).toEqual(expected);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('the book sorts by due date, date added and alphabet', () => {
  const live = phone.book.live();
  expect(wordsOf(sortEntries(live, 'due'))).toEqual(['Chopin', 'o’clock', 'persist', 'choose']);
  expect(wordsOf(sortEntries(live, 'added'))).toEqual(['choose', 'persist', 'o’clock', 'Chopin']);
  expect(wordsOf(sortEntries(live, 'alphabet'))).toEqual(['choose', 'Chopin', 'o’clock', 'persist']);
});

test.each([
  [{ progress: 'due' }, ['Chopin']],
  [{ progress: 'learning' }, ['persist', 'Chopin', 'o’clock']],
  [{ progress: 'mastered' }, ['choose']],
  [{ progress: 'missed' }, ['persist']],
  [{ tag: 'cet4', source: 'video' }, ['persist']],
  [{ tag: 'cet4', source: 'typed' }, []],
] as const)('the filter %j leaves %j', (filter, words) => {
  expect(wordsOf(filterEntries(phone.book.live(), filter, Date.now()))).toEqual(words);
});
