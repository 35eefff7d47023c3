import { z } from 'zod';
import { MAX_LOOK_UP_WORDS } from '../text/limits';
import { EXAM_TAGS } from '../words/examTags';

export const examTagSchema = z.enum(EXAM_TAGS);
export type ExamTag = z.infer<typeof examTagSchema>;

export const senseSchema = z.object({
  /** "n.", "v.", "adj.", "phr." and so on; empty when the source gives none. */
  pos: z.string(),
  zh: z.string(),
});
export type Sense = z.infer<typeof senseSchema>;

export const dictionaryEntrySchema = z.object({
  headword: z.string(),
  /** IPA without slashes; empty when none is known. */
  phonetic: z.string(),
  /** The everyday senses on one line. */
  gloss: z.string(),
  senses: z.array(senseSchema),
  tags: z.array(examTagSchema),
  forms: z.array(z.string()),
  /** See `levelKnowsBand`. */
  band: z.int(),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

/** Entries by the lemmas and phrases that tokens name. */
export const glossarySchema = z.record(z.string(), dictionaryEntrySchema);
export type Glossary = z.infer<typeof glossarySchema>;

export const lookUpRequestSchema = z.object({ words: z.array(z.string().max(2000)).max(MAX_LOOK_UP_WORDS) });

/** One item for each word asked, in the same order. */
export const lookUpResponseSchema = z.object({
  items: z.array(z.object({ word: z.string(), entry: dictionaryEntrySchema.nullable() })),
});
export type LookUpResponse = z.infer<typeof lookUpResponseSchema>;
