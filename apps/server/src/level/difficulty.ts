import { HARDEST_BAND } from '@english-podcast/core/levels';
import { wordKey } from '@english-podcast/core/text/tokens';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { entryOf } from '../dictionary/lookUp';
import { findRecord } from '../dictionary/store';

/** A least-squares fit to teachers' ratings (1 is A1, 6 is C2): a constant, then a weight for each feature. */
const CONSTANT = 1.68;
const WEIGHTS = [0.12, 0.3, 0.12, 0.18];

const RAREST_WORDS = 3;
const COMMONEST_COUNT = 200_000;
const UNHEARD_COUNT = 20;
/** Knowing a lemma is a quarter as good as knowing the very form. */
const LEMMA_CREDIT = 0.25;
const SHORT_WORD_LETTERS = 6;
const FIRST_WORDS_RANK = 150;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function describeWord(text: string, lemma: string) {
  const record = findRecord(lemma);
  const heard = Math.max(
    findRecord(wordKey(text))?.spokenCount ?? 0,
    (record?.spokenCount ?? 0) * LEMMA_CREDIT,
  );
  const isTaughtFirst =
    record !== undefined && (record.tags.includes('zk') || record.rank < FIRST_WORDS_RANK);
  return {
    rarity: Math.max(0, Math.log(COMMONEST_COUNT / (heard + UNHEARD_COUNT))),
    band: (record?.senses.length ? record : entryOf(lemma))?.band ?? HARDEST_BAND,
    extraLetters: Math.max(0, text.length - SHORT_WORD_LETTERS),
    pastJuniorSchool: isTaughtFirst ? 0 : 1,
  };
}

/** The rarity of the three rarest words; then the totals of bands, of long words' letters, and of words past junior school. */
export function sentenceFeatures(tokens: Token[]): number[] {
  const spoken = new Map(
    tokens.flatMap(({ text, lemma, isName }) => (lemma && !isName ? [[lemma, text]] : [])),
  );
  const words = [...spoken].map(([lemma, text]) => describeWord(text, lemma));
  const rarest = words
    .map(({ rarity }) => rarity)
    .sort((a, b) => b - a)
    .slice(0, RAREST_WORDS);
  return [
    sum(rarest) / RAREST_WORDS,
    Math.sqrt(sum(words.map(({ band }) => band))),
    Math.sqrt(sum(words.map(({ extraLetters }) => extraLetters))),
    Math.sqrt(sum(words.map(({ pastJuniorSchool }) => pastJuniorSchool))),
  ];
}

function sentenceDifficulty(tokens: Token[]): number {
  return CONSTANT + sum(sentenceFeatures(tokens).map((feature, index) => feature * (WEIGHTS[index] ?? 0)));
}

/** The sentences' mean rating, each counted by its length, so that "Yeah." does not make a lecture easy. */
export function textDifficulty(sentences: Token[][]): number {
  const words = sum(sentences.map((tokens) => tokens.length));
  return words === 0
    ? CONSTANT
    : sum(sentences.map((tokens) => sentenceDifficulty(tokens) * tokens.length)) / words;
}
