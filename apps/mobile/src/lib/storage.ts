import { deviceStore, type KeyValueStore } from './deviceStore';

/** One learner's values for one purpose. Every call rejects when the device's store fails. */
export function userStorage(userId: string, area: string): KeyValueStore {
  return within(`user/${userId}/${area}/`);
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const storage = within(`user/${userId}/`);
  await storage.remove(await storage.keys());
}

function within(prefix: string): KeyValueStore {
  const inFull = (key: string) => prefix + key;
  return {
    async keys() {
      const keys = await deviceStore.keys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read: async (keys) => (keys.length > 0 ? deviceStore.read(keys.map(inFull)) : []),
    async write(pairs) {
      if (pairs.length > 0) await deviceStore.write(pairs.map(([key, value]) => [inFull(key), value]));
    },
    async remove(keys) {
      if (keys.length > 0) await deviceStore.remove(keys.map(inFull));
    },
  };
}
