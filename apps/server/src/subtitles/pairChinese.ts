import type { ChineseCue } from './cue';
import type { DroppedCue } from './draft';
import type { Fragment } from './fragments';
import { firstStartingFrom } from './timeSearch';

const NEAR_MS = 1000;
const MAX_FRAGMENTS_UNDER_CUE = 200;
const EARLIER_FRAGMENTS_TRIED = 4;

/** Puts each Chinese cue with exactly one fragment, marks the others that it covers, and returns the rest. */
export function pairChinese(fragments: Fragment[], cues: ChineseCue[]): DroppedCue[] {
  const dropped: DroppedCue[] = [];
  for (const cue of cues) {
    const first = firstStartingFrom(fragments, cue.startMs);
    const last = Math.min(firstStartingFrom(fragments, cue.endMs) + 1, first + MAX_FRAGMENTS_UNDER_CUE);
    const nearby = fragments.slice(Math.max(0, first - EARLIER_FRAGMENTS_TRIED), last);
    const home = sameTimesAs(cue, nearby) ?? spreadOver(cue, nearby) ?? nearestTo(cue, nearby);
    if (home) home.chinese.push(cue.text);
    else dropped.push({ startMs: cue.startMs, text: cue.text, reason: 'no speech near it' });
  }
  return dropped;
}

/** Negative when they are apart. */
function overlapMs(cue: ChineseCue, fragment: Fragment): number {
  return Math.min(cue.endMs, fragment.endMs) - Math.max(cue.startMs, fragment.startMs);
}

function sameTimesAs(cue: ChineseCue, nearby: Fragment[]): Fragment | undefined {
  const twins = nearby.filter(({ startMs, endMs }) => startMs === cue.startMs && endMs === cue.endMs);
  return twins.find((fragment) => fragment.chinese.length === 0) ?? twins.at(-1);
}

/** Returns the fragment in the middle of the speech that the cue covers. */
function spreadOver(cue: ChineseCue, nearby: Fragment[]): Fragment | undefined {
  const under = nearby.filter((fragment) => overlapMs(cue, fragment) > 0);
  const totalMs = under.reduce((sum, fragment) => sum + overlapMs(cue, fragment), 0);
  let beforeMs = 0;
  let middle: Fragment | undefined;
  for (const fragment of under) {
    const sharedMs = overlapMs(cue, fragment);
    fragment.cutsChinese = Math.max(fragment.cutsChinese, Math.min(beforeMs, totalMs - beforeMs) / totalMs);
    fragment.isCovered ||= sharedMs * 2 >= fragment.endMs - fragment.startMs;
    beforeMs += sharedMs;
    if (beforeMs * 2 >= totalMs) middle ??= fragment;
  }
  return middle;
}

function nearestTo(cue: ChineseCue, nearby: Fragment[]): Fragment | undefined {
  const [nearest] = nearby.toSorted((a, b) => overlapMs(cue, b) - overlapMs(cue, a));
  return nearest && overlapMs(cue, nearest) >= -NEAR_MS ? nearest : undefined;
}
