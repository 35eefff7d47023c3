import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookCounts } from '../../hooks/useBook';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useActivity, usePreference } from '../../stores/activity';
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
      tone="amber"
      icon="alarm-outline"
      message={t('home.dueToday', { count: due })}
      action={{ label: t('home.reviewNow'), onPress: () => navigation.navigate('Review') }}
    />
  );
}

/** The system's question comes only after this has said what it is for, and once there is something to review. */
export function ReminderInvitation() {
  const { t } = useTranslation();
  const { status, turn } = useReminderStatus();
  const time = usePreference('reminderTime');
  const hasWords = Boolean(useBookCounts()?.live);
  if (status !== 'unasked' || !hasWords) return null;
  return (
    <Banner
      tone="blue"
      icon="notifications-outline"
      message={t('profile.reminder.invitation', { time })}
      action={{ label: t('profile.reminder.turnOn'), onPress: () => turn('on') }}
    />
  );
}
