import { wordKey } from '@english-podcast/core/text/tokens';
import type { DictionaryEntry } from '@english-podcast/core/wire/dictionary';
import { glossOf } from '@english-podcast/core/words/gloss';
import { likeliest, readingsOf } from './readings';
import { UNRANKED, type WordRecord } from './record';
import { findRecord } from './store';

const MAX_COMPOUND_PARTS = 5;
const MAX_KEY_LENGTH = 100;
/** How much commoner (as a natural logarithm) an inflection must be to displace a headword spelt the same. */
const HEADWORD_ADVANTAGE = 0.7;
/** Word lists hold "crowded" and "worried" as words of their own. */
const ADJECTIVE_ADVANTAGE = 2.5;

function headwordRecord(key: string): WordRecord | undefined {
  const record = findRecord(key);
  return record?.senses.length ? record : undefined;
}

function toEntry({ headword, phonetic, senses, tags, forms, band }: WordRecord): DictionaryEntry {
  return { headword, phonetic, gloss: glossOf(senses), senses, tags, forms, band };
}

/** A hyphenated word that the dictionary lacks is glossed by its other spellings, or else part by part. */
function compoundEntry(key: string): DictionaryEntry | undefined {
  const words = key.split('-');
  if (words.length < 2 || words.length > MAX_COMPOUND_PARTS) return undefined;
  const respelt = headwordRecord(words.join('')) ?? headwordRecord(words.join(' '));
  if (respelt) return { ...toEntry(respelt), headword: key, forms: [] };

  const parts = words.flatMap((word) => headwordRecord(lemmaOf(word)) ?? []);
  if (parts.length < words.length) return undefined;
  const zh = parts.map(({ senses }) => senses[0]?.zh.split('；')[0]).join(' + ');
  const band = Math.max(...parts.map((part) => part.band));
  return { headword: key, phonetic: '', gloss: zh, senses: [{ pos: '', zh }], tags: [], forms: [], band };
}

/** With no sentence to go by, "building" stays a word of its own while "saw" is taken for "see". */
function lemmaOf(key: string): string {
  const record = headwordRecord(key);
  const isContraction = key.includes("'") && (record?.rank ?? UNRANKED) < UNRANKED;
  if (isContraction) return key;

  const isAdjective = key.endsWith('ed') && record?.senses[0]?.pos === 'adj.';
  const advantage = isAdjective ? ADJECTIVE_ADVANTAGE : HEADWORD_ADVANTAGE;
  const favoured = readingsOf(key).map((reading) =>
    reading.lemma === key ? { ...reading, weight: reading.weight + advantage } : reading,
  );
  return likeliest(favoured).lemma;
}

function phraseSpellings(key: string): string[] {
  const slotted = key
    .replace(/\b(my|your|his|her|our|their)(?= )/, "one's")
    .replace(/\b(my|your|him|her|our|them)sel(f|ves)\b/, 'oneself')
    .replace(/\b(sb|somebody)\b\.?/, 'someone')
    .replace(/\bsth\b\.?/, 'something');
  const inBaseForm = [key, slotted].flatMap((phrase) => {
    const [first = '', ...rest] = phrase.split(' ');
    const last = rest.at(-1) ?? '';
    return [
      ...readingsOf(first).map(({ lemma }) => [lemma, ...rest].join(' ')),
      [first, ...rest.slice(0, -1), lemmaOf(last)].join(' '),
    ];
  });
  return [key, slotted, ...inBaseForm, key.replaceAll(' ', '-')];
}

/** The entry of exactly this lemma or phrase, as a token names it. */
export function entryOf(lemma: string): DictionaryEntry | undefined {
  const record = headwordRecord(lemma);
  return record ? toEntry(record) : compoundEntry(lemma);
}

/** The entry for a word or phrase as someone typed it. An inflected form gives its lemma's entry. */
export function lookUp(wordOrPhrase: string): DictionaryEntry | undefined {
  if (wordOrPhrase.length > MAX_KEY_LENGTH) return undefined;
  const typed = wordKey(wordOrPhrase);
  const key = findRecord(typed) ? typed : typed.replace(/^[\p{P} ]+|[\p{P} ]+$/gu, '');
  if (!key.includes(' ')) return entryOf(lemmaOf(key));

  const records = phraseSpellings(key).flatMap((spelling) => headwordRecord(spelling) ?? []);
  const commonest = records.sort((a, b) => a.rank - b.rank)[0];
  return commonest && toEntry(commonest);
}
