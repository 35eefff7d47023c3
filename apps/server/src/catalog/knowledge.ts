import { KNOWN_FROM_STAGE } from '@english-podcast/core/catalog/fit';
import { and, eq, gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Learner } from '../accounts/sessions';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { vocabEntries } from '../vocabulary/tables';
import { BookIndex, type SavedWord } from './bookIndex';
import { wordHash } from './wordHash';

const CACHED_WORDS = 250_000;

interface CachedBook {
  version: number;
  byEntryId: ReadonlyMap<string, SavedWord>;
  words: BookIndex;
}

const EMPTY: CachedBook = { version: 0, byEntryId: new Map(), words: new BookIndex([]) };

const cacheOf = preparedOnce(
  () =>
    new LRUCache<string, CachedBook>({
      maxSize: CACHED_WORDS,
      sizeCalculation: ({ byEntryId }) => byEntryId.size + 1,
    }),
);

async function catchUp(db: Database, userId: string, cached: CachedBook): Promise<CachedBook['byEntryId']> {
  const { id, word, stage, dueAt, deleted, known } = vocabEntries;
  const changed = await db
    .select({ id, word, stage, dueAt, deleted, known })
    .from(vocabEntries)
    .where(and(eq(vocabEntries.userId, userId), gt(vocabEntries.version, cached.version)));
  const entries = new Map(cached.byEntryId);
  for (const entry of changed) {
    entries.set(entry.id, {
      word: entry.word,
      hash: wordHash(entry.word),
      isKnown: entry.deleted ? entry.known || undefined : entry.stage >= KNOWN_FROM_STAGE,
      dueAt: entry.deleted ? Infinity : entry.dueAt.getTime(),
    });
  }
  return entries;
}

/** Costs no query while the book is unchanged, and then reads only the entries that changed. */
export async function knowledgeOf(db: Database, { id: userId, bookVersion }: Learner): Promise<BookIndex> {
  if (bookVersion === null) return EMPTY.words;
  const cached = cacheOf(db).get(userId) ?? EMPTY;
  if (cached.version === bookVersion) return cached.words;
  const byEntryId = await catchUp(db, userId, cached.version < bookVersion ? cached : EMPTY);
  const words = new BookIndex([...byEntryId.values()]);
  cacheOf(db).set(userId, { version: bookVersion, byEntryId, words });
  return words;
}
