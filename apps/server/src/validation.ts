import type { z } from 'zod';

/** Parses a value, or throws one line that names the source, the first bad field and what is wrong with it. */
export function parseOrExplain<Schema extends z.ZodType>(schema: Schema, value: unknown, source: string) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${[source, issue?.path.join('.')].filter(Boolean).join(' ')}: ${issue?.message}`);
}
