import { MAX_BOOK_WORDS } from '@english-podcast/core/vocabulary/limits';
import { mergeEntries } from '@english-podcast/core/vocabulary/merge';
import { fromRecord, toRecord } from '@english-podcast/core/vocabulary/record';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import type { SyncRequest, VocabRecord } from '@english-podcast/core/wire/vocabulary';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { clampStamps, type Corrections, restamp } from './clampStamps';
import { readCursor, writeCursor } from './cursor';
import { findRows, lockBook, type NewRow, readPage, type StoredRow, writeRows } from './queries';

const MAX_STORED_ENTRIES = 2 * MAX_BOOK_WORDS;

/** Every stored record starts with its id. */
const ID_END = '{"id":"00000000-0000-0000-0000-000000000000'.length;

interface Accepted {
  /** The book's version before these changes. */
  base: number;
  /** The records that now differ from what was sent, which the sender must take over. */
  corrected: string[];
}

function serialise(entry: VocabEntry): string {
  return JSON.stringify(toRecord(entry));
}

function byId(records: VocabRecord[]): Map<string, VocabEntry> {
  const entries = new Map<string, VocabEntry>();
  for (const entry of records.map(fromRecord)) {
    const earlier = entries.get(entry.id);
    entries.set(entry.id, earlier ? mergeEntries(earlier, entry) : entry);
  }
  return entries;
}

function mergeIntoRow(
  sent: VocabEntry,
  row: StoredRow | undefined,
  now: number,
): NewRow & { asSent: boolean } {
  const stored = row && fromRecord(JSON.parse(row.record) as VocabRecord);
  const earlier = JSON.parse(row?.corrections ?? '[]') as Corrections;
  const { stamps, corrections } = clampStamps(
    sent.stamps,
    { stamps: stored?.stamps, corrections: earlier },
    now,
  );
  const clamped = restamp(sent, stamps);
  const entry = stored ? mergeEntries(stored, clamped) : clamped;
  const record = serialise(entry);
  const isUntouched = !stored && corrections.length === 0;
  return { entry, record, corrections, asSent: isUntouched || record === serialise(sent) };
}

async function accept(
  db: Database,
  userId: string,
  sent: Map<string, VocabEntry>,
  now: number,
): Promise<Accepted> {
  const book = await lockBook(db, userId);
  const rows = new Map((await findRows(db, userId, [...sent.keys()])).map((row) => [row.id, row]));
  const entryCount = book.entryCount + sent.size - rows.size;
  if (entryCount > MAX_STORED_ENTRIES) {
    throw new ApiError(
      413,
      'book_full',
      `A book holds at most ${MAX_STORED_ENTRIES} entries, deleted ones included.`,
    );
  }

  const merged = [...sent.values()].map((entry) => mergeIntoRow(entry, rows.get(entry.id), now));
  const changed = merged.filter(({ entry, record }) => record !== rows.get(entry.id)?.record);
  if (changed.length > 0) await writeRows(db, userId, { ...book, entryCount }, changed);
  return {
    base: book.version,
    corrected: merged.filter(({ asSent }) => !asSent).map(({ record }) => record),
  };
}

/** Merges a phone's changes and answers with a `SyncReply`, as JSON made of the stored records unparsed. */
export async function syncVocabulary(
  { db, now }: Context,
  userId: string,
  request: SyncRequest,
): Promise<string> {
  const sent = byId(request.changes);
  const { accepted, read } =
    sent.size === 0
      ? { accepted: undefined, read: await readCursor(db, userId, request.cursor) }
      : await db.transaction(async (transaction) => ({
          accepted: await accept(transaction, userId, sent, now().getTime()),
          read: await readCursor(transaction, userId, request.cursor),
        }));

  const skipsOwnWrites = request.echo === false && accepted !== undefined;
  const until = skipsOwnWrites ? accepted.base : read.head.version;
  const page = await readPage(db, userId, read.position, until);
  const hasMore = page.position < until;

  const corrected = accepted?.corrected ?? [];
  const changes = new Map([...corrected, ...page.records].map((record) => [record.slice(0, ID_END), record]));
  const cursor = writeCursor(hasMore ? page.position : read.head.version, read.head);
  const rest = JSON.stringify({ cursor, hasMore, historyLost: read.historyLost });
  return `{"changes":[${[...changes.values()].join()}],${rest.slice(1)}`;
}
