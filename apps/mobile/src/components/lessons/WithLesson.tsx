import type { Lesson } from '@english-podcast/core/wire/lessons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessons } from '../../hooks/useLessons';
import { Screen } from '../ui/Screen';
import { EmptyState, Loaded } from '../ui/StateView';

/** A lesson's screen, or one that says why the lesson is not there. */
export function WithLesson({ id, children }: { id: string; children(lesson: Lesson): ReactNode }) {
  const { t } = useTranslation();
  const query = useLessons();
  const lesson = query.data?.find((one) => one.id === id);
  if (lesson) return children(lesson);
  return (
    <Screen title={t('lessons.title')}>
      <Loaded query={query}>{() => <EmptyState icon="earth-outline" title={t('lessons.missing')} />}</Loaded>
    </Screen>
  );
}
