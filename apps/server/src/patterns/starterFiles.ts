import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { patternDraftSchema, type PatternDraft } from '@english-podcast/core/wire/patterns';
import { packagePath } from '../paths';

export async function readStarterPatterns(): Promise<PatternDraft[]> {
  const { parse } = await import('yaml');
  const folder = packagePath('content/patterns');
  const names = (await readdir(folder)).filter((name) => name.endsWith('.yaml')).sort();
  const texts = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return texts.flatMap((text) => patternDraftSchema.array().parse(parse(text)));
}

export const patternAudioFile = (number: number) => packagePath(`content/patterns/audio/${number}.mp3`);
