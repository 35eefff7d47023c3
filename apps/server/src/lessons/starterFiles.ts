import { readdir, readFile } from 'node:fs/promises';
import { lessonDraftSchema, type LessonDraft } from '@english-podcast/core/wire/lessons';
import { packagePath } from '../paths';
import { lessonId } from './library';

export async function readStarterLessons(): Promise<LessonDraft[]> {
  const { parse } = await import('yaml');
  const folders = await readdir(packagePath('content/lessons'), { withFileTypes: true });
  const texts = await Promise.all(
    folders
      .filter((folder) => folder.isDirectory())
      .map(({ name }) => readFile(packagePath(`content/lessons/${name}/lesson.yaml`), 'utf8')),
  );
  return texts.map((text) => lessonDraftSchema.parse(parse(text)));
}

export const illustrationFile = (lesson: LessonDraft) =>
  packagePath(`content/lessons/${lessonId(lesson)}/illustration.svg`);
export const wordAudioFile = (lesson: LessonDraft, index: number) =>
  packagePath(`content/lessons/${lessonId(lesson)}/audio/${index}.mp3`);
