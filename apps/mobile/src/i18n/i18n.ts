import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { deviceLanguageCode } from './deviceLocale';
import { account } from './strings/account';
import { book } from './strings/book';
import { common } from './strings/common';
import { discover } from './strings/discover';
import { games } from './strings/games';
import { home } from './strings/home';
import { lessons } from './strings/lessons';
import { memory } from './strings/memory';
import { patterns } from './strings/patterns';
import { paywall } from './strings/paywall';
import { player } from './strings/player';
import { podcast } from './strings/podcast';
import { practice } from './strings/practice';
import { profile } from './strings/profile';
import { review } from './strings/review';
import { word } from './strings/word';
import { wordLists } from './strings/wordLists';

export type Language = 'zh' | 'en';

const features = {
  account,
  book,
  common,
  discover,
  games,
  home,
  lessons,
  memory,
  patterns,
  paywall,
  player,
  podcast,
  practice,
  profile,
  review,
  word,
  wordLists,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof features]: (typeof features)[Name]['en'] } };
  }
}

function textIn(language: Language) {
  const entries = Object.entries(features).map(([name, strings]) => [name, strings[language]]);
  return { translation: Object.fromEntries(entries) };
}

export function deviceLanguage(): Language {
  return deviceLanguageCode() === 'zh' ? 'zh' : 'en';
}

export function startI18n(): void {
  // A browser picks Chinese glyph shapes and a screen reader's voice by this.
  if (Platform.OS === 'web')
    i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  void i18next.use(initReactI18next).init({
    lng: deviceLanguage(),
    resources: { zh: textIn('zh'), en: textIn('en') },
    initAsync: false,
    // Values are learners' and editors' text: React escapes it, and it must not be read as a key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
