import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { wordHash } from '../wordHash';
import { spellingsOf, stemOf, stemsOf } from './words';

const SHORTEST_PREFIX = 3;

type IndexedLine = Pick<SubtitleLine, 'textEn' | 'textZh' | 'tokens'>;

function pairsOf(stems: string[]): string[] {
  return stems.slice(1).map((stem, at) => `${stems[at]} ${stem}`);
}

function hashesOf(terms: string[]): number[] {
  return [...new Set(terms)].map(wordHash);
}

function wordsAndPairs(text: string): string[] {
  const stems = stemsOf(text);
  return [...stems, ...pairsOf(stems)];
}

function lemmasOf({ tokens }: IndexedLine): string[] {
  return [...new Set(tokens.flatMap(({ lemma, phrase }) => [lemma ?? [], phrase ?? []].flat()))];
}

function prefixesOf(word: string): string[] {
  const count = Math.max(0, word.length - SHORTEST_PREFIX);
  return Array.from({ length: count }, (_, extra) => word.slice(0, SHORTEST_PREFIX + extra));
}

/** Beginnings of words are indexed too, so that a title is found while it is being typed. */
export function titleTerms(video: { title: string; titleZh: string; channel: string }): number[] {
  const texts = [video.title, video.titleZh, video.channel];
  const beginnings = texts.flatMap(spellingsOf).flatMap(prefixesOf).map(stemOf);
  return hashesOf([...texts.flatMap(wordsAndPairs), ...beginnings]);
}

/** With pairs of neighbours in the index, a phrase of common words does not make every video a candidate. */
export function transcriptTerms(lines: IndexedLine[]): number[] {
  return hashesOf(
    lines.flatMap((line) => [
      ...wordsAndPairs(line.textEn),
      ...wordsAndPairs(line.textZh ?? ''),
      ...lemmasOf(line),
    ]),
  );
}

/** The terms that a text holding these words in a row must have. */
export function sequenceTerms(stems: string[]): number[] {
  return hashesOf(stems.length > 1 ? pairsOf(stems) : stems);
}

export function sequenceNeedle(stems: string[]): string {
  return ` ${stems.join(' ')} `;
}

/** Holds no space, so that no sequence is found inside a phrase's name. */
export function lemmaNeedle(lemma: string): string {
  return `|${lemma.replaceAll(' ', '_')}|`;
}

/** A line as searches read it: its English stems, its lemmas and phrases, then its Chinese. */
export function searchTextOf(line: IndexedLine): string {
  const english = sequenceNeedle(stemsOf(line.textEn));
  return `${english}|${lemmasOf(line).map(lemmaNeedle).join('')}${chineseSearchText(line.textZh ?? '')}`;
}

export function chineseSearchText(textZh: string): string {
  return textZh && sequenceNeedle(stemsOf(textZh));
}
