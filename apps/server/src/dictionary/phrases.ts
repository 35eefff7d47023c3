import { readClues } from './clues';
import type { Reading } from './readings';
import { LITERAL, type PhraseStart } from './record';
import { findRecord } from './store';
import type { TaggedWord } from './tagger';
import type { WordClass } from './wordClasses';

export interface PhraseMatch {
  phrase: string;
  /** Indexes of the words that belong to the phrase; an object inside it does not. */
  members: number[];
}

const POSSESSIVE = /^(my|your|his|her|its|our|their|.+'s)$/;
const REFLEXIVE = /sel(f|ves)$/;
const MAX_OBJECT_WORDS = 3;
const VERB_CLASSES = new Set<WordClass>(['verb', 'third', 'past', 'ing', 'be', 'have', 'modal']);
const NOUN_CLASSES = new Set<WordClass>(['noun', 'plural']);
const PRONOUN_CLASSES = new Set<WordClass>(['object', 'subject', 'singularSubject']);
const MODIFIER_CLASSES = new Set<WordClass>(['determiner', 'adjective', 'number', ...NOUN_CLASSES]);
const PREPOSITION_LIKE = new Set(['in', 'on', 'over', 'through', 'around', 'about', 'across', 'by', 'along']);

/** Before a noun these are only their words: "go on a trip", "for good reasons", "at all times". */
const TAKE_NO_OBJECT = new Set(
  `go on,come on,move on,move in,move out,hang on,hold on,catch on,step in,step down,sleep in,sink in,give in,kick in,
   come over,come around,go off,go down,go up,run out,get by,grow on,for good,at all,at first,in general,in common,in public,in person,
   on average,on time,on track,after all`.split(/,\s*/),
);

function fits(part: string, { key, reading }: TaggedWord): boolean {
  if (part === "one's" || part === "someone's") return POSSESSIVE.test(key);
  if (part === 'oneself') return REFLEXIVE.test(key);
  return part === key || (part === reading.lemma && reading.wordClass === 'plural');
}

/** The lengths that an object starting at `start` could have: a pronoun, or a short noun phrase. */
function objectLengths(words: TaggedWord[], start: number): number[] {
  const lengths: number[] = [];
  for (const [offset, { key, reading, followsPause }] of words
    .slice(start, start + MAX_OBJECT_WORDS)
    .entries()) {
    if (followsPause) break;
    const isPronoun =
      offset === 0 && (PRONOUN_CLASSES.has(reading.wordClass) || /^(her|this|that)$/.test(key));
    if (isPronoun || NOUN_CLASSES.has(reading.wordClass) || key === 'all') lengths.push(offset + 1);
    else if (!MODIFIER_CLASSES.has(reading.wordClass)) break;
  }
  return lengths;
}

function matchAfterObject(parts: string[], words: TaggedWord[], start: number): number[] | undefined {
  for (const length of objectLengths(words, start)) {
    const members = matchParts(parts, words, start + length);
    if (members) return members;
  }
  return undefined;
}

function matchParts([part, ...rest]: string[], words: TaggedWord[], at: number): number[] | undefined {
  if (part === undefined) return [];
  if (part === 'someone' || part === 'something') {
    const word = words[at];
    if (word?.key !== part) return matchAfterObject(rest, words, at);
  }
  const word = words[at];
  if (!word || word.followsPause || !fits(part, word)) return undefined;
  const members = matchParts(rest, words, at + 1);
  return members && [at, ...members];
}

function isBeforeNoun(words: TaggedWord[], at: number): boolean {
  const next = words[at + 1];
  return next !== undefined && !next.followsPause && MODIFIER_CLASSES.has(next.reading.wordClass);
}

/** In "put it on the table", "on" opens a place and is no particle of "put on". */
function opensNounPhrase(words: TaggedWord[], particleAt: number): boolean {
  return (
    PREPOSITION_LIKE.has(words[particleAt]?.key ?? '') && objectLengths(words, particleAt + 1).length > 0
  );
}

function matchPhrase(
  { phrase, isSeparable }: PhraseStart,
  words: TaggedWord[],
  at: number,
): number[] | undefined {
  const rest = phrase.split(' ').slice(1);
  const joined = matchParts(rest, words, at + 1);
  if (joined && TAKE_NO_OBJECT.has(phrase) && isBeforeNoun(words, at + rest.length)) return undefined;
  if (joined || !isSeparable) return joined && [at, ...joined];
  // An object new to the listener follows the particle, so "give a shout out" holds no "give out".
  if (rest.length === 1 && /^an?$/.test(words[at + 1]?.key ?? '')) return undefined;
  const split = matchAfterObject(rest, words, at + 1);
  return split && !opensNounPhrase(words, split.at(-1) ?? at) ? [at, ...split] : undefined;
}

/** "The look on her face" holds no "look on": a phrasal verb needs its verb. */
function suitsReading(phrase: string, { wordClass }: Reading): boolean {
  const isPhrasalVerb =
    /^\S+ (up|down|in|out|on|off|over|for|at|to|into|with|by|back|after|about|around|through)$/.test(phrase);
  return !isPhrasalVerb || !NOUN_CLASSES.has(wordClass) || phrase === 'thanks to';
}

function isLiteral({ phrase, members }: PhraseMatch, words: TaggedWord[]): boolean {
  const place = { words, first: members[0] ?? 0, last: members.at(-1) ?? 0 };
  return readClues(findRecord(phrase)?.clues ?? [], place).byPattern.includes(LITERAL);
}

function phrasesStartedBy({ key, reading }: TaggedWord): PhraseStart[] {
  const asSpoken = findRecord(key)?.phrases ?? [];
  const inflects = reading.lemma !== key && VERB_CLASSES.has(reading.wordClass) && !key.includes("'");
  return inflects ? [...asSpoken, ...(findRecord(reading.lemma)?.phrases ?? [])] : asSpoken;
}

/** The phrasal verbs and idioms of a line. The longest wins, and a word belongs to one at most. */
export function findPhrases(words: TaggedWord[]): PhraseMatch[] {
  const found: PhraseMatch[] = [];
  words.forEach((word, at) => {
    for (const start of phrasesStartedBy(word)) {
      const members = matchPhrase(start, words, at);
      if (members && members.length > 1 && suitsReading(start.phrase, word.reading))
        found.push({ phrase: start.phrase, members });
    }
  });

  const taken = new Set<number>();
  const kept: PhraseMatch[] = [];
  for (const match of found.sort((a, b) => b.members.length - a.members.length)) {
    if (match.members.some((index) => taken.has(index)) || isLiteral(match, words)) continue;
    for (const index of match.members) taken.add(index);
    kept.push(match);
  }
  return kept;
}
