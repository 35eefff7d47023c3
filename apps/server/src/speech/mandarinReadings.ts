import { pinyin } from 'pinyin-pro';

/** Characters with several readings that pinyin-pro gets wrong in everyday talk. Later rules win. */
const CORRECTIONS: [character: RegExp, reading: string][] = [
  [/(?<=[^获取赢难所不])得(?![了到意分奖出罪知])/g, 'de0'],
  [/(?<=^|[我你您他她它咱们那可还就也都总先是])得(?![了到意分奖出罪知])/g, 'dei3'],
  [/(?<![一两二三四五六七八九十百几这那每哪是有养买])只|只(?=[是有要能好])/g, 'zhi3'],
  [/行(?=[不得]通)/g, 'xing2'],
  [/重(?=[装来做写])/g, 'chong2'],
  [/(?<=适)应/g, 'ying4'],
  [/传(?=到)/g, 'chuan2'],
  [/(?<=多)少(?=年)/g, 'shao3'],
  [/(?<=睁)着/g, 'zhe0'],
];

/** Numbered pinyin, one syllable for each character. */
export function readHanzi(hanzi: string): string[] {
  const syllables = pinyin(hanzi, { type: 'array', toneType: 'num' });
  for (const [character, reading] of CORRECTIONS) {
    for (const { index } of hanzi.matchAll(character)) syllables[[...hanzi.slice(0, index)].length] = reading;
  }
  return syllables;
}
