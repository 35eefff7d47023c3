import { parseStored } from '@english-podcast/core/storedJson';
import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { mediaUrl } from '../lib/serverAddress';
import { userStorage } from '../lib/storage';
import { keepOnlyPodcastFiles, podcastFileUri, savePodcastFile } from './podcastFiles';

export const KEPT_DOWNLOADS = 7;

export interface Download {
  episode: PodcastEpisode;
  /** The audio on this device. */
  uri: string;
}

const KEY = 'episodes';
const storageOf = (userId: string) => userStorage(userId, 'downloads/v1');

/** The free and the Pro audio of one episode differ in their number of passes. */
const fileNameOf = ({ id, passes }: PodcastEpisode) => `${id}-${passes.length}.mp3`;

async function readEpisodes(userId: string): Promise<PodcastEpisode[]> {
  const [stored] = await storageOf(userId).read([KEY]);
  return parseStored<PodcastEpisode[]>(stored, Array.isArray) ?? [];
}

async function keepEpisodes(userId: string, episodes: PodcastEpisode[]): Promise<void> {
  await storageOf(userId).write([[KEY, JSON.stringify(episodes)]]);
  // Read back: a download that ends after its account was deleted is not listed, and its file must go too.
  await keepOnlyPodcastFiles(userId, (await readEpisodes(userId)).map(fileNameOf));
}

/** Latest download first. */
export async function listDownloads(userId: string): Promise<Download[]> {
  const downloads: Download[] = [];
  for (const episode of await readEpisodes(userId)) {
    const uri = await podcastFileUri(userId, fileNameOf(episode));
    if (uri) downloads.push({ episode, uri });
  }
  return downloads;
}

/** The episode is listed only once all of its audio has arrived. */
export async function addDownload(userId: string, episode: PodcastEpisode): Promise<void> {
  await savePodcastFile(userId, fileNameOf(episode), mediaUrl(episode.audioUrl));
  const others = (await readEpisodes(userId)).filter(({ id }) => id !== episode.id);
  await keepEpisodes(userId, [episode, ...others].slice(0, KEPT_DOWNLOADS));
}

export async function removeDownload(userId: string, episodeId: string): Promise<void> {
  const others = (await readEpisodes(userId)).filter(({ id }) => id !== episodeId);
  await keepEpisodes(userId, others);
}

/** The list itself goes with the rest of the learner's storage. */
export function eraseDownloads(userId: string): Promise<void> {
  return keepOnlyPodcastFiles(userId, []);
}
