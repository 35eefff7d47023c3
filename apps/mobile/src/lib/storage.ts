import { deviceStore, type KeyValueStore } from './deviceStore';

/** A write that was under way when an account was deleted must not put anything back. */
const erasedUsers = new Set<string>();

/** One learner's values for one purpose. Every call rejects when the device's store fails. */
export function userStorage(userId: string, area: string): KeyValueStore {
  return within(userId, `${area}/`);
}

/** Every learner who has left values on this device. */
export async function storedUserIds(): Promise<string[]> {
  const keys = await deviceStore.keys();
  return [...new Set(keys.flatMap((key) => /^user\/([^/]+)\//.exec(key)?.[1] ?? []))];
}

/** A server that is restored from a backup can bring an erased account back. */
export function reopenUserStorage(userId: string): void {
  erasedUsers.delete(userId);
}

export async function eraseUserStorage(userId: string): Promise<void> {
  erasedUsers.add(userId);
  const storage = within(userId, '');
  await storage.remove(await storage.keys());
}

function within(userId: string, path: string): KeyValueStore {
  const prefix = `user/${userId}/${path}`;
  const inFull = (key: string) => prefix + key;
  return {
    async keys() {
      const keys = await deviceStore.keys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read: async (keys) => (keys.length > 0 ? deviceStore.read(keys.map(inFull)) : []),
    async write(pairs) {
      if (pairs.length === 0 || erasedUsers.has(userId)) return;
      await deviceStore.write(pairs.map(([key, value]) => [inFull(key), value]));
    },
    async remove(keys) {
      if (keys.length > 0) await deviceStore.remove(keys.map(inFull));
    },
  };
}
