import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitOf, percentKnown } from '../../src/catalog/fit';
import { sectionsOf } from '../../src/catalog/sections';
import { idsOnShelf } from '../../src/catalog/shelves';

const pickedOn = (day: number) => ({ curatedAt: new Date(2027, 0, day, 23, 30).toISOString() });

test('95 to 98 per cent is just right', () => {
  expect([89, 90, 94, 95, 98, 99].map(fitOf)).toEqual([
    'hard',
    'stretch',
    'stretch',
    'justRight',
    'justRight',
    'easy',
  ]);
});

test('one unknown word in a thousand is not shown as 100%', () => {
  expect(percentKnown(999, 1000)).toBe(99);
});

test("on a day without picks, the latest day's are featured and not called today's", () => {
  const videos = [pickedOn(4), pickedOn(4), pickedOn(3)];
  expect(sectionsOf(videos, '2027-01-06', 6)).toEqual({
    featured: videos.slice(0, 2),
    isFeaturedToday: false,
    moreToday: [],
    earlier: [videos[2]],
  });
  expect(sectionsOf(videos, '2027-01-04', 1)).toMatchObject({
    isFeaturedToday: true,
    moreToday: [videos[1]],
  });
});

test('sections read in turn are the list itself', () => {
  const days = fc.array(fc.integer({ min: 1, max: 8 }));
  const keepsOrder = fc.property(days, fc.integer({ min: 1, max: 6 }), (picked, mostFeatured) => {
    const videos = picked.sort((a, b) => b - a).map(pickedOn);
    const { featured, moreToday, earlier } = sectionsOf(videos, '2027-01-06', mostFeatured);
    expect([...featured, ...moreToday, ...earlier]).toEqual(videos);
  });
  fc.assert(keepsOrder, { seed: 1 });
});

test('the shelves hold half-watched and saved videos, latest first', () => {
  const values = {
    'progress:older': { contentType: 'video', positionMs: 5000 },
    'progress:finished': { contentType: 'video', positionMs: 5000, finished: true },
    'progress:podcast': { contentType: 'podcast', positionMs: 5000 },
    'progress:newer': { contentType: 'video', positionMs: 1000 },
    'later:saved': true,
    'later:unsaved': false,
  };
  const records = Object.fromEntries(
    Object.entries(values).map(([key, value], stamp) => [key, { key, value, stamp }]),
  );
  expect(idsOnShelf(records, 'started')).toEqual(['newer', 'older']);
  expect(idsOnShelf(records, 'later')).toEqual(['saved']);
});
