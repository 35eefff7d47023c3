import { parseStored } from '../storedJson';
import { Book } from './book';
import { type BookSummary, summarise } from './counts';
import type { VocabEntry } from './entry';

/** One user's key-value storage. Every call rejects when it fails. */
export interface BookStorage {
  keys(): Promise<string[]>;
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(pairs: [key: string, value: string][]): Promise<void>;
}

/** A change rewrites only its own page. */
const ENTRIES_PER_PAGE = 32;
/** Android cannot read a value over 2 MB, and a character takes up to three bytes. */
const PAGE_CHARACTERS = 600_000;
const PAGES_PER_CALL = 32;

const HEAD_KEY = 'v1/head';
const PAGE_PREFIX = 'v1/page/';

/** A page holds its own share of the sync queue, so an edit and its place in the queue are one write. */
interface Page {
  entries: VocabEntry[];
  unsynced: string[];
}

interface Head {
  cursor?: string;
  /** Entries stored, deleted ones included: finding fewer means that a page has been lost. */
  size: number;
  summary: BookSummary;
}

function isWholePage({ entries, unsynced }: Partial<Page>): boolean {
  return Array.isArray(unsynced) && Boolean(entries?.every(({ id, word, stamps }) => id && word && stamps));
}

function inBatches<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / PAGES_PER_CALL) }, (_, index) =>
    items.slice(index * PAGES_PER_CALL, (index + 1) * PAGES_PER_CALL),
  );
}

async function readHead(storage: BookStorage): Promise<Head | undefined> {
  const [text] = await storage.read([HEAD_KEY]);
  return parseStored<Head>(text, ({ summary }) => Array.isArray(summary?.days));
}

export async function readSummary(storage: BookStorage): Promise<BookSummary | undefined> {
  return (await readHead(storage))?.summary;
}

/** Keeps a book in storage, in pages that fill in order of arrival. */
export class StoredBook {
  readonly book: Book;

  /** True when part of the book was unreadable. The next sync fetches all that the server holds. */
  isDamaged = false;

  private readonly pages = new Map<number, string[]>();
  private readonly pageOfEntry = new Map<string, number>();
  private readonly unsavedPages = new Set<number>();
  private lastPage = -1;
  private savedCursor: string | undefined;
  private saving: Promise<void> = Promise.resolve();

  private constructor(
    userId: string,
    private readonly storage: BookStorage,
  ) {
    this.book = new Book(userId);
  }

  /** Rejects when storage cannot be read, so that a failure is never taken for an empty book. */
  static async open(userId: string, storage: BookStorage): Promise<StoredBook> {
    const stored = new StoredBook(userId, storage);
    const head = await readHead(storage);
    await stored.readPages();

    const { book } = stored;
    stored.isDamaged = book.size < (head?.size ?? 0);
    stored.savedCursor = head?.cursor;
    book.cursor = head?.cursor;
    book.subscribe((changedIds) => stored.markUnsaved(changedIds));
    if (stored.isDamaged || book.cursor === undefined) book.restartSync();
    return stored;
  }

  /** Writes what has changed. After a failure, the next call writes it again. */
  save(now: number): Promise<void> {
    const write = () => this.writeChanges(now);
    this.saving = this.saving.then(write, write);
    return this.saving;
  }

  private async readPages(): Promise<void> {
    const numbers = (await this.storage.keys())
      .filter((key) => key.startsWith(PAGE_PREFIX))
      .map((key) => Number(key.slice(PAGE_PREFIX.length)))
      .sort((first, second) => first - second);
    this.lastPage = numbers.at(-1) ?? -1;

    for (const batch of inBatches(numbers)) {
      const texts = await this.storage.read(batch.map((number) => PAGE_PREFIX + number));
      batch.forEach((number, index) => {
        const page = parseStored<Page>(texts[index], isWholePage);
        if (!page) return;
        const ids = page.entries.map((entry) => entry.id);
        this.book.load(page.entries, page.unsynced);
        this.assign(number, ids);
      });
    }
  }

  private markUnsaved(ids: string[]): void {
    for (const id of ids) this.unsavedPages.add(this.pageOfEntry.get(id) ?? this.place(id));
  }

  private place(id: string): number {
    const ids = this.pages.get(this.lastPage);
    const hasRoom = ids !== undefined && ids.length < ENTRIES_PER_PAGE;
    return hasRoom ? this.assign(this.lastPage, [...ids, id]) : this.assign(++this.lastPage, [id]);
  }

  private assign(number: number, ids: string[]): number {
    this.pages.set(number, ids);
    for (const id of ids) this.pageOfEntry.set(id, number);
    return number;
  }

  /** A page that has grown too long gives half of its entries to a new one. */
  private serialise(number: number): [number: number, text: string][] {
    const ids = (this.pages.get(number) ?? []).filter((id) => this.pageOfEntry.get(id) === number);
    const page: Page = {
      entries: ids.flatMap((id) => this.book.get(id) ?? []),
      unsynced: ids.filter((id) => this.book.isUnsynced(id)),
    };
    const text = JSON.stringify(page);
    if (text.length <= PAGE_CHARACTERS || ids.length === 1) return [[number, text]];
    const added = this.assign(++this.lastPage, ids.slice(ids.length / 2));
    return [...this.serialise(number), ...this.serialise(added)];
  }

  private async writeChanges(now: number): Promise<void> {
    const { cursor, size } = this.book;
    if (this.unsavedPages.size === 0 && cursor === this.savedCursor) return;
    // Later pages go first, so that an entry which moves is in its new page before it leaves its old one.
    const pages = [...this.unsavedPages]
      .flatMap((number) => this.serialise(number))
      .sort(([first], [second]) => second - first);
    const head: Head = { cursor, size, summary: summarise(this.book.live(), now) };
    this.unsavedPages.clear();

    try {
      // A cursor vouches for the pages beside it. Stopping halfway leaves none, and so a full sync.
      if (cursor !== this.savedCursor) {
        this.savedCursor = undefined;
        await this.storage.write([[HEAD_KEY, JSON.stringify({ ...head, cursor: undefined, size: 0 })]]);
      }
      for (const batch of inBatches(pages)) {
        await this.storage.write(batch.map(([number, text]) => [PAGE_PREFIX + number, text]));
      }
      await this.storage.write([[HEAD_KEY, JSON.stringify(head)]]);
      this.savedCursor = cursor;
    } catch (error) {
      for (const [number] of pages) this.unsavedPages.add(number);
      throw error;
    }
  }
}
