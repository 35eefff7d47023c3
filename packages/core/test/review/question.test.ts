import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildQuestion, isTyped } from '../../src/review/question';
import { judge } from '../../src/review/reply';
import spareGlosses from '../../src/review/spareWords.json';
import { spellingHint } from '../../src/review/spelling';
import { anyRandom, entryOf, SETTINGS } from './arbitraries';

const STAGES = [0, 1, 2, 3, 4, 5, 6];
const plain = { en: 'She chose the red one.', zh: '她选了红色的。', form: 'chose' };
const filmed = {
  ...plain,
  en: 'We chose to stay.',
  contentType: 'video',
  contentId: 'talk',
  startMs: 0,
  endMs: 900,
};
const ask = (entry, stage: number) => buildQuestion(entry, stage, [entry], Math.random);
const ladder = (entry) => STAGES.map((stage) => ask(entry, stage).kind).join(' ');

test('the question hardens with the stage, as far as the entry has a sentence and a clip', () => {
  expect(ladder(entryOf('choose', { examples: [filmed] }))).toBe(
    'meaning listen gap dictation spell spell spell',
  );
  expect(ladder(entryOf('choose', { examples: [plain] }))).toBe('meaning listen gap spell spell spell spell');
  expect(ladder(entryOf('choose'))).toBe('meaning listen word spell spell spell spell');
});

test('no gap is cut in a sentence that lacks the word or holds little else', () => {
  for (const example of [
    { ...plain, form: 'choose' },
    { ...plain, form: '' },
    { ...plain, en: 'I chose.' },
  ]) {
    expect(ask(entryOf('choose', { examples: [example] }), 2)).toMatchObject({
      kind: 'word',
      example: undefined,
    });
  }
});

test('no gap is cut where the rest of the sentence or its translation shows the word', () => {
  for (const example of [
    { ...plain, en: 'I had to choose, and I chose red.' },
    { ...plain, en: 'She chose what he had chosen.' },
    { ...plain, zh: '她chose了红色的。' },
  ]) {
    const entry = entryOf('choose', { forms: ['chose', 'chosen'], examples: [example, plain] });
    expect(ask(entry, 2)).toMatchObject({ kind: 'gap', example: plain });
  }
});

test('a whole sentence saved as an entry is never spelt', () => {
  expect(ask(entryOf('it is no use crying over spilt milk'), 6).kind).toBe('word');
});

test('the learner judges a word that has no meaning to ask about, or one that overlaps every other', () => {
  expect(ladder(entryOf('choose', { gloss: '' }))).toBe(STAGES.map(() => 'self').join(' '));
  expect(
    ask(
      entryOf('choose', {
        gloss: Object.values(spareGlosses)
          .join('')
          .replace(/[ -~；]/g, ''),
      }),
      0,
    ).kind,
  ).toBe('self');
});

test('each review takes the next sentence that has a clip', () => {
  const examples = [plain, filmed, { ...filmed, en: 'They chose a leader.' }];
  const review = (at: number) => ({ at, stage: 1, correct: true, counted: true });
  const asked = [[], [review(1)], [review(1), review(2)]].map(
    (reviews) => ask(entryOf('choose', { examples, reviews }), 2).example?.en,
  );
  expect(asked).toEqual(['We chose to stay.', 'They chose a leader.', 'We chose to stay.']);
});

test('any entry at any stage gives a question with exactly one right answer', () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('chose', plain.en, 'v. 选择'),
  );
  const more = fc.record({ gloss: text, examples: fc.array(fc.record({ en: text, zh: text, form: text })) });
  fc.assert(
    fc.property(more, fc.constantFrom(...STAGES), anyRandom, (fields, stage, random) => {
      const entry = entryOf('choose', fields);
      const question = buildQuestion(entry, stage, [entry], random);
      if (isTyped(question.kind)) expect(judge(question, { typed: 'choose' })).toBe(true);
      else if (question.kind === 'self') expect(judge(question, { remembers: true })).toBe(true);
      else
        expect(question.choices.map((choice) => judge(question, { choice })).sort()).toEqual([
          false,
          false,
          false,
          true,
        ]);
    }),
    SETTINGS,
  );
});

test('the right answer stands in each place about equally often', () => {
  const entry = entryOf('choose');
  const places = [0, 0, 0, 0];
  for (const random of fc.sample(anyRandom, { ...SETTINGS, numRuns: 200 })) {
    places[buildQuestion(entry, 0, [entry], random).choices.findIndex(({ isRight }) => isRight)] += 1;
  }
  expect(Math.min(...places)).toBeGreaterThan(30);
});

test.each([
  ['choose', ' Choose ', true],
  ['choose', 'chose', true],
  ['choose', 'ｃｈｏｏｓｅ', true],
  ['café', 'cafe', true],
  ["o'clock", 'o’clock', true],
  ['check-in', 'check in', true],
  ['choose', 'chooze', false],
  ['choose', '选择', false],
  ['choose', '  ', undefined],
])('spelling %s as %j is judged %s', (word, typed, verdict) => {
  expect(judge(ask(entryOf(word, { examples: [plain] }), 5), { typed })).toBe(verdict);
});

test('the spelling hint gives first letters and lengths only', () => {
  expect(spellingHint('give up')).toBe('g _ _ _   u _');
});
