import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { space } from '../../lib/theme';
import { reminders } from '../../services/reminders';
import { setPreference, usePreference } from '../../stores/activity';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';
import { TimeField } from './TimeField';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { status, turn } = useReminderStatus();
  const time = usePreference('reminderTime');
  const { openSettings } = reminders;

  return (
    <Section icon="notifications" title={t('profile.reminder.section')}>
      {status === 'denied' && (
        <Banner
          tone="amber"
          icon="notifications-off-outline"
          message={t(openSettings ? 'profile.reminder.denied' : 'profile.reminder.deniedInBrowser')}
          action={
            openSettings && { label: t('profile.reminder.settings'), onPress: () => void openSettings() }
          }
        />
      )}
      <SwitchRow
        title={t('profile.reminder.title')}
        caption={t(Platform.OS === 'web' ? 'profile.reminder.captionInBrowser' : 'profile.reminder.caption')}
        isOn={status === 'on'}
        onChange={(isOn) => turn(isOn ? 'on' : 'off')}
      />
      <View style={styles.time}>
        <Text variant="strong">{t('profile.reminder.time')}</Text>
        <TimeField
          label={t('profile.reminder.time')}
          time={time}
          onChange={(chosen) => setPreference('reminderTime', chosen)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
