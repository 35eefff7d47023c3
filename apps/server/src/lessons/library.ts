import type { Country } from '@english-podcast/core/countries';
import type { Lesson, LessonDraft } from '@english-podcast/core/wire/lessons';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { lookUp } from '../dictionary/lookUp';
import { storePublicFile } from '../publishing/files';
import { nearestAccent } from '../speech/voices';
import { lessonRows } from './tables';
import { formsOf } from './wordForms';

export interface LessonMedia {
  illustration: { bytes: Buffer; extension: string };
  /** One for each word. */
  audio: Buffer[];
  synthetic: boolean;
}

export const lessonId = ({ country, scene }: LessonDraft) => `${country.toLowerCase()}-${scene}`;

function toLesson({ media }: Context, row: typeof lessonRows.$inferSelect): Lesson {
  return {
    ...row.draft,
    id: row.id,
    voice: row.voice,
    illustrationUrl: media.url(row.illustrationKey),
    words: row.draft.words.map((word, index) => ({
      ...word,
      audioUrl: media.url(row.audioKeys[index]!),
      entry: lookUp(word.word) ?? null,
      forms: formsOf(word.word),
    })),
  };
}

export async function listLessons(context: Context, country?: Country): Promise<Lesson[]> {
  const rows = await context.db
    .select()
    .from(lessonRows)
    .where(country && eq(lessonRows.country, country))
    .orderBy(lessonRows.id);
  return rows.map((row) => toLesson(context, row));
}

function accentOf({ country, recordedAccent }: LessonDraft, synthetic: boolean): Country {
  if (!synthetic) return recordedAccent ?? country;
  return nearestAccent(country) === 'us' ? 'US' : 'UK';
}

/** A lesson replaces the one for its country and scene. */
export async function saveLesson(
  context: Context,
  draft: LessonDraft,
  { illustration, audio, synthetic }: LessonMedia,
) {
  const row = {
    id: lessonId(draft),
    country: draft.country,
    draft,
    voice: { accent: accentOf(draft, synthetic), synthetic },
    illustrationKey: await storePublicFile(context, 'lessons', illustration.bytes, illustration.extension),
    audioKeys: await Promise.all(audio.map((bytes) => storePublicFile(context, 'lessons', bytes, 'mp3'))),
  };
  await context.db.insert(lessonRows).values(row).onConflictDoUpdate({ target: lessonRows.id, set: row });
  return toLesson(context, row);
}
