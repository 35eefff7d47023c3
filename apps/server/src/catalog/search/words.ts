import { wordKey } from '@english-podcast/core/text/tokens';
import { LRUCache } from 'lru-cache';
import { likeliest, readingsOf } from '../../dictionary/readings';

/** Chinese has no spaces, so each of its characters is a word of its own. */
const WORD = /\p{Script=Han}|[\p{Script=Latin}\p{Nd}]+(?:['’]\p{Script=Latin}+)*/gu;
const ENGLISH = /^[a-z']+$/;
const POSSESSIVE = /'s$/;

export interface SearchWord {
  stem: string;
  start: number;
  end: number;
}

const stems = new LRUCache<string, string>({ max: 50_000 });

/** The likeliest lemma out of context, so that a query and a line always reduce a word alike. */
export function stemOf(word: string): string {
  let stem = stems.get(word);
  if (stem === undefined) {
    const key = wordKey(word.normalize('NFD').replace(/\p{M}/gu, '')).replace(POSSESSIVE, '');
    stem = ENGLISH.test(key) && !key.includes("'") ? likeliest(readingsOf(key)).lemma : key;
    stems.set(word, stem);
  }
  return stem;
}

export function spellingsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function stemsOf(text: string): string[] {
  return spellingsOf(text).map(stemOf);
}

export function searchWordsOf(text: string): SearchWord[] {
  return [...text.matchAll(WORD)].map(({ 0: word, index: start }) => ({
    stem: stemOf(word),
    start,
    end: start + word.length,
  }));
}
