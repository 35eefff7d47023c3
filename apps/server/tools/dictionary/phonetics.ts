import { dictionary as cmu } from 'cmu-pronouncing-dictionary';

const MODERN_SYMBOLS: [RegExp, string][] = [
  [/ә/g, 'ə'],
  [/[єε]/g, 'e'],
  [/ɛ/g, 'e'],
  [/[g^]/g, 'ɡ'],
  [/['`]/g, 'ˈ'],
  [/[.,]/g, 'ˌ'],
  [/:/g, 'ː'],
  [/ɒː/g, 'ɔː'],
  [/əː/g, 'ɜː'],
  [/aː/g, 'ɑː'],
  [/[oə]u/g, 'əʊ'],
  [/[aɑ]u/g, 'aʊ'],
  [/[aɑ]i/g, 'aɪ'],
  [/ei/g, 'eɪ'],
  [/[ɒɔ]i/g, 'ɔɪ'],
  [/ɔ(?![ːɪ])/g, 'ɒ'],
  [/i(?!ː|$)/g, 'ɪ'],
  [/u(?!ː)/g, 'ʊ'],
];
const CLEAN_IPA = /^[a-zæɑɒɔəɜɪʊʌθðʃʒŋɡˈˌː() ]+$/;

const ARPABET: Record<string, string> = {
  AA: 'ɑː',
  AE: 'æ',
  AH: 'ʌ',
  AH0: 'ə',
  AO: 'ɔː',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'e',
  ER: 'ɜːr',
  ER0: 'ər',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'iː',
  IY0: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'uː',
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};
const SYLLABLE_ONSET =
  /(s[ptk][rlwj]?|[pbkɡf][lrj]|[tdθʃ]r|[tdkɡs]w|s[lmn]|[mvh]j|tʃ|dʒ|[bdfhjklmnprstvwzθðʃʒɡ])?$/;
const STRESS_MARKS: Record<string, string> = { '1': 'ˈ', '2': 'ˌ' };

/** ECDICT's mix of older notations, Cyrillic letters and ASCII marks, as present-day IPA; empty if it is garbled. */
function modernise(phonetic: string): string {
  const first =
    phonetic
      .split(/;|[,.]\s|,(?=.*-)|\.(?=.*-)/)[0]
      ?.replaceAll('-', '')
      .trim() ?? '';
  const ipa = MODERN_SYMBOLS.reduce((text, [old, modern]) => text.replace(old, modern), first);
  const isTwoVariants = !ipa.includes(' ') && /ˈ.*ˌˈ/.test(ipa);
  return CLEAN_IPA.test(ipa) && !isTwoVariants ? ipa : '';
}

function fromCmu(word: string): string {
  if (!Object.hasOwn(cmu, word)) return '';
  const phones = cmu[word]?.split(' #')[0]?.split(' ') ?? [];
  const hasStress = phones.filter((phone) => /\d/.test(phone)).length > 1;
  return phones.reduce((ipa, phone) => {
    const bare = phone.replace(/\d/, '');
    const mark = hasStress ? STRESS_MARKS[phone.slice(-1)] : undefined;
    const marked = mark ? ipa.replace(SYLLABLE_ONSET, `${mark}$1`) : ipa;
    return marked + (ARPABET[phone] ?? ARPABET[bare] ?? bare.toLowerCase());
  }, '');
}

export function phoneticOf(key: string, ecdictPhonetic: string): string {
  return (ecdictPhonetic && modernise(ecdictPhonetic)) || fromCmu(key);
}
