import { z } from 'zod';

export const speechSettings = { MODELS_DIR: z.string().optional() };
