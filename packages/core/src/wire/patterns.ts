import { z } from 'zod';
import { chineseTextSchema, englishTextSchema, sentencePairSchema } from './bilingual';
import { dateSchema } from './date';

/** A pattern as an editor writes it. */
export const patternDraftSchema = z.object({
  number: z.int().min(1).max(9999),
  phrase: englishTextSchema,
  /** The full sentence that the recording says, and the learner shadows. */
  spoken: englishTextSchema,
  spokenZh: chineseTextSchema,
  pronunciation: chineseTextSchema,
  shadowing: chineseTextSchema,
  literal: chineseTextSchema,
  situation: chineseTextSchema,
  emotion: chineseTextSchema,
  examples: z.array(sentencePairSchema).min(3).max(4),
  releasedOn: dateSchema.optional(),
});
export type PatternDraft = z.infer<typeof patternDraftSchema>;

export const patternSchema = patternDraftSchema.extend({
  id: z.string(),
  pronunciationAudioUrl: z.string(),
  releasedOn: dateSchema,
});
export type Pattern = z.infer<typeof patternSchema>;
