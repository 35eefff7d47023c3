import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { entitlementIsStale } from '../../src/accounts/entitlement';
import { badgesOf } from '../../src/activity/badges';
import { fitsFreeCap, usedOn } from '../../src/activity/caps';
import { reconcile } from '../../src/activity/reconcile';
import { streakOf } from '../../src/activity/streak';
import { localDate, shiftDate } from '../../src/calendar';

const recordsOf = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { key, value, stamp: 1 }]));
const activeOn = (dates) => recordsOf(Object.fromEntries(dates.map((date) => [`active:${date}`, true])));

afterEach(() => vi.unstubAllEnvs());

test('the streak stands through today, and shows 0 after a missed day', () => {
  const records = activeOn(['2027-02-27', '2027-02-28', '2027-03-01']);
  expect(['2027-03-01', '2027-03-02', '2027-03-03'].map((day) => streakOf(records, day).current)).toEqual([
    3, 3, 0,
  ]);
});

test('the streak is the run of days that ends on the last active one, in whatever order they arrive', () => {
  const offsets = fc.uniqueArray(fc.integer({ min: 1, max: 40 }));
  fc.assert(
    fc.property(offsets, (daysAgo) => {
      const dates = [0, ...daysAgo].map((days) => shiftDate('2027-04-05', -days));
      let run = 1;
      while (daysAgo.includes(run)) run += 1;
      expect(streakOf(activeOn(dates), '2027-04-05').current).toBe(run);
    }),
    { seed: 1 },
  );
});

test.each(['2027-01-07', '2031-06-01'])(
  'a day marked %s by a wrong clock does not end the streak',
  (date) => {
    const records = activeOn(['2027-01-03', '2027-01-04', '2027-01-05', date]);
    expect(streakOf(records, '2027-01-06').current).toBe(3);
    expect(streakOf(records, '2027-01-20').current).toBe(0);
  },
);

test('P5: three days in Shanghai are still three days in London', () => {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  const times = ['2027-05-01T06:00+08:00', '2027-05-02T20:00+08:00', '2027-05-03T06:00+08:00'].map(
    Date.parse,
  );
  const records = activeOn(times.map(localDate));
  vi.stubEnv('TZ', 'Europe/London');
  expect(localDate(times[2])).toBe('2027-05-02');
  expect(streakOf(records, localDate(times[2])).current).toBe(3);
});

test("today's episodes stay open at the cap, and yesterday's do not count", () => {
  const today = '2027-01-06';
  const records = recordsOf({
    'episode:a': today,
    'episode:b': today,
    'episode:c': today,
    'episode:d': '2027-01-05',
  });
  const used = usedOn(records, 'episode', today);
  expect(['a', 'd'].map((id) => fitsFreeCap(used, 'episode', id))).toEqual([true, false]);
  expect(fitsFreeCap(usedOn(records, 'episode', '2027-01-07'), 'episode', 'e')).toBe(true);
});

test('the countries badge counts countries, and an earned badge outlasts its measure', () => {
  const records = recordsOf({
    'lesson:a': 'US',
    'lesson:b': 'US',
    'lesson:c': 'IE',
    'badge:words100': '2027-01-01',
  });
  const progress = Object.fromEntries(badgesOf(records, 3, '2027-01-06').map((b) => [b.code, b.progress]));
  expect(progress).toMatchObject({ countries6: 2, words100: 100, streak7: 0 });
});

test('a device takes what is newer on the server, and resends what the server has lost', () => {
  const record = (key, stamp) => ({ key, value: true, stamp });
  const local = { a: record('a', 1), b: record('b', 5), c: record('c', 5), d: record('d', 9) };
  const server = [record('a', 2), record('b', 4), record('d', 7), record('e', 1)];
  expect(reconcile(local, [local.d], server)).toEqual({
    adopt: [record('a', 2), record('d', 7), record('e', 1)],
    resend: [local.b, local.c],
  });
});

test('an entitlement is asked for again after 24 hours, or once it has run out', () => {
  const hours = (count) => count * 3_600_000;
  const pro = (until) => ({ isPro: true, expiresAt: new Date(hours(until)).toISOString() });
  expect(entitlementIsStale(pro(100), 0, hours(23))).toBe(false);
  expect(entitlementIsStale(pro(100), 0, hours(24))).toBe(true);
  expect(entitlementIsStale(pro(2), 0, hours(3))).toBe(true);
});
