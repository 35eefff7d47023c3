import { createStore, delMany, get, keys, set } from 'idb-keyval';

const database = createStore('english-podcast-downloads', 'audio');
const objectUrls = new Map<string, string>();

const keyOf = (userId: string, name: string) => `${userId}/${name}`;

export async function savePodcastFile(userId: string, name: string, url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  await set(keyOf(userId, name), await response.blob(), database);
}

export async function podcastFileUri(userId: string, name: string): Promise<string | undefined> {
  const key = keyOf(userId, name);
  const audio = await get<Blob>(key, database);
  if (!audio) return undefined;
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(audio));
  return objectUrls.get(key);
}

export async function keepOnlyPodcastFiles(userId: string, names: string[]): Promise<void> {
  const kept = names.map((name) => keyOf(userId, name));
  const stored = await keys<string>(database);
  const unwanted = stored.filter((key) => key.startsWith(keyOf(userId, '')) && !kept.includes(key));
  await delMany(unwanted, database);
  for (const key of unwanted) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
  }
}
