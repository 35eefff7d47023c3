import { z } from 'zod';
import { WORD_SOURCES } from '../vocabulary/entry';
import { WORD_LIST_FORMATS } from '../wordlists/wordList';
import { examTagSchema } from './dictionary';
import { exampleSchema } from './subtitles';
import { reviewSchema } from './vocabulary';

const draftSchema = z.object({
  word: z.string(),
  gloss: z.string(),
  source: z.enum(WORD_SOURCES),
  phonetic: z.string().optional(),
  tags: z.array(examTagSchema).optional(),
  forms: z.array(z.string()).optional(),
  examples: z.array(exampleSchema).optional(),
  note: z.string().optional(),
  stage: z.int().optional(),
  dueAt: z.int().optional(),
  createdAt: z.int().optional(),
  reviews: z.array(reviewSchema).optional(),
  sourceContentId: z.string().optional(),
});

/** A file's words as lemmas, completed from the dictionary. Nothing has been saved. */
export const parsedWordListSchema = z.object({
  format: z.enum(WORD_LIST_FORMATS),
  rows: z.array(z.object({ line: z.int(), draft: draftSchema })),
  skipped: z.array(z.object({ line: z.int(), text: z.string(), reason: z.enum(['notAWord', 'noMeaning']) })),
});
export type ParsedWordList = z.infer<typeof parsedWordListSchema>;
