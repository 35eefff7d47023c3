import { nextOccurrence } from '@english-podcast/core/reminderTime';
import i18next from 'i18next';
import type { Reminders } from './reminders';

const isSupported = 'Notification' in globalThis;

let timer: ReturnType<typeof setTimeout> | undefined;
let tapped: (() => void) | undefined;

function remindDaily(time: string): void {
  clearTimeout(timer);
  timer = setTimeout(
    () => {
      remindDaily(time);
      const body = i18next.t('profile.reminder.body');
      new Notification(i18next.t('profile.reminder.headline'), { body, tag: 'daily-review' }).onclick =
        () => {
          focus();
          tapped?.();
        };
    },
    nextOccurrence(time, Date.now()) - Date.now(),
  );
}

/** With no push server, a browser reminds only while the page is open. */
export const reminders: Reminders = {
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
  },
  schedule: async (time) => remindDaily(time),
  cancel: async () => clearTimeout(timer),
  async onTap(callback) {
    tapped = callback;
  },
};
