import { parseStored } from '@english-podcast/core/storedJson';
import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { beyondLimit } from './cacheLimit';
import { userStorage } from './storage';

interface Label {
  savedAt: number;
  size: number;
}

const answersOf = (userId: string) => userStorage(userId, 'responses');
/** Kept apart, so that trimming reads no answer. */
const labelsOf = (userId: string) => userStorage(userId, 'responseLabels');

async function forget(userId: string, keys: string[]): Promise<void> {
  await answersOf(userId).remove(keys);
  await labelsOf(userId).remove(keys);
}

export function responseCache(userId: string): AsyncStorage {
  return {
    getItem: async (key) => (await answersOf(userId).read([key]))[0],
    async setItem(key, value) {
      const label: Label = { savedAt: Date.now(), size: value.length };
      await Promise.all([
        labelsOf(userId).write([[key, JSON.stringify(label)]]),
        answersOf(userId).write([[key, value]]),
      ]);
    },
    removeItem: (key) => forget(userId, [key]),
  };
}

export async function trimResponseCache(userId: string): Promise<void> {
  const keys = await answersOf(userId).keys();
  const labels = await labelsOf(userId).read(keys);
  const answers = keys.map((key, index) => ({
    key,
    savedAt: 0,
    size: 0,
    ...parseStored<Label>(labels[index], ({ savedAt }) => savedAt),
  }));
  const oldest = beyondLimit(answers).map(({ key }) => key);
  await forget(userId, oldest);
}

export async function eraseResponseCache(userId: string): Promise<void> {
  await forget(userId, await answersOf(userId).keys());
}
