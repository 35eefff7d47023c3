import { z } from 'zod';

export const speechSettings = {
  SPEECH: z.stringbool({ error: 'must be true or false' }).default(true),
  MODELS_DIR: z.string().optional(),
  HF_ENDPOINT: z.url().default('https://huggingface.co'),
};
