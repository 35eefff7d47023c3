import { z } from 'zod';
import { chineseTextSchema, englishTextSchema, respellingsSchema, sentencePairSchema } from './bilingual';
import { dateSchema } from './date';
import { patternSchema } from './patterns';
import { keyWordSchema } from './subtitles';

/** A is a woman's voice and B a man's. */
const speakerSchema = z.enum(['A', 'B']);

export const podcastScriptSchema = z.object({
  title: englishTextSchema,
  titleZh: chineseTextSchema,
  /** Numbers of the patterns that the dialogue uses. */
  patterns: z.array(z.int().min(1).max(9999)).max(20).default([]),
  lines: z
    .array(sentencePairSchema.extend({ speaker: speakerSchema, say: respellingsSchema.optional() }))
    .min(2)
    .max(40),
});
export type PodcastScript = z.infer<typeof podcastScriptSchema>;

export const transcriptLineSchema = z.object({
  speaker: speakerSchema,
  text: z.string(),
  /** Counted from the start of a pass in this language. */
  startMs: z.int(),
  endMs: z.int(),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

export const podcastPassSchema = z.object({
  /** 1 to 5. */
  index: z.int(),
  language: z.enum(['en', 'zh']),
  /** Counted from the start of `audioUrl`. Each pass starts where the one before ends. */
  startMs: z.int(),
  endMs: z.int(),
});
export type PodcastPass = z.infer<typeof podcastPassSchema>;

export const podcastEpisodeSchema = z.object({
  id: z.string(),
  date: dateSchema,
  title: z.string(),
  titleZh: z.string(),
  audioEnUrl: z.string(),
  audioZhUrl: z.string(),
  /** One line of the dialogue on each line. */
  transcriptEn: z.string(),
  transcriptZh: z.string(),
  lines: z.object({ en: z.array(transcriptLineSchema), zh: z.array(transcriptLineSchema) }),
  /** One MP3 file that holds all of `passes`. */
  audioUrl: z.string(),
  durationMs: z.int(),
  /** EN, EN, EN, ZH, EN. A free user gets the first four, at the same offsets. */
  passes: z.array(podcastPassSchema),
  patterns: z.array(patternSchema.pick({ id: true, number: true, phrase: true })),
  keyWords: z.array(keyWordSchema),
  syntheticVoices: z.boolean(),
});
export type PodcastEpisode = z.infer<typeof podcastEpisodeSchema>;

const lineTimesSchema = z.array(z.tuple([z.int().min(0), z.int().min(0)]));

/** An episode as an editor publishes it. */
export const podcastDraftSchema = podcastScriptSchema.extend({
  date: dateSchema,
  /** With uploaded recordings: each line's start and end in milliseconds. */
  times: z.object({ en: lineTimesSchema, zh: lineTimesSchema }).optional(),
});
export type PodcastDraft = z.infer<typeof podcastDraftSchema>;
