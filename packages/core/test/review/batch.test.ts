import fc from 'fast-check';
import { expect, test } from 'vitest';
import { answerTurn, isGraded, keepLive, nextDue, progressOf, startBatch } from '../../src/review/batch';
import { DAY } from '../vocabulary/phone';
import { entryOf, SETTINGS } from './arbitraries';

const NOW = new Date(2027, 2, 10, 9).getTime();
const bookDueIn = (days: number[]) =>
  days.map((ahead, index) => entryOf(`word${index}`, { dueAt: NOW + ahead * DAY }));
const idsOf = (batch) => batch.waiting.map(({ entryId }) => entryId);

test('a batch is the 20 words that have waited longest', () => {
  const book = bookDueIn(Array.from({ length: 30 }, (_, index) => 2 - index));
  const oldestFirst = book.map(({ id }) => id).reverse();
  expect(idsOf(startBatch(book, 'due', NOW))).toEqual(oldestFirst.slice(0, 20));
});

test('a word due this evening is in the morning batch, and one due tomorrow is not', () => {
  const book = bookDueIn([0.5, 1]);
  expect(idsOf(startBatch(book, 'due', NOW))).toEqual([book[0].id]);
});

test('a missed word comes back after three others', () => {
  const batch = startBatch(bookDueIn([-6, -5, -4, -3, -2]), 'due', NOW);
  const [missed, ...others] = idsOf(batch);
  expect(idsOf(answerTurn(batch, false))).toEqual([...others.slice(0, 3), missed, others[3]]);
});

test('whatever is answered, the batch ends, grades each word once and never loses progress', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 25 }), fc.infiniteStream(fc.boolean()), (size, verdicts) => {
      let batch = startBatch(bookDueIn(Array(size).fill(0)), 'due', NOW);
      const ids = idsOf(batch);
      const graded = [];
      for (let turns = 1; batch.waiting.length > 0; turns += 1) {
        const correct = verdicts.next().value;
        if (isGraded(batch)) graded.push({ entryId: idsOf(batch)[0], correct });
        const before = progressOf(batch).share;
        batch = answerTurn(batch, correct);
        expect(progressOf(batch).share).toBeGreaterThanOrEqual(before);
        expect(turns).toBeLessThanOrEqual(3 * ids.length);
      }
      expect(graded.map(({ entryId }) => entryId)).toEqual(ids);
      expect(batch.firstAnswers).toEqual(graded);
      expect(progressOf(batch)).toEqual({ done: ids.length, total: ids.length, share: 1 });
    }),
    SETTINGS,
  );
});

test('a word that leaves the book leaves the batch', () => {
  const book = bookDueIn([-2, -1]);
  const batch = keepLive(startBatch(book, 'due', NOW), (id) => id === book[1].id);
  expect(progressOf(batch)).toEqual({ done: 0, total: 1, share: 0 });
});

test('early practice grades nothing, and starts with the soonest word not yet seen today', () => {
  const [due, later, soon, seen] = bookDueIn([0, 9, 2, 1]);
  const answered = { ...seen, reviews: [{ at: NOW - 1, stage: 0, correct: true, counted: false }] };
  const batch = startBatch([due, later, soon, answered], 'early', NOW);
  expect(idsOf(batch)).toEqual([soon.id, later.id, seen.id]);
  expect(isGraded(batch)).toBe(false);
});

test('the next due day counts all of its words', () => {
  expect(nextDue(bookDueIn([3.2, 3, 4]))).toEqual({ dueAt: NOW + 3 * DAY, count: 2 });
  expect(nextDue([])).toBeUndefined();
});
