import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

const texts = new Map<string, string>();

/** A label with a few numbers in it, translated once however many rows of a list repeat it. */
export function useRepeatedText(key: ParseKeys, values: Record<string, number>): string {
  const { t, i18n } = useTranslation();
  const name = [i18n.language, key, ...Object.values(values)].join();
  const text = texts.get(name) ?? t(key, values);
  texts.set(name, text);
  return text;
}
