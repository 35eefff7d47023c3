import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it likes.
const folderOf = (userId: string) => new Directory(Paths.document, 'podcasts', userId);

export async function savePodcastFile(userId: string, name: string, url: string): Promise<void> {
  const folder = folderOf(userId);
  folder.create({ intermediates: true, idempotent: true });
  await File.downloadFileAsync(url, new File(folder, name), { idempotent: true });
}

export async function podcastFileUri(userId: string, name: string): Promise<string | undefined> {
  const file = new File(folderOf(userId), name);
  return file.exists ? file.uri : undefined;
}

export async function keepOnlyPodcastFiles(userId: string, names: string[]): Promise<void> {
  const folder = folderOf(userId);
  if (!folder.exists) return;
  for (const file of folder.list()) {
    if (!names.includes(file.name)) file.delete();
  }
}
