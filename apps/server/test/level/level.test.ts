import { readFileSync } from 'node:fs';
import { levelKnowsBand } from '@english-podcast/core/levels';
import { keyWordSchema } from '@english-podcast/core/wire/subtitles';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { annotate } from '../../src/dictionary/annotate';
import { assessLevel } from '../../src/level/assess';
import { pickKeyWords } from '../../src/level/keyWords';
import { lemmaProfile } from '../../src/level/profile';
import { packagePath } from '../../src/paths';

const SOURCE = { contentId: 'talk', contentType: 'video' } as const;
const lineOf = (textEn: string, textZh?: string) => ({ textEn, textZh, tokens: annotate(textEn, textZh) });

function talk(id: string) {
  const { scenes } = parse(readFileSync(packagePath(`content/talks/${id}/script.yaml`), 'utf8'));
  const lines = scenes.flatMap((scene) => scene.lines).map(({ en, zh }) => lineOf(en, zh));
  return { lines, text: lines.map(({ textEn }) => textEn).join('\n') };
}

test.each([
  ['movie-sounds', 'A2'],
  ['forgetting-curve', 'B1'],
  ['secrets-in-public', 'C1'],
])('the talk %s rates %s, with or without punctuation and capitals', (id, level) => {
  const { text } = talk(id);
  expect(assessLevel(text).level).toBe(level);
  expect(assessLevel(text.toLowerCase().replace(/[.,!?;:]/g, '')).level).toBe(level);
});

test('a longer text is no harder for being longer', () => {
  const { text } = talk('forgetting-curve');
  expect(assessLevel(`${text} `.repeat(10)).score).toBeCloseTo(assessLevel(text).score, 1);
});

test('faster speech is harder, within a limit', () => {
  const text = 'We walked to the shop and bought some bread today.';
  const [slow, fast, absurd] = [5000, 3000, 10].map((ms) => assessLevel(text, ms));
  expect([slow.wordsPerMinute, fast.wordsPerMinute]).toEqual([120, 200]);
  expect(fast.score).toBeGreaterThan(slow.score);
  expect(absurd.score - assessLevel(text).score).toBeCloseTo(0.3);
});

test('a text without words or time still gets a level', () => {
  expect(assessLevel('[Music]', 0)).toEqual({ level: 'A1', score: expect.any(Number), wordsPerMinute: null });
});

test('the profile counts lemmas and leaves out names and figures', () => {
  const profile = lemmaProfile([lineOf('Sarah chose 3 apples.'), lineOf('Choosing serendipity.')]);
  expect(Object.fromEntries(profile)).toEqual({
    choose: { count: 2, band: 0 },
    apple: { count: 1, band: 0 },
    serendipity: { count: 1, band: 5 },
  });
});

test('a CET-4 learner knows nearly all of an easy talk and clearly less of a hard one', () => {
  const [easy, hard] = ['movie-sounds', 'ship-of-theseus'].map((id) => {
    const words = [...lemmaProfile(talk(id).lines).values()].flatMap(({ count, band }) =>
      Array(count).fill(band),
    );
    return words.filter((band) => levelKnowsBand('cet4', band)).length / words.length;
  });
  expect(easy).toBeGreaterThan(0.98);
  expect(hard).toBeGreaterThan(0.85);
  expect(hard).toBeLessThan(0.95);
});

test('key words cover every band above school, each with a line that says it', () => {
  const keyWords = pickKeyWords(talk('magic-attention').lines, SOURCE, 10).map((word) =>
    keyWordSchema.parse(word),
  );
  expect(new Set(keyWords.map(({ entry }) => entry.headword)).size).toBe(10);
  expect(new Set(keyWords.map(({ entry }) => entry.band))).toEqual(new Set([1, 2, 3, 4, 5]));
  for (const { example } of keyWords) expect(example.en).toContain(example.form);
});

test('a key word takes its translated whole sentence, and a split phrase its form as spoken', () => {
  const best = {
    ...lineOf('It took us a week, but we figured it out.', '花了一周，但我们弄明白了。'),
    startMs: 4000,
    endMs: 7000,
  };
  const keyWords = pickKeyWords([lineOf('figure out'), best, lineOf("Let's ask Spielberg.")], SOURCE, 5);
  expect(keyWords.map(({ entry }) => entry.headword)).toEqual(['figure out']);
  expect(keyWords[0].example).toEqual({
    en: best.textEn,
    zh: best.textZh,
    form: 'figured it out',
    startMs: 4000,
    endMs: 7000,
    ...SOURCE,
  });
});
