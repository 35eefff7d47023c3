import { useTranslation } from 'react-i18next';
import { loadBook, useVocabulary } from '../../stores/vocabulary';
import { EmptyState, LoadingState } from '../ui/StateView';

/** What a screen shows in place of the book while it is being read, or when it cannot be. */
export function BookNotReady() {
  const { t } = useTranslation();
  if (useVocabulary(({ status }) => status !== 'unreadable')) return <LoadingState />;
  return (
    <EmptyState
      icon="warning-outline"
      title={t('common.unreadable.title')}
      hint={t('common.unreadable.hint')}
      action={{ label: t('common.retry'), onPress: () => void loadBook() }}
    />
  );
}
