import type { Random } from '../random';
import { wordKey } from '../text/tokens';
import { says } from '../words/sentence';
import { type Glossed, isChinese, partOfSpeech, sharesMeaning, shortMeaning } from './meaning';
import spareGlosses from './spareWords.json';

export interface Candidate extends Glossed {
  phonetic?: string;
  forms?: readonly string[];
}

export const DISTRACTOR_COUNT = 3;

/** Looking at a sample keeps a card as quick in a book of 50,000 as in one of 50. */
const SAMPLE_SIZE = 48;
const SHARED_STEM = 5;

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

function spellings({ word, forms = [] }: Candidate): string[] {
  return [word, ...forms].map(wordKey);
}

function sound({ phonetic = '' }: Candidate): string {
  return phonetic.replace(/[ˈˌ'.\s]/g, '');
}

/** True of synonyms, of relatives such as decide and decision, and of words that sound the same. */
function couldBeConfused(first: Candidate, second: Candidate): boolean {
  const stem = ({ word }: Candidate) => wordKey(word).slice(0, SHARED_STEM);
  return (
    spellings(first).some((spelling) => spellings(second).includes(spelling)) ||
    (!first.word.includes(' ') && stem(first) === stem(second)) ||
    (sound(first) !== '' && sound(first) === sound(second)) ||
    sharesMeaning(first, second)
  );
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
 * Up to three wrong answers, none of which could also be right or stands in `sentence`. There are fewer
 * only for a gloss so long that it overlaps nearly every word.
 */
export function pickDistractors(
  target: Candidate,
  book: readonly Candidate[],
  { random, sentence = '' }: { random: Random; sentence?: string },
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

  const picked: Candidate[] = [];
  for (const { candidate } of ranked) {
    if (picked.length === DISTRACTOR_COUNT) break;
    const meaning = shortMeaning(candidate);
    const clashes = (other: Candidate) =>
      couldBeConfused(other, candidate) || shortMeaning(other) === meaning;
    if (meaning === '' || [target, ...picked].some(clashes)) continue;
    if (!says(sentence, candidate.word)) picked.push(candidate);
  }
  return picked;
}
