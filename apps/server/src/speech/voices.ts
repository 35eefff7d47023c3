import type { Country } from '@english-podcast/core/countries';
import type { Accent } from '@english-podcast/core/wire/lessons';

export const WORD_VOICES: Record<Accent, string> = { us: 'af_heart', uk: 'bf_emma' };

export const PODCAST_VOICES = {
  en: { A: 'af_heart', B: 'am_michael' },
  zh: { A: 'zf_xiaoxiao', B: 'zm_yunxi' },
} as const;

/** A Kokoro voice's name starts with its language: a for American, b for British, z for Mandarin. */
export function voiceLanguage(voice: string): Accent | 'zh' {
  if (voice.startsWith('z')) return 'zh';
  return voice.startsWith('b') ? 'uk' : 'us';
}

/** There are no other English voices, so each country gets the nearer of the two. */
export function nearestAccent(country: Country): Accent {
  return country === 'US' || country === 'CA' ? 'us' : 'uk';
}
