import { sql, type Table } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import { type Database, queryRows } from '../db/database';

const MOST_LISTS = 10;

/** PostgreSQL gives a row a new `xmin` whenever it is written, whichever server wrote it. */
async function versionOf(db: Database, table: Table): Promise<string> {
  const rows = await queryRows(db, sql`select count(*)::text, sum(xmin::text::bigint)::text from ${table}`);
  return JSON.stringify(rows);
}

/** Answers with a whole list, which is built again only when its table or its `key` has changed. */
export function cachedList(db: Database, table: Table, itemSchema: z.ZodType) {
  const answers = new LRUCache<string, Buffer>({ max: MOST_LISTS });
  return async (reply: FastifyReply, key: string, readItems: () => Promise<unknown[]>) => {
    const cacheKey = `${key} ${await versionOf(db, table)}`;
    const answer =
      answers.get(cacheKey) ??
      Buffer.from(JSON.stringify({ items: itemSchema.array().parse(await readItems()), nextCursor: null }));
    answers.set(cacheKey, answer);
    return reply.type('application/json; charset=utf-8').send(answer);
  };
}
