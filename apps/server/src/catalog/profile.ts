import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { lemmaProfile } from '../level/profile';
import { wordHash } from './wordHash';

/** A profile is a run of 32-bit pairs: a word's hash, then its count and band together. */
export const BAND_BITS = 3;
export const BAND_MASK = (1 << BAND_BITS) - 1;

/** Phrases have a count of 0: they can be due, but their words are already counted one by one. */
export function packProfile(lines: Pick<SubtitleLine, 'tokens'>[]): Buffer {
  const phrases = new Set(lines.flatMap(({ tokens }) => tokens.flatMap(({ phrase }) => phrase ?? [])));
  const pairs = [
    ...[...lemmaProfile(lines)].flatMap(([lemma, { count, band }]) => [
      wordHash(lemma),
      (count << BAND_BITS) | band,
    ]),
    ...[...phrases].flatMap((phrase) => [wordHash(phrase), 0]),
  ];
  return Buffer.from(Int32Array.from(pairs).buffer);
}

export function unpackProfile(stored: Uint8Array): Int32Array {
  // The driver's bytes may start anywhere in a shared buffer, so they are copied.
  return new Int32Array(new Uint8Array(stored).buffer);
}
