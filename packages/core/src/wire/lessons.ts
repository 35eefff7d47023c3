import { z } from 'zod';
import { COUNTRIES } from '../countries';
import { chineseTextSchema, englishTextSchema } from './bilingual';
import { dictionaryEntrySchema } from './dictionary';

export const countrySchema = z.enum(COUNTRIES);

/** The accents that the synthetic voices have. */
export const accentSchema = z.enum(['us', 'uk']);
export type Accent = z.infer<typeof accentSchema>;

export const dialogueTurnSchema = z.object({
  speaker: z.enum(['char', 'user']),
  /** On a user's turn, the model reply. */
  textEn: englishTextSchema,
  textZh: chineseTextSchema,
  /** Replies that fit. Empty on the character's turn. */
  options: z.array(englishTextSchema).max(6).default([]),
  /** Grammatical replies that do not fit this moment. */
  distractors: z.array(englishTextSchema).max(6).default([]),
});
export type DialogueTurn = z.infer<typeof dialogueTurnSchema>;

const wordTextSchema = z.object({
  word: englishTextSchema.max(60),
  gloss: chineseTextSchema,
  exampleEn: englishTextSchema,
  exampleZh: chineseTextSchema,
});

const lessonTextSchema = z.object({
  country: countrySchema,
  scene: z.string().regex(/^[a-z][a-z0-9-]{0,39}$/, 'must be a short lower-case name, such as "bank"'),
  title: englishTextSchema,
  titleZh: chineseTextSchema,
  intro: z.string().trim().min(1).max(1000),
  introZh: chineseTextSchema,
  character: z.object({ role: englishTextSchema, roleZh: chineseTextSchema }),
  dialogueScript: z.array(dialogueTurnSchema).min(3).max(41),
});

/** A lesson as an editor writes it. */
export const lessonDraftSchema = lessonTextSchema
  .extend({
    /** `say` respells a word for the synthetic voice. */
    words: z
      .array(wordTextSchema.extend({ say: englishTextSchema.optional() }))
      .min(1)
      .max(20),
    /** Whose accent the uploaded recordings have, when not the lesson's own country's. */
    recordedAccent: countrySchema.optional(),
  })
  .superRefine(({ words, dialogueScript }, context) => {
    const refuse = (path: (string | number)[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    words.forEach(({ word }, index) => {
      const first = words.findIndex((other) => other.word.toLowerCase() === word.toLowerCase());
      if (first < index) refuse(['words', index, 'word'], `"${word}" is listed twice`);
    });
    dialogueScript.forEach(({ speaker, textEn, options }, index) => {
      if (speaker !== (index % 2 === 0 ? 'char' : 'user')) {
        refuse(['dialogueScript', index, 'speaker'], 'turns must alternate, starting with "char"');
      } else if (speaker === 'user' && !options.includes(textEn)) {
        refuse(['dialogueScript', index, 'options'], 'must include the reply in textEn');
      }
    });
  });
export type LessonDraft = z.infer<typeof lessonDraftSchema>;

export const lessonWordSchema = wordTextSchema.extend({
  audioUrl: z.string(),
  /** Null when the dictionary lacks the word or phrase. */
  entry: dictionaryEntrySchema.nullable(),
  /** Every `wordKey` that counts as using it, its own first: "book in", "booked in", "booking in". */
  forms: z.array(z.string()),
});
export type LessonWord = z.infer<typeof lessonWordSchema>;

export const lessonSchema = lessonTextSchema.extend({
  /** Country and scene, such as "ca-bank". */
  id: z.string(),
  illustrationUrl: z.string(),
  words: z.array(lessonWordSchema),
  /** The country whose accent the word audio really has, which may not be the lesson's. */
  voice: z.object({ accent: countrySchema, synthetic: z.boolean() }),
});
export type Lesson = z.infer<typeof lessonSchema>;
