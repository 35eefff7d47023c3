import { nextOccurrence } from '@english-podcast/core/reminderTime';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import { colors } from '../lib/theme';

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system still asks it. */
  requestPermission(): Promise<void>;
  /** One reminder a day at this local HH:mm, in place of any before it. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  /** Call it once, as the program starts. It also reports the tap that launched the app. */
  onTap(callback: () => void): Promise<void>;
}

const REMINDER_ID = 'daily-review';
const CHANNEL_ID = 'reminders';

export const reminders: Reminders = {
  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
  },

  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
  },

  async schedule(time) {
    await notifee.createChannel({ id: CHANNEL_ID, name: i18next.t('profile.reminder.title') });
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title: i18next.t('profile.reminder.headline'),
        body: i18next.t('profile.reminder.body'),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'notification_icon',
          color: colors.primary,
          // Without this action, a tap on Android opens nothing.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: nextOccurrence(time, Date.now()),
        repeatFrequency: RepeatFrequency.DAILY,
        // An exact alarm, which is the default, needs a permission that Android keeps for clock apps.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: () => notifee.cancelNotification(REMINDER_ID),

  // On iOS, notifee's own call does nothing.
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),

  async onTap(callback) {
    const onEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS && detail.notification?.id === REMINDER_ID) callback();
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS reports the launching tap as an event, too.
    if (Platform.OS !== 'android') return;
    if ((await notifee.getInitialNotification())?.notification.id === REMINDER_ID) callback();
  },
};
