import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { annotate } from '../../src/dictionary/annotate';
import { assessLevel } from '../../src/level/assess';
import { sentenceFeatures } from '../../src/level/difficulty';
import { dot, fitWeights, spearman } from './statistics';

const FOLDS = 10;
const EXCERPT_WORDS = 250;
const linesOf = (name: string) =>
  readFileSync(join(process.env.TEST_DATA_DIR!, 'gold', name), 'utf8')
    .trim()
    .split('\n');

test('the score reaches Spearman 0.72 with teachers’ ratings of sentences that it was not fitted to', () => {
  const samples = linesOf('level-cefr-sp.tsv')
    .slice(1)
    .map((line) => {
      const [text, first, second] = line.split('\t');
      return {
        text,
        features: [1, ...sentenceFeatures(annotate(text))],
        rating: (Number(first) + Number(second)) / 2,
      };
    });
  const ratings = samples.map(({ rating }) => rating);
  const fits = Array.from({ length: FOLDS }, (_, fold) =>
    fitWeights(samples.filter((_, index) => index % FOLDS !== fold)),
  );
  const heldOut = spearman(
    samples.map(({ features }, index) => dot(features, fits[index % FOLDS])),
    ratings,
  );
  const shipped = spearman(
    samples.map(({ text }) => assessLevel(text).score),
    ratings,
  );

  console.log(`CEFR-SP: cross-validated ${heldOut.toFixed(3)}, shipped weights ${shipped.toFixed(3)}`);
  console.log(`Weights fitted to all: ${fitWeights(samples).map((weight) => weight.toFixed(2))}`);
  expect(heldOut).toBeGreaterThanOrEqual(0.72);
  expect(shipped).toBeGreaterThanOrEqual(heldOut - 0.01);
});

// The intermediate texts have lost their apostrophes and dashes, which would give their level away.
const withoutTells = (text: string) => text.replace(/['’‘–—]/g, '');
const asCaptions = (text: string) =>
  withoutTells(text)
    .toLowerCase()
    .replace(/[.,!?;:"“”]/g, '');

test.each([
  ['punctuated', withoutTells],
  ['unpunctuated', asCaptions],
])('equal-length %s excerpts of one article at three levels are mostly put in order', (name, prepare) => {
  const texts = linesOf('level-onestop.jsonl').map((line) => {
    const { article, level, text } = JSON.parse(line);
    const words = prepare(text).trim().split(/\s+/).slice(0, EXCERPT_WORDS);
    expect(words).toHaveLength(EXCERPT_WORDS);
    return { article, level, score: assessLevel(words.join(' ')).score };
  });
  const pairs = texts.flatMap((easy) =>
    texts
      .filter((hard) => hard.article === easy.article && hard.level > easy.level)
      .map((hard) => hard.score > easy.score),
  );
  const inOrder = pairs.filter(Boolean).length;
  const correlation = spearman(
    texts.map(({ score }) => score),
    texts.map(({ level }) => level),
  );
  console.log(
    `OneStopEnglish, ${name}: ${inOrder} of ${pairs.length} pairs in order, Spearman ${correlation.toFixed(2)}`,
  );
  expect(inOrder / pairs.length).toBeGreaterThanOrEqual(0.8);
});
