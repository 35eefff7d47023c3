import type { CategoryId } from '@english-podcast/core/catalog/categories';
import type { VideoLevel } from '@english-podcast/core/levels';
import type { KeyWord, SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 }).notNull();

export const videos = pgTable(
  'videos',
  {
    id: text().primaryKey(),
    status: text().$type<'live' | 'withdrawn' | 'removed'>().notNull().default('live'),
    /** Rises with every change to the video or its track, so a server can tell that its cached copy is old. */
    version: integer().notNull().default(1),
    categoryId: text('category_id').$type<CategoryId>().notNull(),
    platformVideoId: text('platform_video_id').notNull(),
    title: text().notNull(),
    titleZh: text('title_zh').notNull().default(''),
    titleZhByMachine: boolean('title_zh_by_machine').notNull().default(false),
    reason: text().notNull().default(''),
    reasonZh: text('reason_zh').notNull().default(''),
    channel: text().notNull(),
    durationSec: integer('duration_sec').notNull(),
    mediaKey: text('media_key').notNull(),
    thumbnailKey: text('thumbnail_key').notNull(),
    publishedAt: moment('published_at'),
    /** Learners see the video from this moment on. */
    curatedAt: moment('curated_at'),
    assessedLevel: text('assessed_level').$type<VideoLevel>().notNull(),
    levelOverride: text('level_override').$type<VideoLevel>(),
    level: text()
      .$type<VideoLevel>()
      .notNull()
      .generatedAlwaysAs((): SQL => sql`coalesce(level_override, assessed_level)`),
    wordsPerMinute: integer('words_per_minute'),
    licence: text().notNull(),
    credit: text().notNull(),
    sourceUrl: text('source_url'),
    subtitleRevision: integer('subtitle_revision').notNull().default(1),
    isStarter: boolean('is_starter').notNull().default(false),
    zhByMachine: boolean('zh_by_machine').notNull().default(false),
  },
  (table) => [
    index('videos_by_pick').on(table.curatedAt, table.id),
    index('videos_by_category').on(table.categoryId, table.curatedAt, table.id),
    index('videos_by_level').on(table.level, table.curatedAt, table.id),
  ],
);
export type VideoRow = typeof videos.$inferSelect;

const videoColumn = () =>
  text('video_id')
    .notNull()
    .references(() => videos.id, { onDelete: 'cascade' });

/** See `packProfile`. */
export const videoProfiles = pgTable('video_profiles', {
  videoId: videoColumn().primaryKey(),
  profile: bytes().notNull(),
});

/** The bulky half of a track, kept apart so that a search reads only narrow rows. */
export const videoTracks = pgTable('video_tracks', {
  videoId: videoColumn().primaryKey(),
  /** One for each line. */
  annotations: json().$type<Pick<SubtitleLine, 'tokens' | 'words'>[]>().notNull(),
  keyWords: json('key_words').$type<KeyWord[]>().notNull(),
});

export const videoLines = pgTable(
  'video_lines',
  {
    videoId: videoColumn(),
    index: integer().notNull(),
    startMs: integer('start_ms').notNull(),
    endMs: integer('end_ms').notNull(),
    textEn: text('text_en').notNull(),
    textZh: text('text_zh'),
    zhByMachine: boolean('zh_by_machine').notNull(),
    /** See `searchTextOf`. */
    searchText: text('search_text').notNull(),
  },
  (table) => [primaryKey({ columns: [table.videoId, table.index] })],
);

export const videoTerms = pgTable(
  'video_terms',
  {
    videoId: videoColumn().primaryKey(),
    /** A copy of the video's, so that a search can order its matches before it reads any video. */
    pickedAt: moment('picked_at'),
    inTitle: integer('in_title').array().notNull(),
    inTranscript: integer('in_transcript').array().notNull(),
  },
  // A pending list would make writes quicker, but every search would have to read it through.
  (table) => [
    index('video_terms_in_title').using('gin', table.inTitle).with({ fastupdate: 'off' }),
    index('video_terms_in_transcript').using('gin', table.inTranscript).with({ fastupdate: 'off' }),
  ],
);
