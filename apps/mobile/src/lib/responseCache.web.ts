import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { userStorage } from './storage';

const storageOf = (userId: string) => userStorage(userId, 'responses');

export function responseCache(userId: string): AsyncStorage {
  const storage = storageOf(userId);
  return {
    getItem: async (key) => (await storage.read([key]))[0],
    setItem: (key, value) => storage.write([[key, value]]),
    removeItem: (key) => storage.remove([key]),
  };
}

export async function eraseResponseCache(userId: string): Promise<void> {
  const storage = storageOf(userId);
  await storage.remove(await storage.keys());
}
