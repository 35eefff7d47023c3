import { useTranslation } from 'react-i18next';
import { BookNotReady } from '../components/book/BookNotReady';
import { ReviewRun } from '../components/review/ReviewRun';
import { Screen } from '../components/ui/Screen';
import { useBook } from '../hooks/useBook';
import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { book, actions } = useBook();
  if (book && actions)
    return <ReviewRun book={book} actions={actions} firstMode={route.params?.mode ?? 'due'} />;
  return (
    <Screen title={t('review.title.due')}>
      <BookNotReady />
    </Screen>
  );
}
