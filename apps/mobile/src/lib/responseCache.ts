import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { trimCacheFolder } from './cacheFolder';

function folderOf(userId: string): Directory {
  return new Directory(Paths.cache, 'responses', userId);
}

/** Files, because a subtitle track can be larger than Android lets AsyncStorage read. */
export function responseCache(userId: string): AsyncStorage {
  const fileOf = async (key: string) =>
    new File(folderOf(userId), await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));
  return {
    async getItem(key) {
      const file = await fileOf(key);
      return file.exists ? file.text() : undefined;
    },
    async setItem(key, value) {
      folderOf(userId).create({ intermediates: true, idempotent: true });
      (await fileOf(key)).write(value);
    },
    removeItem: async (key) => (await fileOf(key)).delete(),
  };
}

export async function trimResponseCache(userId: string): Promise<void> {
  trimCacheFolder(folderOf(userId));
}

export async function eraseResponseCache(userId: string): Promise<void> {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
