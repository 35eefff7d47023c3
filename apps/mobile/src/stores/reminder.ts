import { preferenceOf } from '@english-podcast/core/activity/records';
import i18next from 'i18next';
import { create } from 'zustand';
import { userStorage } from '../lib/storage';
import { reminders } from '../services/reminders';
import { startSyncLoop } from '../services/syncLoop';
import { getPreference, useActivity } from './activity';

interface ReminderState {
  /** Made on each device, since the permission is the device's. Undefined until the learner has made it. */
  choice?: 'on' | 'off';
  /** Undefined until the system has said. */
  isAllowed?: boolean;
  /** A reminder was tapped, and the review has yet to open. */
  wasTapped: boolean;
}

const KEY = 'choice';
const storageOf = (userId: string) => userStorage(userId, 'reminder/v1');

export const useReminder = create<ReminderState>(() => ({ wasTapped: false }));

let open: { userId: string; reschedule(): void; stop(): void } | undefined;

export function listenForReminderTaps(): void {
  void reminders.onTap(() => useReminder.setState({ wasTapped: true }));
}

export function acknowledgeReminderTap(): void {
  useReminder.setState({ wasTapped: false });
}

async function keepChoice(choice: 'on' | 'off'): Promise<void> {
  const target = open;
  if (!target) return;
  await storageOf(target.userId).write([[KEY, choice]]);
  if (open === target) useReminder.setState({ choice });
}

async function applyChoice(): Promise<void> {
  const isAllowed = await reminders.isAllowed();
  useReminder.setState({ isAllowed });
  const isWanted = () => open !== undefined && useReminder.getState().choice !== 'off';
  if (isAllowed && isWanted()) await reminders.schedule(getPreference('reminderTime'));
  // Asked again, since the learner may have signed out meanwhile.
  if (!isAllowed || !isWanted()) await reminders.cancel();
  // Older Androids allow it unasked. Noting that lets a later refusal be told from a question never put.
  else if (!useReminder.getState().choice) await keepChoice('on');
}

/** Keeps the device's reminder in step with the time, the language, the permission and the time zone. */
export async function openReminder(userId: string): Promise<void> {
  const [choice] = await storageOf(userId).read([KEY]);
  useReminder.setState({ choice: choice as ReminderState['choice'] });
  const loop = startSyncLoop(applyChoice);
  const stopWatchingTime = useActivity.subscribe((now, before) => {
    if (preferenceOf(now.records, 'reminderTime') !== preferenceOf(before.records, 'reminderTime'))
      loop.request();
  });
  i18next.on('languageChanged', loop.request);
  open = {
    userId,
    reschedule: loop.request,
    stop() {
      loop.stop();
      stopWatchingTime();
      i18next.off('languageChanged', loop.request);
    },
  };
}

export function closeReminder(): void {
  open?.stop();
  open = undefined;
  useReminder.setState(useReminder.getInitialState(), true);
  void reminders.cancel();
}

/** Turning it on asks for the permission. Rejects when the choice cannot be stored. */
export async function chooseReminder(choice: 'on' | 'off'): Promise<void> {
  if (choice === 'on') await reminders.requestPermission();
  useReminder.setState({ isAllowed: await reminders.isAllowed() });
  await keepChoice(choice);
  open?.reschedule();
}
