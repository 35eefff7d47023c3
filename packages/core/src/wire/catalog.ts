import { z } from 'zod';
import { CATEGORY_IDS } from '../catalog/categories';
import { MAX_PAGE_VIDEOS, MAX_QUERY_LENGTH, VIDEO_LENGTHS } from '../catalog/filters';
import { LEARNER_LEVELS, VIDEO_LEVELS } from '../levels';
import { timeSchema } from './common';

export const videoIdSchema = z.string().regex(/^[\w.-]{1,100}$/, 'is not a video id');

export const categorySchema = z.object({
  id: z.enum(CATEGORY_IDS),
  nameEn: z.string(),
  nameZh: z.string(),
  order: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

const marksSchema = z.array(z.tuple([z.int(), z.int()]));

/** The line in which a video says what was searched for. */
export const transcriptHitSchema = z.object({
  startMs: z.int(),
  endMs: z.int(),
  textEn: z.string(),
  /** Absent for a free user. */
  textZh: z.string().optional(),
  /** The start and end offsets of the matching words. */
  marksEn: marksSchema,
  marksZh: marksSchema,
});
export type TranscriptHit = z.infer<typeof transcriptHitSchema>;

export const personalLabelsSchema = z.object({
  /** The share of the spoken words that this learner knows. */
  knownPercent: z.int(),
  dueCount: z.int(),
  /** The first few of the due words. */
  dueWords: z.array(z.string()),
});
export type PersonalLabels = z.infer<typeof personalLabelsSchema>;

export const videoItemSchema = z.object({
  id: z.string(),
  categoryId: z.enum(CATEGORY_IDS),
  platformVideoId: z.string(),
  title: z.string(),
  /** Empty until the title has been translated; likewise the reasons. */
  titleZh: z.string(),
  titleZhByMachine: z.boolean(),
  reason: z.string(),
  reasonZh: z.string(),
  channel: z.string(),
  durationSec: z.int(),
  thumbnailUrl: z.string(),
  publishedAt: z.string(),
  curatedAt: z.string(),
  level: z.enum(VIDEO_LEVELS),
  wordsPerMinute: z.int().nullable(),
  licence: z.string(),
  credit: z.string(),
  sourceUrl: z.string().nullable(),
  subtitleRevision: z.int(),
  /** One of the talks that ship with the server, which all have synthetic voices. */
  isStarter: z.boolean(),
  /** Some of the Chinese lines are machine-made and no editor has corrected them. */
  zhByMachine: z.boolean(),
  forMe: personalLabelsSchema,
  hit: transcriptHitSchema.optional(),
});
export type VideoItem = z.infer<typeof videoItemSchema>;

function commaList<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item).max(MAX_PAGE_VIDEOS));
}

export const viewerQuerySchema = z.object({
  learnerLevel: z.enum(LEARNER_LEVELS).optional().describe("Defaults to the account's setting"),
  dueBefore: timeSchema.optional().describe("The learner's coming local midnight"),
});
export type ViewerQuery = z.infer<typeof viewerQuerySchema>;

const pageQuerySchema = viewerQuerySchema.extend({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_VIDEOS).optional(),
});

export const videoQuerySchema = pageQuerySchema.extend({
  categoryId: z.enum(CATEGORY_IDS).optional(),
  q: z.string().max(MAX_QUERY_LENGTH).optional().describe('English or Chinese, in titles and transcripts'),
  level: commaList(z.enum(VIDEO_LEVELS)).optional().describe('One level, or several with commas'),
  length: z.enum(VIDEO_LENGTHS).optional(),
  ids: commaList(videoIdSchema).optional().describe('Only these videos, with commas'),
  unwatched: z.stringbool().optional(),
  justRight: z.stringbool().optional(),
  withDueWords: z.stringbool().optional(),
});
export type VideoQuery = z.infer<typeof videoQuerySchema>;

export const wordVideosQuerySchema = pageQuerySchema.extend({ exclude: videoIdSchema.optional() });

export const keyWordsQuerySchema = viewerQuerySchema.pick({ learnerLevel: true }).extend({
  capture: z.stringbool().optional().describe('The few words to add to the book after watching'),
});

export const playbackSchema = z.object({ url: z.string() });
