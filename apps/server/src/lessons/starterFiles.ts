import { lessonDraftSchema, type LessonDraft } from '@english-podcast/core/wire/lessons';
import { packagePath } from '../paths';
import { readStarterYaml } from '../publishing/starterYaml';
import { lessonId } from './library';

export async function readStarterLessons(): Promise<LessonDraft[]> {
  const files = await readStarterYaml(packagePath('content/lessons'), lessonDraftSchema);
  return files.map(({ content }) => content);
}

export const illustrationFile = (lesson: LessonDraft) =>
  packagePath(`content/lessons/${lessonId(lesson)}/illustration.svg`);
export const wordAudioFile = (lesson: LessonDraft, index: number) =>
  packagePath(`content/lessons/${lessonId(lesson)}/audio/${index}.mp3`);
