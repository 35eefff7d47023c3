import { useTranslation } from 'react-i18next';
import { loadBook, useVocabulary } from '../../stores/vocabulary';
import { EmptyState, LoadingState } from '../ui/StateView';

/** What a screen shows in place of the book while it is being read, or when it cannot be. */
export function BookNotReady() {
  const { t } = useTranslation();
  const status = useVocabulary((state) => (state.isInOtherTab ? 'inOtherTab' : state.status));
  if (status === 'inOtherTab') {
    const action = { label: t('book.otherTab.action'), onPress: () => void loadBook() };
    return <EmptyState icon="browsers-outline" title={t('book.otherTab.title')} action={action} />;
  }
  if (status !== 'unreadable') return <LoadingState />;
  return (
    <EmptyState
      icon="warning-outline"
      title={t('common.unreadable.title')}
      hint={t('common.unreadable.hint')}
      action={{ label: t('common.retry'), onPress: () => void loadBook() }}
    />
  );
}
