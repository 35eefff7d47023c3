import {
  type ActivityKind,
  type ActivityRecords,
  type ActivityValues,
  preferenceOf,
  recordKey,
} from '@english-podcast/core/activity/records';
import type { Position, Preferences } from '@english-podcast/core/wire/activity';
import { create } from 'zustand';
import { userStorage } from '../lib/storage';
import { ActivityLog } from '../services/activityLog';
import { startSyncLoop, type SyncLoop } from '../services/syncLoop';

interface ActivityState {
  records: ActivityRecords;
  /** The device's store refuses to write. The changes are held in memory and written again. */
  cannotSave: boolean;
}

export const useActivity = create<ActivityState>(() => ({ records: {}, cannotSave: false }));

let open: { log: ActivityLog; saving: SyncLoop; syncing: SyncLoop } | undefined;

async function save(log: ActivityLog): Promise<void> {
  const report = (cannotSave: boolean) => open?.log === log && useActivity.setState({ cannotSave });
  try {
    await log.save();
    report(false);
  } catch (error) {
    report(true);
    throw error;
  }
}

export async function openActivity(userId: string): Promise<void> {
  const log: ActivityLog = new ActivityLog(userStorage(userId, 'activity/v1'), () => {
    if (open?.log !== log) return;
    useActivity.setState({ records: log.records });
    // Not on a timer: Android stops timers while the phone is locked.
    save(log).catch(open.saving.request);
  });
  await log.load();
  const syncing: SyncLoop = startSyncLoop(async () => {
    if (await log.sync()) syncing.request();
  });
  open = { log, syncing, saving: startSyncLoop(() => save(log)) };
  useActivity.setState({ records: log.records });
}

export function closeActivity(): void {
  open?.saving.stop();
  open?.syncing.stop();
  // A last try for what the store has refused so far.
  open?.log.save().catch(() => undefined);
  open = undefined;
  useActivity.setState(useActivity.getInitialState());
}

export function syncActivityNow(): void {
  open?.syncing.request();
}

export function putRecord<Kind extends ActivityKind>(
  kind: Kind,
  id: string,
  value: ActivityValues[Kind],
): void {
  const key = recordKey(kind, id);
  if (!open || open.log.records[key]?.value === value) return;
  open.log.put(key, value);
  open.syncing.request();
}

export function saveProgress(contentId: string, position: Position): void {
  open?.log.put(recordKey('progress', contentId), position);
  open?.log.sendProgress(contentId).catch(open.syncing.request);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useActivity(({ records }) => preferenceOf(records, name));
}

export function getPreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return preferenceOf(useActivity.getState().records, name);
}

export function setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void {
  putRecord('setting', name, value);
}
