import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { nextOccurrence, timeOfDay } from '../src/reminderTime';

afterEach(() => vi.unstubAllEnvs());

test('the next reminder is ahead, within a day, and at the chosen time', () => {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  const moments = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  const property = fc.property(moments, moments, (now, chosen) => {
    const next = nextOccurrence(timeOfDay(chosen), now.getTime());
    expect(next).toBeGreaterThan(now.getTime());
    expect(next - now.getTime()).toBeLessThanOrEqual(86_402_000);
    expect(timeOfDay(new Date(next))).toBe(timeOfDay(chosen));
  });
  fc.assert(property, { seed: 1 });
});

test('it keeps to the clock on the wall when summer time ends', () => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(nextOccurrence('20:00', Date.parse('2026-10-24T21:00+01:00'))).toBe(Date.parse('2026-10-25T20:00Z'));
});

test('a time that is a second away counts as passed', () => {
  const now = new Date(2027, 0, 6, 19, 59, 59).getTime();
  expect(nextOccurrence('20:00', now)).toBe(new Date(2027, 0, 7, 20).getTime());
});
