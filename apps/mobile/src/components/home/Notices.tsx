import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookCounts } from '../../hooks/useBook';
import { useActivity } from '../../stores/activity';
import { loadBook, useVocabulary } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';

export function StorageNotices() {
  const { t } = useTranslation();
  const cannotSaveActivity = useActivity(({ cannotSave }) => cannotSave);
  const cannotSaveWords = useVocabulary(({ cannotSave }) => cannotSave);
  const cannotReadWords = useVocabulary(({ status }) => status === 'unreadable');
  return (
    <>
      {(cannotSaveActivity || cannotSaveWords) && (
        <Banner tone="red" icon="warning-outline" message={t('common.cannotSave')} />
      )}
      {cannotReadWords && (
        <Banner
          tone="red"
          icon="warning-outline"
          message={t('common.unreadable.title')}
          action={{ label: t('common.retry'), onPress: () => void loadBook() }}
        />
      )}
    </>
  );
}

export function ReviewPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const due = useBookCounts()?.due;
  if (!due) return null;
  return (
    <Banner
      tone="blue"
      icon="time-outline"
      message={t('home.dueToday', { count: due })}
      action={{ label: t('home.reviewNow'), onPress: () => navigation.navigate('Review') }}
    />
  );
}
