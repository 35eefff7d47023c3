import { z } from 'zod';
import { WORD_SOURCES } from '../vocabulary/entry';
import {
  MAX_CHANGES_PER_SYNC,
  MAX_EXAMPLES,
  MAX_FORMS,
  MAX_GLOSS_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REVIEWS,
  MAX_SENTENCE_LENGTH,
  MAX_WORD_LENGTH,
} from '../vocabulary/limits';
import { LAST_STAGE } from '../vocabulary/schedule';
import { timeSchema } from './common';
import { examTagSchema } from './dictionary';
import { exampleSchema } from './subtitles';

const stamp = z.int().min(0);
const stage = z.int().min(0).max(LAST_STAGE);
const shortText = z.string().max(MAX_WORD_LENGTH);

export const reviewSchema = z.object({
  at: stamp,
  correct: z.boolean(),
  stage,
  counted: z.boolean(),
  undone: z.literal(true).optional(),
});

/** The basic fields that any client sends, and then what the app adds to it, all of which is optional. */
export const vocabRecordSchema = z.object({
  id: z.guid(),
  word: shortText.regex(/\S/, 'A word cannot be blank'),
  gloss: z.string().max(MAX_GLOSS_LENGTH).nullish(),
  exampleEn: z.string().max(MAX_SENTENCE_LENGTH).nullish(),
  exampleZh: z.string().max(MAX_SENTENCE_LENGTH).nullish(),
  sourceContentId: shortText.nullish(),
  note: z.string().max(MAX_NOTE_LENGTH).nullish(),
  stage,
  dueAt: timeSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deleted: z.boolean().optional(),

  known: z.boolean().optional(),
  phonetic: shortText.optional(),
  tags: z.array(examTagSchema).max(MAX_FORMS).optional(),
  forms: z.array(shortText).max(MAX_FORMS).optional(),
  source: z.enum(WORD_SOURCES).optional(),
  examples: z
    .array(exampleSchema.extend({ addedAt: stamp }))
    .max(MAX_EXAMPLES)
    .optional(),
  reviews: z.array(reviewSchema).max(MAX_REVIEWS).optional(),
  stamps: z.object({ gloss: stamp, note: stamp, schedule: stamp, deletion: stamp, entry: stamp }).optional(),
});
export type VocabRecord = z.infer<typeof vocabRecordSchema>;

export const syncRequestSchema = z.object({
  changes: z.array(vocabRecordSchema).max(MAX_CHANGES_PER_SYNC),
  cursor: z.string().max(100).nullish(),
  /** False lets the server leave out the records that it stored exactly as this request sent them. */
  echo: z.boolean().optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** A page of what changed after the cursor, and the merged result of each record that was not taken as sent. */
  changes: z.array(vocabRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The server no longer has the history that the cursor names: send the whole book again. */
  historyLost: z.boolean(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
