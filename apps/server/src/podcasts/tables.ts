import type { PodcastScript } from '@english-podcast/core/wire/podcasts';
import { boolean, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { TimeRange } from '../speech/utterance';
import type { Language } from './recording';

export const episodeRows = pgTable('podcast_episodes', {
  date: date().primaryKey(),
  /** Changes with the audio, so that a download or a saved position never meets another recording. */
  id: text().notNull().unique(),
  script: jsonb().$type<PodcastScript>().notNull(),
  passes: jsonb().$type<Record<Language, { durationMs: number; times: TimeRange[] }>>().notNull(),
  synthetic: boolean().notNull(),
  /** The name of the starter script that it speaks, if any. */
  starter: text(),
});
export type EpisodeRow = typeof episodeRows.$inferSelect;
