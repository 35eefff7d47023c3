import { breakCost } from './breakCost';
import { joinChinese } from './chineseText';
import { textOf } from './cue';
import type { DraftLine } from './draft';
import type { Fragment } from './fragments';
import { tokenTimes } from './tokenTimes';

/** Two rows on a phone. Longer lines cost more and more. */
const COMFORTABLE_LENGTH = 75;
const MAX_JOINED_LENGTH = 220;
const SHORT_LENGTH = 20;
const UNTRANSLATED_COST = 30;

/** Joins fragments into the lines that are cheapest to read over the whole track. */
export function groupIntoLines(fragments: Fragment[]): Fragment[][] {
  const best = [{ cost: 0, lineStart: 0 }];
  for (const [last, fragment] of fragments.entries()) {
    const next = fragments[last + 1];
    const endCost = next ? breakCost(fragment, next) : 0;
    let choice = { cost: Infinity, lineStart: last };
    let length = -1;
    let hasChinese = false;
    let isCovered = false;
    for (let first = last; first >= 0; first--) {
      const added = fragments[first] as Fragment;
      length += added.text.length + 1;
      if (length > MAX_JOINED_LENGTH && first < last) break;
      hasChinese ||= added.chinese.length > 0;
      isCovered ||= added.isCovered;
      const lineCost = lengthCost(length) + (isCovered && !hasChinese ? UNTRANSLATED_COST : 0);
      const cost = (best[first]?.cost ?? 0) + lineCost + endCost;
      if (cost < choice.cost) choice = { cost, lineStart: first };
    }
    best.push(choice);
  }

  const lines: Fragment[][] = [];
  for (let end = fragments.length; end > 0; end = best[end]?.lineStart ?? 0) {
    lines.push(fragments.slice(best[end]?.lineStart, end));
  }
  return lines.reverse();
}

function lengthCost(length: number): number {
  if (length < SHORT_LENGTH) return (SHORT_LENGTH - length) / 5;
  return (Math.max(0, length - COMFORTABLE_LENGTH) / 15) ** 2;
}

/** One line is active at a time, so each ends by the time that the next begins. */
export function toDraftLines(groups: Fragment[][]): DraftLine[] {
  let earliestMs = 0;
  return groups.map((group, index) => {
    const startMs = Math.max(earliestMs, group[0]?.startMs ?? 0);
    const spokenUntilMs = Math.max(...group.map((fragment) => fragment.endMs));
    const endMs = Math.max(startMs + 1, Math.min(spokenUntilMs, groups[index + 1]?.[0]?.startMs ?? Infinity));
    earliestMs = endMs;

    const words = group.flatMap((fragment) => fragment.words);
    const textZh = joinChinese(group.flatMap((fragment) => fragment.chinese));
    const times = tokenTimes(words, startMs, endMs);
    return { startMs, endMs, textEn: textOf(words), ...(textZh && { textZh }), ...(times && { times }) };
  });
}
