import { z } from 'zod';
import { dictionaryEntrySchema, glossarySchema } from './dictionary';

export const wordTimingSchema = z.object({
  text: z.string(),
  startMs: z.int(),
  endMs: z.int(),
  lemma: z.string(),
});
export type WordTiming = z.infer<typeof wordTimingSchema>;

/** One for each result of `tokenize(textEn)`. */
export const tokenSchema = z.object({
  text: z.string(),
  start: z.int(),
  /** A `wordKey`; null for a figure, which cannot be saved or counted. */
  lemma: z.string().nullable(),
  /** Index of the lemma's sense that this sentence uses; absent means the first. */
  sense: z.int().optional(),
  /** The phrasal verb or idiom that this token is part of. */
  phrase: z.string().optional(),
  /** As `sense`, for the phrase. */
  phraseSense: z.int().optional(),
  /** Set on names of people, places and brands, which are not vocabulary to learn. */
  isName: z.literal(true).optional(),
});
export type Token = z.infer<typeof tokenSchema>;

export const subtitleLineSchema = z.object({
  id: z.string(),
  videoId: z.string(),
  index: z.int(),
  startMs: z.int(),
  endMs: z.int(),
  textEn: z.string(),
  /** Absent when the line has no translation yet, and for a free user. */
  textZh: z.string().optional(),
  zhByMachine: z.literal(true).optional(),
  /** Empty, or one for each token. Always empty for a free user. */
  words: z.array(wordTimingSchema),
  tokens: z.array(tokenSchema),
});
export type SubtitleLine = z.infer<typeof subtitleLineSchema>;

/** A sentence as it was met. It is a snapshot, so it outlives a corrected or removed video. */
export const exampleSchema = z.object({
  en: z.string().max(2000),
  zh: z.string().max(2000),
  /** The word or phrase as spoken in `en`. */
  form: z.string().max(200),
  contentId: z.string().max(200).optional(),
  contentType: z.enum(['video', 'podcast', 'lesson']).optional(),
  startMs: z.int().min(0).optional(),
  endMs: z.int().min(0).optional(),
});
export type Example = z.infer<typeof exampleSchema>;

/** A word worth learning from an episode or lesson, with all that the vocabulary book needs to add it. */
export const keyWordSchema = z.object({
  entry: dictionaryEntrySchema,
  sense: z.int().optional(),
  example: exampleSchema,
});
export type KeyWord = z.infer<typeof keyWordSchema>;

export const subtitleTrackSchema = z.object({
  lines: z.array(subtitleLineSchema),
  revision: z.int(),
  /** Empty for a free user, whose taps open the Paywall. */
  glossary: glossarySchema,
});
export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>;
