import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStore {
  keys(): Promise<string[]>;
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export const deviceStore: KeyValueStore = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? undefined);
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
