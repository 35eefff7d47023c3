import { KNOWN_FROM_STAGE } from '@english-podcast/core/catalog/fit';
import { and, eq, gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { vocabBooks, vocabEntries } from '../vocabulary/tables';
import { wordHash } from './wordHash';

const CACHED_WORDS = 300_000;

export interface SavedWord {
  word: string;
  /** Undefined for a deleted word, which says nothing about what the learner knows. */
  isKnown: boolean | undefined;
  /** Infinity for a word that is no longer reviewed. */
  dueAt: number;
  entryId: string;
}

/** A learner's book, by `wordHash`. */
export type Knowledge = ReadonlyMap<number, SavedWord>;

interface CachedBook {
  version: number;
  words: Knowledge;
}

const EMPTY: CachedBook = { version: 0, words: new Map() };

const cacheOf = preparedOnce(
  () =>
    new LRUCache<string, CachedBook>({
      maxSize: CACHED_WORDS,
      sizeCalculation: ({ words }) => words.size + 1,
    }),
);

const bookVersion = preparedOnce((db) =>
  db
    .select({ version: vocabBooks.version })
    .from(vocabBooks)
    .where(eq(vocabBooks.userId, sql.placeholder('userId')))
    .prepare('book_version'),
);

async function catchUp(db: Database, userId: string, cached: CachedBook): Promise<Knowledge> {
  const { id, word, stage, dueAt, deleted, known } = vocabEntries;
  const changed = await db
    .select({ id, word, stage, dueAt, deleted, known })
    .from(vocabEntries)
    .where(and(eq(vocabEntries.userId, userId), gt(vocabEntries.version, cached.version)))
    .orderBy(vocabEntries.version);
  const words = new Map(cached.words);
  for (const entry of changed) {
    const hash = wordHash(entry.word);
    const held = words.get(hash);
    const isLiveElsewhere = held !== undefined && held.entryId !== entry.id && held.dueAt < Infinity;
    // Merging two copies of a word deletes one, which must not hide the other.
    if (entry.deleted && isLiveElsewhere) continue;
    words.set(hash, {
      word: entry.word,
      entryId: entry.id,
      isKnown: entry.deleted ? entry.known || undefined : entry.stage >= KNOWN_FROM_STAGE,
      dueAt: entry.deleted ? Infinity : entry.dueAt.getTime(),
    });
  }
  return words;
}

/** Costs one small query while the book is unchanged, and then reads only the entries that changed. */
export async function knowledgeOf(db: Database, userId: string): Promise<Knowledge> {
  const [book] = await bookVersion(db).execute({ userId });
  if (!book) return EMPTY.words;
  const cached = cacheOf(db).get(userId) ?? EMPTY;
  if (cached.version === book.version) return cached.words;
  const words = await catchUp(db, userId, cached.version < book.version ? cached : EMPTY);
  cacheOf(db).set(userId, { version: book.version, words });
  return words;
}
