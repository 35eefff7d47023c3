import { wordKey } from '@english-podcast/core/text/tokens';
import { findRecord } from '../dictionary/store';

function inflections(key: string): string[] {
  const record = findRecord(key);
  if (!record) return [key, `${key}s`];
  const lemmas = record.senses.length > 0 ? [] : record.bases.map(({ lemma }) => lemma);
  return [key, ...record.forms, ...lemmas.flatMap((lemma) => [lemma, ...(findRecord(lemma)?.forms ?? [])])];
}

/** A phrase bends at its first word ("topped up") or its last ("sort codes"), with or without hyphens. */
export function formsOf(wordOrPhrase: string): string[] {
  const key = wordKey(wordOrPhrase);
  const words = key.split(/[ -]/);
  const last = words.at(-1)!;
  const forms = [
    key,
    ...inflections(last).map((form) => key.slice(0, -last.length) + form),
    ...inflections(words[0]!).map((form) => form + key.slice(words[0]!.length)),
  ];
  return [...new Set(forms.flatMap((form) => [form, form.replaceAll('-', ' ')]).map(wordKey))];
}
