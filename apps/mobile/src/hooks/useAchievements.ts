import { badgesOf } from '@english-podcast/core/activity/badges';
import { streakOf } from '@english-podcast/core/activity/streak';
import { useMemo } from 'react';
import { useActivity } from '../stores/activity';
import { useVocabulary } from '../stores/vocabulary';
import { useAsLastSeen } from './useAsLastSeen';
import { useBookCounts } from './useBook';
import { useToday } from './useToday';

/** The learner's figures. One is undefined while a zero could only mean that this device has yet to sync. */
export function useAchievements() {
  const today = useToday();
  const records = useAsLastSeen(useActivity, (activity) => activity.records);
  const hasSynced = useVocabulary((vocabulary) => vocabulary.hasSynced);
  const counts = useBookCounts();

  return useMemo(() => {
    const streak = streakOf(records, today);
    const savedWords = counts?.live ?? 0;
    const isBookKnown = hasSynced || savedWords > 0;
    return {
      words: isBookKnown ? counts : undefined,
      streak: isBookKnown || streak.longest > 0 ? streak : undefined,
      isActiveToday: streak.lastActiveDate !== null && streak.lastActiveDate >= today,
      badges: badgesOf(records, savedWords, today),
    };
  }, [counts, hasSynced, records, today]);
}
