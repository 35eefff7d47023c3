/** A saved word counts as known once it has been answered right three times running. */
export const KNOWN_FROM_STAGE = 3;

export const JUST_RIGHT_PERCENT = { least: 95, most: 98 };
const STRETCH_FROM_PERCENT = 90;

export type Fit = 'easy' | 'justRight' | 'stretch' | 'hard';

/** Rounds down, so that 100% means every word. */
export function percentKnown(knownWords: number, allWords: number): number {
  return allWords === 0 ? 100 : Math.floor((knownWords * 100) / allWords);
}

export function fitOf(knownPercent: number): Fit {
  if (knownPercent > JUST_RIGHT_PERCENT.most) return 'easy';
  if (knownPercent >= JUST_RIGHT_PERCENT.least) return 'justRight';
  return knownPercent >= STRETCH_FROM_PERCENT ? 'stretch' : 'hard';
}
