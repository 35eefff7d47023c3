import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { partOfSpeech, termsOf } from '@english-podcast/core/review/meaning';
import { lookUp } from '../../src/dictionary/lookUp';
import { readEcdict } from '../dictionary/ecdict';

interface Synonyms {
  wordClass: string;
  terms: string[];
}

const LONGEST_TERM = 5;
const COPIES = { rare: 1, common: 3, thesaurus: 10 };
/** Rare nouns, and senses with a subject label, are mostly names and jargon. */
const EVERYDAY_CLASS = /^(v[ti]?|a|ad[jv])\./;
const ANY_CLASS = /^[a-z]+\./;

/** The terms that translate one English word in one part of speech. */
async function* translations(): AsyncGenerator<Synonyms[]> {
  for await (const { word, translation, isCommon, americanRank } of readEcdict()) {
    for (const line of translation.split('\\n')) {
      const isPhrase = word.includes(' ') && !ANY_CLASS.test(line);
      const isEveryday = isCommon || americanRank > 0 || isPhrase || EVERYDAY_CLASS.test(line);
      if (!isEveryday || line.includes('[')) continue;
      const terms = termsOf(line).filter(({ length }) => length <= LONGEST_TERM);
      yield Array<Synonyms>(isCommon ? COPIES.common : COPIES.rare).fill({
        wordClass: partOfSpeech({ word, gloss: line }),
        terms,
      });
    }
  }
}

/** The leading terms of each group of English synonyms, which the file heads with "% big, large". */
async function* thesaurus(): AsyncGenerator<Synonyms[]> {
  const text = await readFile(createRequire(import.meta.url).resolve('ecdict/assets/resemble.txt'), 'utf8');
  for (const [, group = ''] of text.matchAll(/^%(.*)/gm)) {
    const senses = group.split(',').flatMap((word) => lookUp(word)?.senses[0] ?? []);
    const terms = senses.flatMap(({ zh }) => termsOf(zh).slice(0, 2));
    const wordClass = partOfSpeech({ word: '', gloss: senses[0]?.pos ?? '' });
    yield Array<Synonyms>(COPIES.thesaurus).fill({ wordClass, terms });
  }
}

/** Lists of Chinese terms that are close in meaning. A list that matters more is there more often. */
export async function readSynonyms(): Promise<Synonyms[]> {
  const lists: Synonyms[] = [];
  for (const source of [translations(), thesaurus()])
    for await (const copies of source) lists.push(...copies);
  return lists.filter(({ terms }) => terms.length > 1);
}
