import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { syncVocabularyNow, useVocabulary } from '../../stores/vocabulary';
import { EmptyState, LoadingState } from '../ui/StateView';

/** A book is called empty only once the server has said that it holds nothing either. */
export function EmptyBook() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSynced = useVocabulary((state) => state.hasSynced);
  const lastSyncFailed = useVocabulary((state) => state.lastSyncFailed);

  if (hasSynced) {
    const onPress = () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
    return (
      <EmptyState
        icon="book-outline"
        title={t('book.empty.title')}
        hint={t('book.empty.hint')}
        action={{ label: t('book.empty.action'), onPress }}
      />
    );
  }
  if (!lastSyncFailed) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('book.notFetched.title')}
      hint={t('book.notFetched.hint')}
      action={{ label: t('common.retry'), onPress: syncVocabularyNow }}
    />
  );
}
