import { basename } from 'node:path';
import { podcastScriptSchema, type PodcastScript } from '@english-podcast/core/wire/podcasts';
import { packagePath } from '../paths';
import { readStarterYaml } from '../publishing/starterYaml';
import type { Language } from './recording';

/** The first scripts ship with their audio. The daily job speaks the others. */
export const RECORDED_SCRIPTS = 7;

export interface StarterScript extends PodcastScript {
  name: string;
}

export async function readStarterScripts(): Promise<StarterScript[]> {
  const files = await readStarterYaml(packagePath('content/podcasts/scripts'), podcastScriptSchema);
  return files.map(({ name, content }) => ({ ...content, name: basename(name, '.yaml') }));
}

export const passAudioFile = (name: string, language: Language) =>
  packagePath(`content/podcasts/audio/${name}/${language}.mp3`);
export const lineTimesFile = (name: string) => packagePath(`content/podcasts/audio/${name}/timings.json`);
