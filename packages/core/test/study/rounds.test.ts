import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRound, GAMES, ROUND_LENGTHS } from '../../src/games/rounds';
import { lessons } from './lessons';

const saved = lessons
  .flatMap(({ words }) => words)
  .map(({ word, gloss, exampleEn, exampleZh }, index) => ({
    id: `entry-${index}`,
    word,
    gloss,
    examples: [{ en: exampleEn, zh: exampleZh, form: word }],
  }));

function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function forAnyRound(games, check) {
  const inputs = [
    fc.constantFrom(...games),
    fc.subarray(saved, { maxLength: 30 }),
    fc.integer({ min: 1, max: 1e9 }),
  ];
  fc.assert(
    fc.property(...inputs, (game, book, seed) => {
      check(buildRound(game, book, lessons, randomFrom(seed)), game, book);
    }),
    { seed: 5, numRuns: 15 },
  );
}

test('a round is full and repeats no question, whatever the book holds', () => {
  forAnyRound(GAMES, (round, game) => {
    expect(new Set(round.map(({ prompt }) => prompt)).size).toBe(ROUND_LENGTHS[game]);
  });
});

test('exactly one of several different choices is right', () => {
  forAnyRound(['matching', 'scene'], (round) => {
    for (const { choices, answer } of round) {
      expect(choices.filter((choice) => choice === answer)).toHaveLength(1);
      expect(new Set(choices).size).toBe(choices.length);
      expect(choices.length).toBeGreaterThanOrEqual(3);
    }
  });
});

test("a sentence's tiles make its answer, and never arrive in order", () => {
  forAnyRound(['sentence'], (round) => {
    for (const { choices, answer } of round) {
      expect([...choices].sort()).toEqual(answer.split(' ').sort());
      expect(choices.join(' ')).not.toBe(answer);
    }
  });
});

test("the learner's words are asked before any from the lessons", () => {
  forAnyRound(['matching'], (round, game, book) => {
    const fromBook = round.filter(({ words }) => words[0].entryId);
    expect(fromBook).toHaveLength(Math.min(book.length, ROUND_LENGTHS[game]));
  });
});

test('a scene that uses a saved word comes first', () => {
  const book = saved.filter(({ word }) => word === 'PayID');
  expect(buildRound('scene', book, lessons, randomFrom(1))[0].answer).toContain('PayID');
});

test('words without a meaning, and sentences without a translation, are left out', () => {
  const book = [
    {
      id: 'a',
      word: 'zyzzyva',
      gloss: '',
      examples: [{ en: 'That is a zyzzyva.', zh: '', form: 'zyzzyva' }],
    },
  ];
  expect(GAMES.flatMap((game) => buildRound(game, book, [], randomFrom(1)))).toEqual([]);
});
