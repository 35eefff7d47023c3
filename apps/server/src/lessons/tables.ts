import type { Lesson, LessonDraft } from '@english-podcast/core/wire/lessons';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const lessonRows = pgTable('lessons', {
  id: text().primaryKey(),
  country: text().notNull(),
  draft: jsonb().$type<LessonDraft>().notNull(),
  voice: jsonb().$type<Lesson['voice']>().notNull(),
  illustrationKey: text('illustration_key').notNull(),
  /** One for each of the draft's words. */
  audioKeys: jsonb('audio_keys').$type<string[]>().notNull(),
});
