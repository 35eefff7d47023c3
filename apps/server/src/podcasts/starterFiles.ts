import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { podcastScriptSchema, type PodcastScript } from '@english-podcast/core/wire/podcasts';
import { packagePath } from '../paths';
import type { Language } from './recording';

/** The first scripts ship with their audio. The daily job speaks the others. */
export const RECORDED_SCRIPTS = 7;

export interface StarterScript extends PodcastScript {
  name: string;
}

export async function readStarterScripts(): Promise<StarterScript[]> {
  const { parse } = await import('yaml');
  const folder = packagePath('content/podcasts/scripts');
  const files = (await readdir(folder)).filter((file) => file.endsWith('.yaml')).sort();
  return Promise.all(
    files.map(async (file) => ({
      ...podcastScriptSchema.parse(parse(await readFile(join(folder, file), 'utf8'))),
      name: basename(file, '.yaml'),
    })),
  );
}

export const passAudioFile = (name: string, language: Language) =>
  packagePath(`content/podcasts/audio/${name}/${language}.mp3`);
export const lineTimesFile = (name: string) => packagePath(`content/podcasts/audio/${name}/timings.json`);
