import { afterEach, expect, test, vi } from 'vitest';
import { countBook, countsFromSummary, dueEntries, summarise } from '../../src/vocabulary/counts';
import { answersOf } from '../../src/vocabulary/entry';
import { isDue, scheduleAtStage } from '../../src/vocabulary/schedule';
import { DAY, Phone } from './phone';

afterEach(() => vi.unstubAllEnvs());

async function phoneInShanghai() {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  const phone = await Phone.open();
  phone.time = Date.parse('2027-03-01T22:00+08:00');
  phone.add('vivid');
  return { phone, id: phone.entry('vivid').id };
}

test('right answers space a word by 1, 2, 4, 7, 15, 30 and 60 days, and then by 60 again', async () => {
  const { phone, id } = await phoneInShanghai();
  const steps = [];
  for (let round = 0; round < 8; round += 1) {
    const { stage, dueAt } = phone.entry('vivid');
    steps.push([stage, (dueAt - phone.now) / DAY]);
    phone.time = dueAt;
    phone.actions.answer(id, { correct: true });
  }
  expect(steps.map(([stage]) => stage)).toEqual([0, 1, 2, 3, 4, 5, 6, 6]);
  expect(steps.map(([, days]) => days)).toEqual([1, 2, 4, 7, 15, 30, 60, 60]);
});

test('a word saved at 22:00 is due for the next morning’s commute', async () => {
  const { phone } = await phoneInShanghai();
  expect(isDue(phone.entry('vivid'), Date.parse('2027-03-01T23:59+08:00'))).toBe(false);
  expect(isDue(phone.entry('vivid'), Date.parse('2027-03-02T00:00+08:00'))).toBe(true);
});

test('V3: a word saved early on a 25-hour day is not due until the next date', () => {
  vi.stubEnv('TZ', 'Europe/London');
  const saved = scheduleAtStage(0, Date.parse('2026-10-25T00:30+01:00'));
  expect(isDue(saved, Date.parse('2026-10-25T23:45Z'))).toBe(false);
  expect(isDue(saved, Date.parse('2026-10-26T00:00Z'))).toBe(true);
});

test('a wrong answer goes back to stage 0, and the retry is logged but moves nothing', async () => {
  const { phone, id } = await phoneInShanghai();
  phone.learn('vivid', 4);
  phone.time = phone.entry('vivid').dueAt + 40 * DAY;
  phone.actions.answer(id, { correct: false });
  phone.actions.answer(id, { correct: true });
  expect(phone.entry('vivid')).toMatchObject({ stage: 0, dueAt: phone.now + DAY });
  expect(answersOf(phone.entry('vivid')).slice(-2)).toMatchObject([
    { correct: false, stage: 4, counted: true },
    { correct: true, stage: 0, counted: false },
  ]);
});

test('early practice and games leave the schedule alone', async () => {
  const { phone, id } = await phoneInShanghai();
  const { dueAt } = phone.entry('vivid');
  phone.actions.answer(id, { correct: true });
  phone.time = dueAt;
  phone.actions.answer(id, { correct: true, inGame: true });
  expect(phone.entry('vivid')).toMatchObject({
    stage: 0,
    dueAt,
    reviews: [{ counted: false }, { counted: false }],
  });
});

test('an undone answer restores the schedule, leaves the log, and can be given again', async () => {
  const { phone, id } = await phoneInShanghai();
  phone.learn('vivid', 2);
  const { dueAt } = phone.entry('vivid');
  phone.time = dueAt;
  phone.actions.undoAnswer(phone.actions.answer(id, { correct: true })!);
  expect(phone.entry('vivid')).toMatchObject({ stage: 2, dueAt });
  expect(answersOf(phone.entry('vivid'))).toHaveLength(2);

  phone.actions.answer(id, { correct: true });
  expect(phone.entry('vivid')).toMatchObject({ stage: 3, dueAt: dueAt + 7 * DAY });
  expect(answersOf(phone.entry('vivid'))).toHaveLength(3);
});

test('the backlog is oldest first, and a summary gives the same counts for a week', async () => {
  const { phone } = await phoneInShanghai();
  phone.add('later', { dueAt: phone.now + 4 * DAY });
  phone.add('overdue', { dueAt: phone.now - 9 * DAY });
  const live = phone.book.live();
  expect(dueEntries(live, phone.now + DAY).map(({ word }) => word)).toEqual(['overdue', 'vivid']);

  const summary = summarise(live, phone.now);
  for (let days = 0; days < 7; days += 1) {
    expect(countsFromSummary(summary, phone.now + days * DAY)).toEqual(
      countBook(live, phone.now + days * DAY),
    );
  }
  expect(countsFromSummary(summary, phone.now + 7 * DAY)).toBeUndefined();
});
