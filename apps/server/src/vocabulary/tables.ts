import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';

const version = () => bigint({ mode: 'number' }).notNull();

/** `version` rises by one with each entry written. Writers lock this row, so versions commit in order. */
export const vocabBooks = pgTable('vocab_books', {
  userId: ownerColumn().primaryKey(),
  version: version(),
  entryCount: integer('entry_count').notNull(),
});

/** `record` is the whole entry as it travels; the columns before it are there for queries. */
export const vocabEntries = pgTable(
  'vocab_entries',
  {
    userId: ownerColumn(),
    id: uuid().notNull(),
    version: version(),
    /** A `wordKey`. */
    word: text().notNull(),
    stage: smallint().notNull(),
    dueAt: timestamp('due_at', { withTimezone: true }).notNull(),
    deleted: boolean().notNull(),
    known: boolean().notNull(),
    record: text().notNull(),
    /** See `clampStamps`. */
    corrections: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.version)],
);

/**
 * A random token for each write. A restored database reaches the same versions again but never the same
 * tokens, which is how a cursor shows that history was lost.
 */
export const vocabCheckpoints = pgTable(
  'vocab_checkpoints',
  { userId: ownerColumn(), version: version(), token: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);
