import { HARDEST_BAND } from '@english-podcast/core/levels';
import { entryOf } from './lookUp';
import { UNRANKED } from './record';
import { findRecord } from './store';
import { FUNCTION_WORDS } from './wordClasses';

const CAPITALISED = /^\p{Lu}/u;
const ALWAYS_CAPITALISED = new Set(
  'i a.m. p.m. mr mrs ms dr god internet earth mom mum dad ok okay january february march april may june july august september october november december'.split(
    ' ',
  ),
);

/** In a title or a shouted line, capitals say nothing about names. */
export function capitalsMarkNames(words: string[]): boolean {
  const longer = words.filter((word) => word.length > 3);
  return words.length < 4 || longer.length < 3
    ? words.some((word) => /\p{Ll}/u.test(word))
    : longer.some((word) => !CAPITALISED.test(word));
}

/** `capitalCounts` is false where the word would be capitalised anyway, as at the start of a sentence. */
export function isName(text: string, lemma: string, capitalCounts: boolean): boolean {
  if (ALWAYS_CAPITALISED.has(lemma) || FUNCTION_WORDS.has(lemma)) return false;
  const record = findRecord(lemma);
  if (record?.naming === 'always') return true;
  if (!CAPITALISED.test(text)) return false;
  if (!record) return capitalCounts || !entryOf(lemma);

  if (record.naming === 'capital' && text.toLowerCase().replace(/['’]s$/, '') === lemma) return true;

  const isObscure = record.rank >= UNRANKED && record.band === HARDEST_BAND;
  if (isObscure) return capitalCounts || record.headword !== record.key || record.spokenCount === 0;
  if (/^\p{Lu}\p{Ll}/u.test(record.headword) && record.band === HARDEST_BAND) return true;
  const isVocabularyWithCapital = record.headword !== record.key || !/\p{Ll}/u.test(text);
  return capitalCounts && !isVocabularyWithCapital;
}
