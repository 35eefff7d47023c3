import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { VIDEO_LEVELS } from '@english-podcast/core/levels';
import { timeSchema } from '@english-podcast/core/wire/common';
import { z } from 'zod';
import { webAddressSchema } from './platform/addresses';

export const line = (max: number) =>
  z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(max)
    .regex(/^\P{Cc}*$/u, 'must be one line of text');
const categoryId = z.enum(CATEGORY_IDS);

export const idParamsSchema = z.object({ id: line(200) });

export const pageQuerySchema = z.object({
  categoryId: categoryId.optional(),
  cursor: z.coerce.number().int().min(0).max(1e9).default(0),
});

export const newSourceSchema = z.object({
  name: line(100),
  url: webAddressSchema,
  categoryId,
  enabled: z.boolean().default(true),
  permission: line(500).nullable().default(null),
});

export const sourceChangeSchema = z
  .strictObject({ name: line(100), categoryId, enabled: z.boolean(), permission: line(500).nullable() })
  .partial();

export const sourceSchema = z.object({
  ...newSourceSchema.shape,
  id: z.string(),
  scannedAt: z.date().nullable(),
  lastError: z.string().nullable(),
});
export type SourceView = z.infer<typeof sourceSchema>;

/** What an editor may say about a video, when adding or approving it or later. */
export const choicesSchema = z
  .strictObject({
    categoryId,
    title: line(300),
    titleZh: line(300),
    reason: line(200),
    reasonZh: line(200),
    level: z.enum(VIDEO_LEVELS),
    channel: line(200),
    licence: line(500),
    credit: line(500),
    publishAt: timeSchema.regex(/^2/, 'is not in a likely year'),
  })
  .partial();
export type EditorChoices = z.infer<typeof choicesSchema>;

export const additionSchema = choicesSchema.extend({ categoryId, url: webAddressSchema.optional() });

export const videoEditSchema = choicesSchema
  .omit({ channel: true, licence: true, credit: true })
  .extend({ level: z.enum(VIDEO_LEVELS).nullable().optional() });

const factsSchema = z.object({
  durationSec: z.number(),
  captions: z.enum(['people', 'automatic', 'none']),
  hasChinese: z.boolean(),
  hasWordTimes: z.boolean(),
  level: z.enum(VIDEO_LEVELS).optional(),
  /** Words for each minute of the whole video, silences included. */
  density: z.number().optional(),
});
export type VideoFacts = z.infer<typeof factsSchema>;

export const candidateStatusSchema = z.enum([
  'deferred',
  'dropped',
  'shortlisted',
  'outscored',
  'waiting',
  'rejected',
  'approved',
  'failed',
  'published',
  'removed',
]);
export type CandidateStatus = z.infer<typeof candidateStatusSchema>;

const droppedCuesSchema = z.array(
  z.object({
    startMs: z.int(),
    text: z.string(),
    reason: z.enum(['no speech near it', 'on-screen text', 'no words']),
  }),
);

export const candidateSchema = z.object({
  id: z.string(),
  status: candidateStatusSchema,
  reason: z.string(),
  categoryId,
  title: z.string(),
  channel: z.string().nullable(),
  url: z.string().nullable(),
  licence: z.string().nullable(),
  facts: factsSchema.nullable(),
  score: z.int().nullable(),
  progress: z.string().nullable(),
  droppedCues: droppedCuesSchema,
  judgedAt: z.date(),
});
export type CandidateView = z.infer<typeof candidateSchema>;

export const runSchema = z.object({
  id: z.string(),
  state: z.enum(['running', 'done', 'failed']),
  lines: z.array(z.string()),
});
export type RunView = z.infer<typeof runSchema>;
export type RunState = RunView['state'];

export const editorVideoSchema = z.object({
  id: z.string(),
  state: z.enum(['published', 'scheduled', 'withdrawn', 'removed']),
  categoryId,
  title: z.string(),
  level: z.enum(VIDEO_LEVELS),
  curatedAt: timeSchema,
  revision: z.int(),
});
export type EditorVideo = z.infer<typeof editorVideoSchema>;

export const revisionSchema = z.object({ revision: z.int(), lineCount: z.int(), dropped: droppedCuesSchema });
export type Revision = z.infer<typeof revisionSchema>;

export const overviewSchema = z.object({
  categories: z.array(
    z.object({
      categoryId,
      daysSinceLastPick: z.int().nullable(),
      waiting: z.int(),
      enabledSources: z.int(),
    }),
  ),
  failingSources: z.array(sourceSchema),
  storedBytes: z.number(),
  budgetBytes: z.number(),
});
export type Overview = z.infer<typeof overviewSchema>;
