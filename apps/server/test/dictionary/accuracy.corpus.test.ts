import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { annotate } from '../../src/dictionary/annotate';
import { entryOf } from '../../src/dictionary/lookUp';
import { analyzeFile } from '../../src/level/analyzeFile';

const dataFile = (name: string) => join(process.env.TEST_DATA_DIR!, name);
const SPEECH = [
  'yt-asr-punctuated.events.json',
  'yt-asr-long.json3',
  'yt-rolling-battery.en.vtt',
  'itaccess.en.vtt',
  'tears-of-steel.en.srt',
  'foreveryone.en-zh.ass',
  'hf-welcome.en.srt',
  'elephants-dream.en.vtt',
  'whisper-openai-words.json',
];

test('98% of content words get the treebank’s lemma', () => {
  const rows = readFileSync(dataFile('gold/lemma-ewt-dev.tsv'), 'utf8').trim().split('\n').slice(1);
  const verdicts = [];
  let position = 0;
  for (const [sentence, index, form, lemma, pos] of rows.map((row) => row.split('\t'))) {
    const start = sentence.indexOf(form, index === '1' ? 0 : position);
    position = start + form.length;
    // The treebank splits contractions and hyphenated words, which are one token here.
    const token = annotate(sentence).find((each) => each.start === start && each.text === form);
    if (token?.lemma && /^(NOUN|VERB|ADJ|ADV)$/.test(pos)) verdicts.push(token.lemma === lemma.toLowerCase());
  }
  const accuracy = verdicts.filter(Boolean).length / verdicts.length;
  console.log(`Lemmas: ${(accuracy * 100).toFixed(1)}% of ${verdicts.length} content words`);
  expect(verdicts.length).toBeGreaterThan(750);
  expect(accuracy).toBeGreaterThanOrEqual(0.98);
});

test('99% of the words in real captions get a gloss, names included', async () => {
  const analyses = await Promise.all(SPEECH.map((name) => analyzeFile(dataFile(`subs/${name}`))));
  const tokens = analyses.flatMap((analysis) => analysis.tokens);
  const coverage = tokens.filter(({ lemma }) => entryOf(lemma)).length / tokens.length;
  console.log(`Glosses: ${(coverage * 100).toFixed(1)}% of ${tokens.length} spoken words`);
  expect(coverage).toBeGreaterThanOrEqual(0.99);
});
