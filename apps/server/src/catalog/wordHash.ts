import { crc32 } from 'node:zlib';

/** Stands for a word in the search index and in lemma profiles. At 31 bits it is a small integer in V8. */
export function wordHash(word: string): number {
  return crc32(word) >> 1;
}
