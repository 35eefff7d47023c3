import type { SyncReply, SyncRequest } from '../wire/vocabulary';
import type { Book } from './book';
import type { VocabEntry } from './entry';
import { fromRecord, toRecord } from './record';

/** POST /vocab/sync. It rejects when there is no reply. */
export type SyncTransport = (request: SyncRequest) => Promise<SyncReply>;

const PAGE_ENTRIES = 2000;

/** Characters a request may carry, so that it still gets through on a weak signal. */
const PAGE_CHARACTERS = 1_500_000;

function roughLength({ gloss, note, examples, reviews }: VocabEntry): number {
  const sentences = examples.reduce((sum, { en, zh }) => sum + 2 * (en.length + zh.length) + 150, 0);
  return 450 + gloss.length + note.length + sentences + 70 * reviews.length;
}

function nextPage(book: Book): VocabEntry[] {
  const page: VocabEntry[] = [];
  let length = 0;
  for (const entry of book.unsynced()) {
    if (page.length === PAGE_ENTRIES || length > PAGE_CHARACTERS) break;
    page.push(entry);
    length += roughLength(entry);
  }
  return page;
}

/**
 * Exchanges pages until nothing is queued and the server has nothing more. Any round can fail or be
 * repeated without harm. Run one at a time for a book.
 */
export async function syncBook(book: Book, transport: SyncTransport): Promise<void> {
  let hasMore = true;
  while (hasMore || book.unsyncedCount > 0) {
    const sent = nextPage(book);
    const reply = await transport({ changes: sent.map(toRecord), cursor: book.cursor, echo: false });
    if (reply.historyLost) {
      book.restartSync();
      hasMore = true;
    } else {
      book.receive(sent, reply.changes.map(fromRecord), reply.cursor);
      hasMore = reply.hasMore;
    }
  }
}
