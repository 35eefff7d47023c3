import type { Random } from '../random';
import { wordKey } from '../text/tokens';
import type { Example } from '../wire/subtitles';
import { says } from '../words/sentence';
import { type Glossed, isChinese, meaningUnits, partOfSpeech, shortMeaning, termsOf } from './meaning';
import spareGlosses from './spareWords.json';
import { closeness, meaningDirection } from './vectors';

export interface Candidate extends Glossed {
  phonetic?: string;
  forms?: readonly string[];
}

type Sentence = Pick<Example, 'en' | 'zh'>;

export const DISTRACTOR_COUNT = 3;

/** Looking at a sample keeps a card as quick in a book of 50,000 as in one of 50. */
const SAMPLE_SIZE = 48;
const SHARED_STEM = 5;
/** Many unrelated words are closer than this too, but a question needs only three of some 200. */
const MAX_CLOSENESS = 0.1;

function traitsOf(candidate: Candidate) {
  const word = candidate.word.toLowerCase();
  return {
    candidate,
    isChinese: isChinese(candidate.gloss),
    wordClass: partOfSpeech(candidate),
    start: word[0],
    end: word.slice(-2),
  };
}
type Traits = ReturnType<typeof traitsOf>;

/** Wrong answers for a book too small to supply its own. */
const SPARE_WORDS = Object.entries(spareGlosses).map(([word, gloss]) => traitsOf({ word, gloss }));

function sample(words: readonly Candidate[], random: Random): readonly Candidate[] {
  if (words.length <= SAMPLE_SIZE) return words;
  return Array.from({ length: SAMPLE_SIZE }, () => words[Math.floor(random() * words.length)] ?? []).flat();
}

function optionOf(candidate: Candidate) {
  const { word, forms = [], phonetic = '' } = candidate;
  return {
    candidate,
    label: shortMeaning(candidate),
    units: meaningUnits(candidate),
    spellings: [word, ...forms].map(wordKey),
    stem: word.includes(' ') ? word : wordKey(word).slice(0, SHARED_STEM),
    sound: phonetic.replace(/[ˈˌ'.\s]/g, ''),
  };
}
type Option = ReturnType<typeof optionOf>;

/** True of glosses that overlap, of relatives such as decide and decision, and of words that sound the same. */
function couldBeConfused(first: Option, second: Option): boolean {
  return (
    first.label === second.label ||
    first.units.some((unit) => second.units.includes(unit)) ||
    first.spellings.some((spelling) => second.spellings.includes(spelling)) ||
    first.stem === second.stem ||
    (first.sound !== '' && first.sound === second.sound)
  );
}

/** The translation may render the answer in a sense that its gloss lacks, and that this word has. */
function isInSentence({ word, gloss }: Candidate, { en, zh }: Sentence): boolean {
  return says(en, word) || termsOf(gloss).some((term) => term.length > 1 && zh.includes(term));
}

/** Language and word class each outweigh all that follows them. */
const WEIGHTS = { sameLanguage: 20, sameWordClass: 10, chance: 2, sameStart: 1.5, sameEnd: 1, inBook: 1 };

/** A wrong answer tempts when it is of the same word class and looks like the right one. */
function temptation(target: Traits, other: Traits): number {
  return (
    (target.isChinese === other.isChinese ? WEIGHTS.sameLanguage : 0) +
    (target.wordClass === other.wordClass ? WEIGHTS.sameWordClass : 0) +
    (target.start === other.start ? WEIGHTS.sameStart : 0) +
    (target.end === other.end ? WEIGHTS.sameEnd : 0)
  );
}

/**
 * Up to three wrong answers, none of which could also be right or stands in the sentence or its
 * translation. There are fewer only for a gloss so long that it overlaps nearly every word.
 */
export function pickDistractors(
  target: Candidate,
  book: readonly Candidate[],
  { random, sentence }: { random: Random; sentence?: Sentence },
): Candidate[] {
  const wanted = traitsOf(target);
  const scored = (bonus: number) => (traits: Traits) => ({
    candidate: traits.candidate,
    score: bonus + temptation(wanted, traits) + WEIGHTS.chance * random(),
  });
  const ranked = [
    ...sample(book, random).map(traitsOf).map(scored(WEIGHTS.inBook)),
    ...SPARE_WORDS.map(scored(0)),
  ];
  ranked.sort((first, second) => second.score - first.score);

  const direction = meaningDirection(target.gloss);
  const options = [optionOf(target)];
  for (const { candidate } of ranked) {
    if (options.length > DISTRACTOR_COUNT) break;
    if (closeness(direction, meaningDirection(candidate.gloss)) > MAX_CLOSENESS) continue;
    const option = optionOf(candidate);
    if (option.label === '' || options.some((other) => couldBeConfused(other, option))) continue;
    if (!sentence || !isInSentence(candidate, sentence)) options.push(option);
  }
  return options.slice(1).map(({ candidate }) => candidate);
}
