import Nzh from 'nzh';
import { transcribeEnglish } from './englishPhonemes';
import { readHanzi } from './mandarinReadings';

// prettier-ignore
const INITIALS: Record<string, string> = {
  b: 'p', p: 'pʰ', m: 'm', f: 'f', d: 't', t: 'tʰ', n: 'n', l: 'l', g: 'k', k: 'kʰ', h: 'x',
  j: 'ʨ', q: 'ʨʰ', x: 'ɕ', zh: 'ꭧ', ch: 'ꭧʰ', sh: 'ʂ', r: 'ɻ', z: 'ʦ', c: 'ʦʰ', s: 's',
};

// The tone mark goes where the underscore is.
// prettier-ignore
const FINALS: Record<string, string> = {
  a: 'a_', ai: 'ai_', an: 'a_n', ang: 'a_ŋ', ao: 'au_', o: 'wo_', ou: 'ou_', ong: 'ʊ_ŋ',
  e: 'ɤ_', ei: 'ei_', en: 'ə_n', eng: 'ə_ŋ', er: 'ɚ_', ɨ: 'ɨ_',
  i: 'i_', ia: 'ja_', ian: 'jɛ_n', iang: 'ja_ŋ', iao: 'jau_', ie: 'je_', in: 'i_n', ing: 'i_ŋ',
  io: 'jɔ_', iong: 'jʊ_ŋ', iou: 'jou_', iu: 'jou_',
  u: 'u_', ua: 'wa_', uai: 'wai_', uan: 'wa_n', uang: 'wa_ŋ', uei: 'wei_', ui: 'wei_',
  uen: 'wə_n', un: 'wə_n', ueng: 'wə_ŋ', uo: 'wo_',
  ü: 'y_', üe: 'ɥe_', üan: 'ɥɛ_n', ün: 'y_n',
};

const TONES = ['', '→', '↗', '↓', '↘'];
const words = new Intl.Segmenter('zh', { granularity: 'word' });

/** The IPA with tone arrows, spaced by word, on which Kokoro's Mandarin voices were trained. */
export async function transcribeMandarin(text: string): Promise<string> {
  const plain = spellFigures(text.normalize('NFKC'))
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replace(/\.{3,}/g, '…')
    .replace(/—+/g, '—');
  let phonemes = '';
  for (const [, hanzi, latin, mark] of plain.matchAll(/(\p{sc=Han}+)|([a-z][a-z' ]*)|([;:,.!?—…])/giu)) {
    if (hanzi) phonemes += ` ${transcribeHanzi(hanzi)}`;
    else if (latin) phonemes += ` ${(await transcribeEnglish(latin, 'us')).phonemes.slice(0, -1)}`;
    else phonemes += mark;
  }
  return phonemes.trim();
}

function spellFigures(text: string): string {
  return text
    .replace(/\d{4}(?=年)/g, (year) => [...year].map((digit) => Nzh.cn.encodeS(digit)).join(''))
    .replace(/([\d.]+)%/g, '百分之$1')
    .replace(/\d+(?:\.\d+)?/g, (figure) => Nzh.cn.encodeS(figure));
}

function transcribeHanzi(hanzi: string): string {
  const syllables = readHanzi(hanzi).map(transcribeSyllable);
  return [...words.segment(hanzi)]
    .map(({ segment }) => syllables.splice(0, [...segment].length).join(''))
    .join(' ');
}

function transcribeSyllable(numbered: string): string {
  const spelledOut = numbered
    .replace(/^ng?(?=\d)/, 'en')
    .replace(/^([jqx])u/, '$1ü')
    .replace(/^yu/, 'ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([zcs]h?|r)i/, '$1ɨ');
  const [, initial = '', final = '', tone] = /^([zcs]h|[^aeiouü])?(\D*)(\d)$/.exec(spelledOut) ?? [];
  return (INITIALS[initial] ?? '') + (FINALS[final] ?? '').replace('_', TONES[Number(tone)] ?? '');
}
