import type { VideoLevel } from '@english-podcast/core/levels';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { textDifficulty } from './difficulty';
import { sentencesOf } from './sentences';

export interface LevelAssessment {
  level: VideoLevel;
  /** Higher is harder. */
  score: number;
  wordsPerMinute: number | null;
}

/** A whole text averages easy and hard sentences, so its levels lie closer together than a sentence's. */
const LEVELS_BELOW: [number, VideoLevel][] = [
  [2.15, 'A1'],
  [2.68, 'A2'],
  [3.2, 'B1'],
  [3.65, 'B2'],
  [4.35, 'C1'],
];
const USUAL_WORDS_PER_MINUTE = 160;
const SCORE_PER_WORD_PER_MINUTE = 0.005;
const LARGEST_PACE_EFFECT = 0.3;

function paceEffect(wordsPerMinute: number): number {
  const effect = (wordsPerMinute - USUAL_WORDS_PER_MINUTE) * SCORE_PER_WORD_PER_MINUTE;
  return Math.max(-LARGEST_PACE_EFFECT, Math.min(LARGEST_PACE_EFFECT, effect));
}

export function assessSentences(sentences: Token[][], speechMs?: number): LevelAssessment {
  const words = sentences.reduce((total, tokens) => total + tokens.length, 0);
  const wordsPerMinute = speechMs && speechMs > 0 ? Math.round((words * 60_000) / speechMs) : null;
  const score = Number(
    (textDifficulty(sentences) + paceEffect(wordsPerMinute ?? USUAL_WORDS_PER_MINUTE)).toFixed(3),
  );
  const level = LEVELS_BELOW.find(([limit]) => score < limit)?.[1] ?? 'C2';
  return { level, score, wordsPerMinute };
}

/** `speechMs` is the time in which someone speaks, without the silences between lines. */
export function assessLevel(text: string, speechMs?: number): LevelAssessment {
  return assessSentences(sentencesOf(text), speechMs);
}
