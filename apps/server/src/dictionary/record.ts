import type { ExamTag, Sense } from '@english-podcast/core/wire/dictionary';

export type Inflection = 'plural' | 'third' | 'past' | 'ing' | 'degree';

export type Naming = 'always' | 'capital' | 'rarely';

export interface Base {
  lemma: string;
  inflection: Inflection;
}

export interface PhraseStart {
  phrase: string;
  isSeparable: boolean;
}

/** A sense's index, then a word that tends to be near it or a pattern around it, such as `by _`. */
export type Clue = [sense: number, ...pattern: string[]];
/** In place of a sense: here a phrase's words mean only themselves. */
export const LITERAL = -1;

/** All that is stored under one spelling. A mere inflection has bases and no senses. */
export interface WordRecord {
  key: string;
  headword: string;
  phonetic: string;
  senses: Sense[];
  tags: ExamTag[];
  forms: string[];
  band: number;
  /** Place among lemmas by frequency, the commonest first. */
  rank: number;
  /** Occurrences of this very spelling in 51 million words of subtitles. */
  spokenCount: number;
  /** "London" is always a name; "Jack" is one whenever it has a capital, even at a sentence's start. */
  naming: Naming;
  bases: Base[];
  /** Scales the spelling's own senses against its bases: high for "amazing", low for "growing". */
  standing: number;
  /** The phrases to look for in a line when this word starts them. */
  phrases: PhraseStart[];
  clues: Clue[];
}

export const UNRANKED = 60_000;

type Row = [
  headword: string,
  phonetic: string,
  senses: [string, string][],
  tags: ExamTag[],
  forms: string[],
  band: number,
  rank: number,
  spokenCount: number,
  naming: Naming,
  bases: [string, Inflection][],
  standing: number,
  phrases: [string, number][],
  clues: Clue[],
];

export function encodeRecord(record: WordRecord): string {
  const row: Row = [
    record.headword === record.key ? '' : record.headword,
    record.phonetic,
    record.senses.map(({ pos, zh }) => [pos, zh]),
    record.tags,
    record.forms,
    record.band,
    record.rank,
    record.spokenCount,
    record.naming,
    record.bases.map(({ lemma, inflection }) => [lemma, inflection]),
    record.standing,
    record.phrases.map(({ phrase, isSeparable }) => [phrase, Number(isSeparable)]),
    record.clues,
  ];
  return JSON.stringify(row);
}

export function decodeRecord(key: string, text: string): WordRecord {
  const row = JSON.parse(text) as Row;
  const [
    headword,
    phonetic,
    senses,
    tags,
    forms,
    band,
    rank,
    spokenCount,
    naming,
    bases,
    standing,
    phrases,
    clues,
  ] = row;
  return {
    key,
    headword: headword || key,
    phonetic,
    senses: senses.map(([pos, zh]) => ({ pos, zh })),
    tags,
    forms,
    band,
    rank,
    spokenCount,
    naming,
    bases: bases.map(([lemma, inflection]) => ({ lemma, inflection })),
    standing,
    phrases: phrases.map(([phrase, separable]) => ({ phrase, isSeparable: separable === 1 })),
    clues,
  };
}
