const HAN = /\p{Script=Han}/gu;
const CHINESE = /[\p{Script=Han}\u3001-\u303F\uFF01-\uFF5E]/u;
const TRADITIONAL_SHARE = 0.05;

export function countHan(text: string): number {
  return text.match(HAN)?.length ?? 0;
}

/** Full-width punctuation counts, since a translated row may be just a name: "Transformers。" */
export function hasChinese(text: string): boolean {
  return CHINESE.test(text);
}

/** Cues often end with no punctuation, so a space marks where one ended. */
export function joinChinese(parts: string[]): string {
  return parts.join(' ').replace(/(?<=[，。！？、；：）》」]) (?=\S)/g, '');
}

type Conversion = (text: string) => string;
const conversions: { t?: Conversion; tw?: Conversion } = {};

async function conversionFrom(from: 't' | 'tw'): Promise<Conversion> {
  return (conversions[from] ??= (await import('opencc-js/t2cn')).Converter({ from, to: 'cn' }));
}

/** Returns the conversion to Simplified Chinese that suits a track with this text. */
export async function simplifierFor(trackText: string): Promise<Conversion> {
  const fromStandard = await conversionFrom('t');
  const sample = (trackText.match(HAN) ?? []).slice(0, 2000);
  const converted = [...fromStandard(sample.join(''))];
  const changed = sample.filter((character, index) => character !== converted[index]).length;
  if (changed <= sample.length * TRADITIONAL_SHARE) return fromStandard;

  // Taiwan's table also knows 著 as 着, but would turn the 么 of any Simplified line into 幺.
  const fromTaiwan = await conversionFrom('tw');
  return (text) => text.split('么').map(fromTaiwan).join('么');
}
