import { patternDraftSchema, type PatternDraft } from '@english-podcast/core/wire/patterns';
import { packagePath } from '../paths';
import { readStarterYaml } from '../publishing/starterYaml';

export async function readStarterPatterns(): Promise<PatternDraft[]> {
  const files = await readStarterYaml(packagePath('content/patterns'), patternDraftSchema.array());
  return files.flatMap(({ content }) => content);
}

export const patternAudioFile = (number: number) => packagePath(`content/patterns/audio/${number}.mp3`);
