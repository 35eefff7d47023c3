import { VIDEO_LEVELS, type VideoLevel } from '@english-podcast/core/levels';
import { annotate } from '../dictionary/annotate';
import { lemmaProfile } from './profile';

export interface LevelAssessment {
  level: VideoLevel;
  score: number;
  wordsPerMinute: number | null;
}

export function assessLevel(text: string, speechMs?: number): LevelAssessment {
  const tokens = annotate(text);
  const words = [...lemmaProfile([{ tokens }]).values()];
  const hard = words.reduce((sum, { count, band }) => sum + (band > 0 ? count : 0), 0);
  const score = Math.min(6, 1.5 + (hard / Math.max(1, tokens.length)) * 25);
  const wordsPerMinute = speechMs ? Math.round((tokens.length * 60_000) / speechMs) : null;
  return { level: VIDEO_LEVELS[Math.round(score) - 1] ?? 'C2', score, wordsPerMinute };
}
