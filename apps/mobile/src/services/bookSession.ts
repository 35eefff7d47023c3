import { BookActions } from '@english-podcast/core/vocabulary/actions';
import type { Book } from '@english-podcast/core/vocabulary/book';
import type { StoredBook } from '@english-podcast/core/vocabulary/storedBook';
import { syncBook } from '@english-podcast/core/vocabulary/sync';
import type { SyncReply, SyncRequest } from '@english-podcast/core/wire/vocabulary';
import { api, serverNow } from '../lib/api';
import { startSyncLoop, type SyncLoop } from './syncLoop';

const SYNC_TIMEOUT_MS = 90_000;

export interface BookHealth {
  /** The device's store refuses to write. The changes are held in memory and written again. */
  cannotSave: boolean;
  /** Part of the stored book was unreadable, and the server's copy has yet to arrive. */
  isDamaged: boolean;
  lastSyncFailed: boolean;
}

interface Owner {
  isPro(): boolean;
  onChange(book: Book): void;
  onHealth(health: Partial<BookHealth>): void;
}

/** Keeps an open book saved on the device and in step with the server. */
export class BookSession {
  readonly actions: BookActions;
  private readonly saving: SyncLoop;
  private readonly syncing: SyncLoop;
  private isSyncing = false;
  private isClosed = false;

  constructor(
    private readonly stored: StoredBook,
    private readonly owner: Owner,
  ) {
    const { book } = stored;
    const moment = () => ({ now: Date.now(), stamp: serverNow() });
    this.actions = new BookActions(book, { moment, isPro: owner.isPro });
    this.saving = startSyncLoop(() => this.save());
    this.syncing = startSyncLoop(() => this.sync());
    book.subscribe(() => {
      if (this.isClosed) return;
      owner.onChange(book);
      // Not on a timer: Android stops timers while the phone is locked.
      this.save().catch(this.saving.request);
      if (!this.isSyncing) this.syncing.request();
    });
  }

  requestSync(): void {
    this.syncing.request();
  }

  /** Resolves when the last write has been tried. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.saving.stop();
    this.syncing.stop();
    await Promise.allSettled([this.save()]);
  }

  private report(health: Partial<BookHealth>): void {
    if (!this.isClosed) this.owner.onHealth(health);
  }

  private async save(): Promise<void> {
    try {
      await this.stored.save(Date.now());
      this.report({ cannotSave: false });
    } catch (error) {
      this.report({ cannotSave: true });
      throw error;
    }
  }

  private async send(request: SyncRequest): Promise<SyncReply> {
    // After a sign-out, the next page would travel under the next learner's token.
    if (this.isClosed) throw new Error('The book is closed.');
    return (await api.post<SyncReply>('/vocab/sync', request, { timeout: SYNC_TIMEOUT_MS })).data;
  }

  private async sync(): Promise<void> {
    this.isSyncing = true;
    try {
      await syncBook(this.stored.book, (request) => this.send(request));
      this.report({ lastSyncFailed: false, isDamaged: false });
    } catch (error) {
      this.report({ lastSyncFailed: true });
      throw error;
    } finally {
      this.isSyncing = false;
    }
  }
}
