import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Phone } from '../../../../packages/core/test/vocabulary/phone';
import type { Context } from '../../src/context';
import { vocabBooks, vocabCheckpoints, vocabEntries } from '../../src/vocabulary/tables';
import type { Learner } from '../support/client';

export function phoneOf(learner: Learner) {
  return Phone.open(learner.user.id, async (request) => {
    const { status, body } = await learner.post('/vocab/sync', request);
    if (status !== 200) throw new Error(body.error.message);
    return body;
  });
}

/** A transport that delivers the request and then loses the answer. */
export function losingReply(phone: Phone): Phone['transport'] {
  return async (request) => {
    await phone.transport(request);
    throw new Error('The reply was lost');
  };
}

/** A record with the basic fields only. */
export function bareRecord(word: string, more = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    word,
    gloss: '释义',
    exampleEn: `A sentence with ${word}.`,
    exampleZh: '例句。',
    sourceContentId: 'talk',
    note: '',
    stage: 0,
    dueAt: now,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    ...more,
  };
}

/** Copies a learner's rows, and returns the function that puts the database back to them. */
export async function backUp({ context: { db } }: { context: Context }, learner: Learner) {
  const tables = [vocabBooks, vocabCheckpoints, vocabEntries];
  const owned = (table: (typeof tables)[number]) => eq(table.userId, learner.user.id);
  const copies = await Promise.all(tables.map((table) => db.select().from(table).where(owned(table))));
  return async () => {
    for (const [index, table] of tables.entries()) {
      await db.delete(table).where(owned(table));
      if (copies[index]!.length > 0) await db.insert(table).values(copies[index]!);
    }
  };
}
