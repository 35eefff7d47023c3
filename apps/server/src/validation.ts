import type { z } from 'zod';

export const plainMessages: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ input }) => (input === undefined ? 'is missing' : undefined),
};

/** The first bad field and what is wrong with it. `whole` names a value that is wrong as a whole. */
export function explainIssue({ issues: [issue] }: z.ZodError, whole: string): string {
  return `${issue?.path.join('.') || whole}: ${issue?.message}`;
}

/** Parses a value, or throws one line that names the source, the first bad field and what is wrong with it. */
export function parseOrExplain<Schema extends z.ZodType>(schema: Schema, value: unknown, source: string) {
  const result = schema.safeParse(value, plainMessages);
  if (result.success) return result.data;
  throw new Error(`${source} ${explainIssue(result.error, 'content')}`);
}
