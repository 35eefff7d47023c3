import type { PatternDraft } from '@english-podcast/core/wire/patterns';
import { date, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const patternRows = pgTable('patterns', {
  number: integer().primaryKey(),
  releasedOn: date('released_on').notNull(),
  draft: jsonb().$type<PatternDraft>().notNull(),
  audioKey: text('audio_key').notNull(),
});
