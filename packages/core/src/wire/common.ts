import { z } from 'zod';

export const timeSchema = z.iso.datetime({ offset: true });

export function listSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorSchema>;

export const healthSchema = z.object({ status: z.literal('ok'), localMode: z.boolean() });
