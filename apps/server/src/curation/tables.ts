import type { CategoryId } from '@english-podcast/core/catalog/categories';
import { bigint, boolean, index, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { DroppedCue } from '../subtitles/draft';
import type { CandidateStatus, EditorChoices, RunState, VideoFacts } from './schemas';

const time = (name: string) => timestamp(name, { withTimezone: true });

export const sources = pgTable('sources', {
  id: text().primaryKey(),
  name: text().notNull(),
  url: text().notNull().unique(),
  categoryId: text('category_id').$type<CategoryId>().notNull(),
  enabled: boolean().notNull().default(false),
  /** The editor's record of who allowed this source's videos to be published. */
  permission: text(),
  scannedAt: time('scanned_at'),
  lastError: text('last_error'),
});
export type Source = typeof sources.$inferSelect;

/** Every video that was judged or added, and what became of it. A published one has its id in the catalogue. */
export const candidates = pgTable(
  'candidates',
  {
    id: text().primaryKey(),
    videoKey: text('video_key').notNull().unique(),
    sourceId: text('source_id').references(() => sources.id, { onDelete: 'set null' }),
    /** Null for a local file. */
    url: text(),
    categoryId: text('category_id').$type<CategoryId>().notNull(),
    title: text().notNull(),
    channel: text(),
    licence: text(),
    status: text().$type<CandidateStatus>().notNull(),
    reason: text().notNull(),
    facts: jsonb().$type<VideoFacts>(),
    score: integer(),
    choices: jsonb().$type<EditorChoices>().notNull().default({}),
    /** The names of the files that the editor sent, which wait in the media folder for the ingest. */
    uploads: jsonb().$type<Partial<Record<UploadField, string>>>().notNull().default({}),
    progress: text(),
    /** Renewed while a server ingests it, so that no other does. */
    heartbeatAt: time('heartbeat_at'),
    droppedCues: jsonb('dropped_cues').$type<DroppedCue[]>().notNull().default([]),
    storedBytes: bigint('stored_bytes', { mode: 'number' }).notNull().default(0),
    judgedAt: time('judged_at').notNull(),
    pickedAt: time('picked_at'),
    /** Where a scan put it, which counts against that day's places whatever happens to it next. */
    pickedAs: text('picked_as').$type<'approved' | 'waiting'>(),
    checkedAt: time('checked_at'),
  },
  (table) => [index().on(table.status, table.judgedAt), index().on(table.categoryId, table.pickedAt)],
);
export type Candidate = typeof candidates.$inferSelect;
export type UploadField = 'video' | 'subtitles' | 'zh' | 'timing' | 'thumbnail';

/** A scan or a removal check, with the lines that it has reported so far. */
export const runs = pgTable('curation_runs', {
  id: text().primaryKey(),
  state: text().$type<RunState>().notNull(),
  lines: text().array().notNull(),
  startedAt: time('started_at').notNull(),
});
