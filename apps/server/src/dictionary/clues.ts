import type { Clue } from './record';
import type { TaggedWord } from './tagger';

/** A word or phrase in its line, by the indexes of its first and last words. */
export interface Place {
  words: TaggedWord[];
  first: number;
  last: number;
}

const BLANK = '_';
const NEAR_WORDS = 10;

function fits(part: string, { key, reading }: TaggedWord): boolean {
  if (!part.startsWith(':')) return part === key || part === reading.lemma;
  return part.slice(1) === (reading.endsAs ?? reading.wordClass);
}

function fitsAround(pattern: string[], { words, first, last }: Place): boolean {
  const blank = pattern.indexOf(BLANK);
  return pattern.every((part, index) => {
    if (index === blank) return true;
    const at = (index < blank ? first : last) + index - blank;
    const word = words[at];
    const isCutOff = !word || words[index < blank ? at + 1 : at]?.followsPause;
    return isCutOff ? part === ':pause' : fits(part, word);
  });
}

function isNear(part: string, { words, first, last }: Place): boolean {
  const end = Math.min(last + NEAR_WORDS, words.length - 1);
  for (let at = Math.max(first - NEAR_WORDS, 0); at <= end; at += 1) {
    const word = words[at];
    if (word && at !== first && fits(part, word)) return true;
  }
  return false;
}

/** The senses that the neighbouring words point to: by a pattern such as `by _`, or merely by topic. */
export function readClues(clues: Clue[], place: Place): { byPattern: number[]; byTopic: number[] } {
  const byPattern: number[] = [];
  const byTopic: number[] = [];
  for (const [sense, ...pattern] of clues) {
    if (pattern.length > 1 && fitsAround(pattern, place)) byPattern.push(sense);
    else if (pattern.length === 1 && isNear(pattern[0] ?? '', place)) byTopic.push(sense);
  }
  return { byPattern, byTopic };
}
