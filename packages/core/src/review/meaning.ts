import { splitAtForm } from '../words/sentence';
import { familiesOf } from './meaningFamilies';

export interface Glossed {
  word: string;
  gloss: string;
}

const SHOWN_TERMS = 2;
const MAX_SHOWN_LENGTH = 60;

const PART_OF_SPEECH = /\b(n|v[ti]?|a|ad[jv]?|phr|prep|conj|pron|int(?:erj)?|num|art|det|aux|abbr)\./g;
const SUBJECT_LABEL = /\[[^\]]*\]|【[^】]*】/g;
const TERM = /(?:[（(][^）)]*[）)]|[^；;，,])+/g;
const NOTE = /[（(][^）)]*[）)]/g;
const HAN = /[㐀-鿿]/g;
const HAN_RUN = /[㐀-鿿]+/g;
const CLASS_ENDING = /(?:的|(?<=[㐀-鿿]{2})地)(?![㐀-鿿])/g;
/** Grammar words, which glosses of unrelated words have in common. */
const EMPTY_CHARACTERS = /[的地得了使某]/g;

const SAME_PARTS: Record<string, string> = { vt: 'v', vi: 'v', a: 'adj', ad: 'adv' };

/** The word class of a gloss's first sense; empty when it names none. */
export function partOfSpeech({ word, gloss }: Glossed): string {
  if (word.includes(' ')) return 'phr';
  const named = gloss.match(PART_OF_SPEECH)?.[0]?.slice(0, -1) ?? '';
  return SAME_PARTS[named] ?? named;
}

/**
 * The first sense in a term or two, so that neither length nor word class gives an answer away, and with
 * the word itself left out. Empty when the gloss says nothing else.
 */
export function shortMeaning({ word, gloss }: Glossed): string {
  const senses = splitAtForm(gloss.replace(SUBJECT_LABEL, '').replace(PART_OF_SPEECH, '\n'), word)
    .map(({ text, isForm }) => (isForm ? '…' : text))
    .join('')
    .split(/\n| \/ /);
  const terms = senses
    .map((sense) =>
      (sense.match(TERM) ?? []).map((term) => term.trim()).filter((term) => /[㐀-鿿a-z\d]/i.test(term)),
    )
    .find((found) => found.length > 0);
  const shown = (terms ?? []).slice(0, SHOWN_TERMS).join(isChinese(gloss) ? '；' : ', ');
  return shown.length > MAX_SHOWN_LENGTH ? `${shown.slice(0, MAX_SHOWN_LENGTH)}…` : shown;
}

export function isChinese(text: string): boolean {
  return text.search(HAN) >= 0;
}

/** A gloss's Chinese terms, without notes, labels, or the 的 and 地 that only mark a word class. */
export function termsOf(gloss: string): string[] {
  return gloss.replace(SUBJECT_LABEL, '').replace(NOTE, '').replace(CLASS_ENDING, '').match(HAN_RUN) ?? [];
}

/** The characters, their families and the English words of all its senses. Synonyms tend to share one. */
export function meaningUnits({ word, gloss }: Glossed): string[] {
  const text = gloss.replace(SUBJECT_LABEL, '').replace(PART_OF_SPEECH, ' ').replace(EMPTY_CHARACTERS, '');
  const english = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return [...(text.match(HAN) ?? []).flatMap(familiesOf), ...english, word.toLowerCase()];
}
