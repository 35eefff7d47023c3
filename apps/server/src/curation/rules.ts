import type { Settings } from '../settings';
import { isSpokenInEnglish, type VideoInfo } from './platform/info';
import type { VideoFacts } from './schemas';

/** Below this many words a minute a video is mostly music or pictures. */
const MIN_DENSITY = 60;
const BEST_DENSITY = { from: 110, to: 180 };
/** How many of a category's latest picks the balance of levels and channels looks at. */
export const RECENT_PICKS = 10;

export interface Judged {
  channel: string | null;
  facts: VideoFacts | null;
}

/** Why a video does not suit, going by what is known so far: a listing says less than a video's own page. */
export function reasonToDrop(
  info: VideoInfo,
  { MIN_VIDEO_SECONDS, MAX_VIDEO_SECONDS }: Settings,
): string | undefined {
  const { duration, availability } = info;
  if (info.media_type === 'short' || /\/shorts\//.test(info.webpage_url ?? info.url ?? '')) return 'A short';
  if (info.media_type === 'livestream' || /^(is|was|post)_live$/.test(info.live_status ?? ''))
    return 'A live stream';
  if (availability === 'subscriber_only' || availability === 'premium_only') return 'For members only';
  if (info.age_limit || availability === 'needs_auth') return 'Age-limited';
  if (!isSpokenInEnglish(info)) return 'Not in English';
  if (duration != null && duration < MIN_VIDEO_SECONDS) return `Too short: under ${MIN_VIDEO_SECONDS} s`;
  if (duration != null && duration > MAX_VIDEO_SECONDS) return `Too long: over ${MAX_VIDEO_SECONDS} s`;
  return undefined;
}

export function hasTooLittleSpeech({ density }: VideoFacts): boolean {
  return density !== undefined && density < MIN_DENSITY;
}

/** Points out of 100 beside a category's recent picks, and how they add up. */
export function scoreOf(
  { channel, facts }: Judged,
  recent: Judged[],
): { score: number; explanation: string } {
  const lessFor = (full: number, step: number, isAlike: (pick: Judged) => boolean) =>
    Math.max(0, full - step * recent.filter(isAlike).length);
  const points = {
    captions: facts ? captionPoints(facts) : 0,
    speech: densityPoints(facts?.density ?? 0),
    'level balance': facts?.level ? lessFor(20, 4, (pick) => pick.facts?.level === facts.level) : 0,
    'channel variety': lessFor(20, 7, (pick) => pick.channel === channel),
  };
  const score = Object.values(points).reduce((sum, part) => sum + part, 0);
  const parts = Object.entries(points).map(([name, part]) => `${name} ${part}`);
  return { score, explanation: `${score} points (${parts.join(', ')})` };
}

function captionPoints({ captions, hasChinese, hasWordTimes }: VideoFacts): number {
  return { people: 28, automatic: 10, none: 0 }[captions] + (hasChinese ? 8 : 0) + (hasWordTimes ? 4 : 0);
}

function densityPoints(density: number): number {
  const distance = Math.max(0, BEST_DENSITY.from - density, density - BEST_DENSITY.to);
  return Math.max(0, Math.round(20 - distance / 3));
}
