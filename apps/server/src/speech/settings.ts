import { z } from 'zod';

export const speechSettings = {
  SPEECH: z.stringbool({ error: 'must be true or false' }).default(true),
  WORD_AUDIO_MB: z.coerce.number().int().positive().default(500),
  MODELS_DIR: z.string().optional(),
  HF_ENDPOINT: z.url().default('https://huggingface.co'),
};
