import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASS_LANGUAGES, passAt, transcriptOf } from '../../src/podcasts/passes';

function episodeOf(lengths, passCount = 5) {
  let endMs = 0;
  const passes = PASS_LANGUAGES.slice(0, passCount).map((language, index) => {
    const startMs = endMs;
    endMs += lengths[language];
    return { index: index + 1, language, startMs, endMs };
  });
  const line = (text, language) => ({ speaker: 'A', text, startMs: 100, endMs: lengths[language] - 100 });
  return { passes, lines: { en: [line('Hello', 'en')], zh: [line('你好', 'zh')] } };
}

test('a pass starts at its first millisecond, and the end of a free episode is still pass 4', () => {
  const episode = episodeOf({ en: 60_000, zh: 50_000 }, 4);
  const positions = [-5, 0, 59_999, 60_000, 180_000, 230_000, 230_400];
  expect(positions.map((position) => passAt(episode, position))).toEqual([1, 1, 1, 2, 4, 4, 4]);
});

test('only the fourth transcript is in Chinese, and a locked pass has none', () => {
  const texts = (episode) => [1, 2, 3, 4, 5].map((pass) => transcriptOf(episode, pass)[0]?.text);
  const lengths = { en: 60_000, zh: 50_000 };
  expect(texts(episodeOf(lengths))).toEqual(['Hello', 'Hello', 'Hello', '你好', 'Hello']);
  expect(texts(episodeOf(lengths, 4))[4]).toBeUndefined();
});

test("every line of a pass's transcript is spoken within that pass", () => {
  const length = fc.integer({ min: 1000, max: 600_000 });
  fc.assert(
    fc.property(fc.record({ en: length, zh: length }), fc.integer({ min: 1, max: 5 }), (lengths, pass) => {
      const episode = episodeOf(lengths);
      const [{ startMs, endMs }] = transcriptOf(episode, pass);
      expect([passAt(episode, startMs), passAt(episode, endMs)]).toEqual([pass, pass]);
    }),
    { seed: 5 },
  );
});
