import { z } from 'zod';

/** The limit keeps a line within what the voice can speak at once. */
export const englishTextSchema = z
  .string()
  .trim()
  .max(300)
  .regex(/^(?=.*[A-Za-z])[^\u4e00-\u9fff]+$/s, 'must be written in English');

export const chineseTextSchema = z
  .string()
  .trim()
  .max(1000)
  .regex(/[\u4e00-\u9fff]/, 'must be written in Chinese');

export const sentencePairSchema = z.object({ en: englishTextSchema, zh: chineseTextSchema });

/** Respells parts of a line for the synthetic voice, such as `{read: red}`. */
export const respellingsSchema = z.record(z.string().min(1).max(60), z.string().min(1).max(60));
