import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useDayTime } from './useBook';
import { useLanguage } from './useLanguage';

/** Ways to name a day in the interface's language. */
export function useDayWords() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useDayTime();
  return {
    /** For a day to come: "tomorrow", "in 7 days". */
    relativeDay(time: number): string {
      const days = differenceInCalendarDays(time, today);
      if (days <= 0) return t('review.when.today');
      return days === 1 ? t('review.when.tomorrow') : t('review.when.later', { count: days });
    },
    shortDate: (time: number) =>
      new Date(time).toLocaleDateString(language, { month: 'short', day: 'numeric' }),
    weekday: (time: number) => new Date(time).toLocaleDateString(language, { weekday: 'short' }),
  };
}
