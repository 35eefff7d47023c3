import { tokenize } from '@english-podcast/core/text/tokens';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { annotate } from '../../src/dictionary/annotate';
import { glossaryFor } from '../../src/dictionary/glossary';
import { entryOf } from '../../src/dictionary/lookUp';

const tokenOf = (line: string, text: string, zh?: string) =>
  annotate(line, zh).find((token) => token.text === text);
const namesIn = (line: string) => annotate(line).flatMap(({ text, isName }) => (isName ? [text] : []));

function senseOf(line: string, text: string, zh?: string) {
  const { lemma, sense = 0 } = tokenOf(line, text, zh);
  return entryOf(lemma).senses[sense];
}

test('S7: contractions and hyphenated words stay whole, and both apostrophes give one key', () => {
  const tokens = annotate('She doesn’t like check-ins—ever.');
  expect(tokens.map(({ text }) => text)).toEqual(['She', 'doesn’t', 'like', 'check-ins', 'ever']);
  expect(tokens.map(({ lemma }) => lemma)).toEqual(['she', 'do', 'like', 'check-in', 'ever']);
  expect(tokenOf("She doesn't.", "doesn't").lemma).toBe('do');
});

test('S8: labels and figures cannot be saved or counted', () => {
  const tokens = annotate('[Music] 3.5% ... COVID-19 spread');
  expect(tokens.filter(({ lemma, isName }) => lemma && !isName).map(({ text }) => text)).toEqual([
    'COVID-19',
    'spread',
  ]);
  expect(Object.keys(glossaryFor([{ tokens }]))).toEqual(['covid-19', 'spread']);
});

test.each([
  ['I saw it coming.', 'saw', 'see'],
  ['He cut it with a saw.', 'saw', 'saw'],
  ['She left early.', 'left', 'leave'],
  ['Raise your left hand.', 'left', 'left'],
  ['The leaves are green.', 'leaves', 'leaf'],
  ['He leaves at six.', 'leaves', 'leave'],
  ['she lives here and it saves our lives', 'lives', 'live'],
  ['We are building a house.', 'building', 'build'],
  ['It is a tall building.', 'building', 'building'],
  ['That is amazing.', 'amazing', 'amazing'],
  ['We open at 9 am.', 'am', 'a.m.'],
  ["I won't go.", "won't", 'will'],
  ['He sure does.', 'does', 'do'],
  ['The monies were paid.', 'monies', 'money'],
])('in %j, %j has the lemma %j', (line, text, lemma) => {
  expect(tokenOf(line, text).lemma).toBe(lemma);
});

test('an accent typed as its own character stays in its word', () => {
  expect(annotate('A nai\u0308ve plan').map(({ lemma }) => lemma)).toEqual(['a', 'naive', 'plan']);
});

test('the sense follows the part of speech', () => {
  expect(senseOf('I want to book a table.', 'book').pos).toBe('v.');
  expect(senseOf('I read the book.', 'book').pos).toBe('n.');
});

test('the line’s Chinese decides between senses of one part of speech', () => {
  expect(senseOf('Where is the mouse?', 'mouse', '鼠标在哪儿？').zh).toBe('鼠标');
  expect(senseOf('Where is the mouse?', 'mouse', '老鼠在哪儿？').zh).toBe('老鼠');
});

test.each([
  ['She gave up too soon.', 'give up', 'gave up'],
  ['I finally figured it out.', 'figure out', 'figured out'],
  ['Turn the kitchen light off.', 'turn off', 'Turn off'],
  ['He made up his mind.', "make up one's mind", 'made up his mind'],
  ['Can you give my sister a hand?', 'give someone a hand', 'give a hand'],
  ['We took it for granted.', 'take for granted', 'took for granted'],
])('%j holds the phrase %j', (line, phrase, spoken) => {
  const tokens = annotate(line);
  expect(
    tokens
      .filter((token) => token.phrase === phrase)
      .map(({ text }) => text)
      .join(' '),
  ).toBe(spoken);
  expect(glossaryFor([{ tokens }])[phrase].headword).toBe(phrase);
});

test.each([
  'Put it on the table.',
  'We went on a trip.',
  'They give, up to a point.',
  'It is done for good reasons.',
])('%j holds no phrase', (line) => {
  expect(annotate(line).filter(({ phrase }) => phrase)).toEqual([]);
});

test('names are told from words that merely have a capital', () => {
  expect(namesIn('Jack met Mr. Brown in Shenzhen on Monday, and I spoke English.')).toEqual([
    'Jack',
    'Brown',
    'Shenzhen',
  ]);
  expect(namesIn('sarah moved to london in july')).toEqual(['sarah', 'london']);
  expect(namesIn('Why Every Good Story Needs Conflict')).toEqual([]);
  expect(namesIn('PLEASE STAY CALM')).toEqual([]);
});

test('any line gets one token for each spoken token, with a sense that its entry has', () => {
  const word = fc.constantFrom(
    ..."I saw her give it up , . left 3.5% [Music] Jack's can’t well-being — constructor 你好 US".split(' '),
  );
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word, { maxLength: 30 }).map((words) => words.join(' ')),
  );
  const property = fc.property(line, (text) => {
    const tokens = annotate(text, '我看见她放弃了');
    expect(tokens.map(({ text, start, lemma }) => ({ text, start, isWord: lemma !== null }))).toEqual(
      tokenize(text),
    );
    for (const { lemma, sense } of tokens) if (sense) expect(entryOf(lemma).senses[sense]).toBeDefined();
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test("the line's Chinese picks a phrase's sense", () => {
  const { phrase, phraseSense } = tokenOf('Please take off your coat.', 'take', '请脱下外套。');
  expect(entryOf(phrase).senses[phraseSense].zh).toBe('脱下');
});
