import fc from 'fast-check';
import { expect, test } from 'vitest';
import { karaokeAt } from '../../src/playback/karaoke';
import { resumePosition } from '../../src/playback/resume';

const span = (startMs, endMs) => ({ startMs, endMs });

test('a word is lit from its start up to, but not at, its end', () => {
  const lines = [{ ...span(1000, 2000), words: [span(1000, 1300), span(1300, 1500), span(1800, 2000)] }];
  const litAt = (time) => karaokeAt(lines, time).word;
  expect([999, 1000, 1299, 1300, 1500, 1999, 2000].map(litAt)).toEqual([-1, 0, 0, 1, -1, 2, -1]);
});

test('a line stays highlighted through a breath, but not through a long silence', () => {
  const lines = [
    { ...span(0, 1000), words: [] },
    { ...span(9000, 9500), words: [] },
  ];
  expect(karaokeAt(lines, 1500)).toEqual({ line: 0, isSpoken: true, word: -1 });
  expect(karaokeAt(lines, 5000)).toEqual({ line: 0, isSpoken: false, word: -1 });
});

test('on any track, the lit word is the one whose timing covers the moment', () => {
  const gapAndLength = fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 50 }));
  const track = fc.array(fc.array(gapAndLength, { minLength: 1 }));
  fc.assert(
    fc.property(track, fc.nat(1500), (shape, time) => {
      let clock = 0;
      const lines = shape.map((line) => {
        const words = line.map(([gap, length]) => span((clock += gap), (clock += length)));
        return { ...span(words[0].startMs, clock), words };
      });
      const covering = lines.flatMap(({ words }) => words).find((w) => w.startMs <= time && time < w.endMs);
      const { line, word } = karaokeAt(lines, time);
      expect(lines[line]?.words[word]).toBe(covering);
    }),
    { seed: 2 },
  );
});

test('an episode resumes where it was left, and starts over once it has ended', () => {
  expect([undefined, 95_000, 119_500].map((saved) => resumePosition(saved, 120_000))).toEqual([0, 95_000, 0]);
});
