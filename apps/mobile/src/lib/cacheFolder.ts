import { type Directory, File } from 'expo-file-system';
import { beyondLimit } from './cacheLimit';

export function trimCacheFolder(folder: Directory): void {
  if (!folder.exists) return;
  const files = folder
    .list()
    .filter((file) => file instanceof File)
    .map((file) => ({ file, savedAt: file.lastModified ?? 0, size: file.size }));
  for (const { file } of beyondLimit(files)) file.delete();
}
