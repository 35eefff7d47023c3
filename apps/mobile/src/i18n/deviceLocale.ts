import { getLocales } from 'expo-localization';

export function deviceLanguageCode(): string | null | undefined {
  return getLocales()[0].languageCode;
}
