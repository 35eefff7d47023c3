import { listen, phone } from './phone';

/** Stands in for the native half only. What the app sends goes through notifee's own validators. */
export function notifeeStandIn() {
  const library = (file) => require(`@notifee/react-native/dist/${file}`);
  const { AuthorizationStatus, EventType } = library('types/Notification');
  const isAndroid = require('react-native').Platform.OS === 'android';

  async function getNotificationSettings() {
    const statuses = {
      unasked: isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED,
      allowed: AuthorizationStatus.AUTHORIZED,
      denied: AuthorizationStatus.DENIED,
    };
    return { authorizationStatus: statuses[phone.notifications.status] };
  }

  const notifee = {
    getNotificationSettings,
    isChannelBlocked: async () => false,
    async requestPermission() {
      phone.notifications.asked += 1;
      if (phone.notifications.status === 'unasked') phone.notifications.status = phone.notifications.answer;
      return getNotificationSettings();
    },
    createChannel: async (channel) => library('validators/validateAndroidChannel').default(channel).id,
    async createTriggerNotification(notification, trigger) {
      phone.notifications.scheduled.set(notification.id, {
        notification: library('validators/validateNotification').default(notification),
        trigger: library('validators/validateTrigger').default(trigger),
      });
    },
    cancelNotification: async (id) => void phone.notifications.scheduled.delete(id),
    async openNotificationSettings() {
      if (isAndroid) phone.openedSettings += 1;
    },
    onForegroundEvent(observer) {
      const press = (notification) => observer({ type: EventType.PRESS, detail: { notification } });
      const { launchedBy } = phone.notifications;
      // iOS hands over the tap that launched the app as an event, a second late.
      if (launchedBy && !isAndroid) setTimeout(() => press(launchedBy), 1000);
      return listen('foregroundTap', press);
    },
    onBackgroundEvent: (observer) =>
      void listen('backgroundTap', (notification) =>
        observer({ type: EventType.PRESS, detail: { notification } }),
      ),
    getInitialNotification: async () =>
      phone.notifications.launchedBy ? { notification: phone.notifications.launchedBy } : null,
  };
  return { __esModule: true, default: notifee, AuthorizationStatus, EventType, ...library('types/Trigger') };
}
