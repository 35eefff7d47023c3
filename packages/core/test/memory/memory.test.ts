import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countByPlace, fallsOf } from '../../src/memory/curve';
import { countByStage, forecast, measureRecall, weekOfAnswers } from '../../src/memory/statistics';
import { isDue } from '../../src/vocabulary/schedule';
import { entryOf, SETTINGS } from '../review/arbitraries';
import { DAY, Phone } from '../vocabulary/phone';

const WEDNESDAY = new Date(2027, 0, 6, 12).getTime();
const answer = (more) => ({ at: WEDNESDAY, stage: 0, correct: true, counted: true, ...more });

test('the forecast is what a learner who answers rightly every day is really asked', async () => {
  const phone = await Phone.open();
  phone.time = WEDNESDAY;
  for (let index = 0; index < 40; index += 1) {
    phone.add(`word${index}`, { stage: index % 7, dueAt: WEDNESDAY + (index - 5) * DAY });
  }
  const days = forecast(phone.book.live(), WEDNESDAY);
  expect(days).toHaveLength(30);
  expect(days[0]).toMatchObject({ scheduled: 6, repeats: 0 });
  for (const { start, scheduled, repeats } of days) {
    phone.time = start + DAY / 2;
    const graded = phone.book
      .live()
      .filter(({ id }) => phone.actions.answer(id, { correct: true })?.review.counted);
    expect(graded).toHaveLength(scheduled + repeats);
  }
});

test('recall counts only first answers to due words that were not undone', () => {
  const reviews = [
    answer({ at: 1 }),
    answer({ at: 2, stage: 1, correct: false }),
    answer({ at: 3, counted: false }),
    answer({ at: 4, undone: true }),
  ];
  const { overall, byStage } = measureRecall([entryOf('calm', { reviews })]);
  expect(overall).toEqual({ asked: 2, remembered: 1 });
  expect(byStage.slice(0, 2)).toEqual([
    { asked: 1, remembered: 1 },
    { asked: 1, remembered: 0 },
  ]);
});

test('the week runs from Monday and counts answers by local day', () => {
  const times = [
    new Date(2027, 0, 3, 23, 59),
    new Date(2027, 0, 4),
    new Date(2027, 0, 6, 1),
    new Date(2027, 0, 6, 2),
  ];
  const week = weekOfAnswers(
    [entryOf('calm', { reviews: times.map((at) => answer({ at: at.getTime() })) })],
    WEDNESDAY,
  );
  expect(week.map(({ answers }) => answers)).toEqual([1, 0, 2, 0, 0, 0, 0]);
  expect(week.findIndex(({ when }) => when === 'today')).toBe(2);
});

test('a word answered as it fell due has one fall for each interval', async () => {
  const phone = await Phone.open();
  phone.time = WEDNESDAY;
  phone.add('calm');
  phone.learn('calm', 3);
  const falls = fallsOf(phone.entry('calm'), phone.now, 6);
  expect(falls.map(({ from, to }) => (to - from) / DAY)).toEqual([1, 2, 4, 7]);
});

test('a change of the clocks inside the present interval drops none of the earlier falls', () => {
  const reviews = [answer({})];
  for (const shift of [-3_600_000, 3_600_000]) {
    const entry = entryOf('calm', {
      createdAt: WEDNESDAY - DAY,
      stage: 1,
      dueAt: WEDNESDAY + 2 * DAY + shift,
      reviews,
    });
    expect(fallsOf(entry, WEDNESDAY + DAY, 6)).toHaveLength(2);
  }
});

test('any history draws in order with today on its last fall, and every word is counted once', () => {
  const time = fc.integer({ min: -200, max: 200 }).map((days) => WEDNESDAY + (days * DAY) / 2);
  const stage = fc.nat(6);
  const reviews = fc.array(fc.record({ at: time, stage, correct: fc.boolean(), counted: fc.boolean() }));
  fc.assert(
    fc.property(fc.record({ createdAt: time, dueAt: time, stage, reviews }), (fields) => {
      const entry = entryOf('calm', fields);
      const falls = fallsOf(entry, WEDNESDAY, 6);
      const edges = falls.flatMap(({ from, to }) => [from, to]);
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
      expect(falls.every(({ from, to }) => from < to)).toBe(true);
      expect(edges.at(-2) <= WEDNESDAY && WEDNESDAY <= edges.at(-1)).toBe(true);
      expect(countByPlace([entry], WEDNESDAY, 8).filter(Boolean)).toEqual([1]);
      expect(countByStage([entry])[entry.stage]).toBe(1);
    }),
    SETTINGS,
  );
});

test('the curve shows as due exactly the words that a review would ask', () => {
  const anySchedule = fc.record({
    stage: fc.nat(6),
    dueAt: fc.integer({ min: -72, max: 72 }).map((hours) => WEDNESDAY + (hours * DAY) / 24),
  });
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const step = countByPlace([entryOf('choose', schedule)], WEDNESDAY, 8).indexOf(1);
      expect(step >= 4).toBe(isDue(schedule, WEDNESDAY));
    }),
    SETTINGS,
  );
});
