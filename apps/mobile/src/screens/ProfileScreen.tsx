import { useTranslation } from 'react-i18next';
import { StorageNotices } from '../components/home/Notices';
import { AccountActions } from '../components/profile/AccountActions';
import { Achievements } from '../components/profile/Achievements';
import { LearningSettings } from '../components/profile/LearningSettings';
import { Membership } from '../components/profile/Membership';
import { ReminderSettings } from '../components/profile/ReminderSettings';
import { Screen } from '../components/ui/Screen';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.Profile')}>
      <StorageNotices />
      <Membership />
      <Achievements />
      <ReminderSettings />
      <LearningSettings />
      <AccountActions />
    </Screen>
  );
}
