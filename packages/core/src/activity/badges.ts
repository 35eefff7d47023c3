import { type ActivityRecords, recordsOfKind, valueOf } from './records';
import { streakOf } from './streak';

const BADGES = [
  { code: 'streak7', measure: 'streak', goal: 7 },
  { code: 'streak30', measure: 'streak', goal: 30 },
  { code: 'streak100', measure: 'streak', goal: 100 },
  { code: 'words100', measure: 'words', goal: 100 },
  { code: 'countries6', measure: 'countries', goal: 6 },
] as const;
export type BadgeCode = (typeof BADGES)[number]['code'];

export interface Badge {
  code: BadgeCode;
  goal: number;
  progress: number;
  earnedAt: string | null;
}

/** All five badges. One that is earned stays earned, whatever happens to its measure. */
export function badgesOf(records: ActivityRecords, savedWords: number, today: string): Badge[] {
  const streak = streakOf(records, today);
  const measures = {
    streak: streak.current,
    words: savedWords,
    countries: new Set(recordsOfKind(records, 'lesson').map(({ value }) => value)).size,
  };
  return BADGES.map(({ code, measure, goal }) => {
    const earnedAt = valueOf(records, 'badge', code) ?? null;
    // Days from another device can complete a run that has since ended.
    const isReached = earnedAt !== null || (measure === 'streak' && streak.longest >= goal);
    return { code, goal, earnedAt, progress: isReached ? goal : Math.min(goal, measures[measure]) };
  });
}
