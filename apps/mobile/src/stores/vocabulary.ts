import type { AddResult, BookActions } from '@english-podcast/core/vocabulary/actions';
import type { AddMode } from '@english-podcast/core/vocabulary/add';
import type { Book } from '@english-podcast/core/vocabulary/book';
import { type BookSummary, countsFromSummary, summarise } from '@english-podcast/core/vocabulary/counts';
import type { WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { readSummary, StoredBook } from '@english-podcast/core/vocabulary/storedBook';
import { create } from 'zustand';
import { userStorage } from '../lib/storage';
import { type BookHealth, BookSession } from '../services/bookSession';
import { becomeSoleWriter } from '../services/soleWriter';
import { getIsPro } from './entitlement';

interface VocabularyState extends BookHealth {
  /** `unreadable` is a failure of the device's store, and never means an empty book. */
  status: 'loading' | 'unreadable' | 'ready';
  /** Present when `ready`, as are `actions`. Read it in a selector, which runs again on each change. */
  book?: Book;
  actions?: BookActions;
  /** The live entries, in no order. A new array after each change. */
  words: readonly VocabEntry[];
  summary?: BookSummary;
  unsyncedCount: number;
  /** False until this device has heard from the server, which may hold words that it has not seen. */
  hasSynced: boolean;
  /** Another browser tab has taken the book over. `loadBook` takes it back. */
  isInOtherTab: boolean;
}

export const useVocabulary = create<VocabularyState>(() => ({
  status: 'loading',
  words: [],
  unsyncedCount: 0,
  hasSynced: false,
  isInOtherTab: false,
  cannotSave: false,
  isDamaged: false,
  lastSyncFailed: false,
}));

interface OpenBook {
  userId: string;
  loading?: Promise<void>;
  /** Identifies the latest claim to write: a retry takes over from this tab's own earlier one. */
  claim?: object;
  session?: BookSession;
}

let open: OpenBook | undefined;
let lastClose: Promise<void> | undefined;

const storageOf = (userId: string) => userStorage(userId, 'vocabulary');

function viewOf(book: Book) {
  return {
    book,
    words: book.live(),
    unsyncedCount: book.unsyncedCount,
    hasSynced: book.cursor !== undefined,
  };
}

/** Two tabs that each wrote their own copy of a page would erase each other's unsynced words. */
function yieldToOtherTab({ userId }: OpenBook): void {
  const { book, summary: stored } = useVocabulary.getState();
  const summary = book ? summarise(book.live(), Date.now()) : stored;
  closeVocabulary();
  open = { userId };
  useVocabulary.setState({ summary, isInOtherTab: true });
}

async function read(target: OpenBook): Promise<void> {
  useVocabulary.setState({ status: 'loading', isInOtherTab: false });
  const claim = (target.claim = {});
  becomeSoleWriter(`vocabulary/${target.userId}`, () => open?.claim === claim && yieldToOtherTab(target));
  await lastClose;
  const stored = await StoredBook.open(target.userId, storageOf(target.userId)).catch(() => undefined);
  if (open !== target) return;
  if (!stored) {
    target.loading = undefined;
    useVocabulary.setState({ status: 'unreadable' });
    return;
  }
  target.session = new BookSession(stored, {
    isPro: getIsPro,
    onChange: (book) => useVocabulary.setState(viewOf(book)),
    onHealth: (health) => useVocabulary.setState(health),
  });
  const { actions } = target.session;
  useVocabulary.setState({ ...viewOf(stored.book), actions, isDamaged: stored.isDamaged, status: 'ready' });
}

/** Reads the book now if it has not been read, or failed to be. Undefined if that fails, or its learner leaves. */
export async function loadBook(): Promise<Book | undefined> {
  const target = open;
  if (!target) return undefined;
  target.loading ??= read(target);
  await target.loading;
  return open === target ? useVocabulary.getState().book : undefined;
}

export async function openVocabulary(userId: string): Promise<void> {
  const target: OpenBook = { userId };
  open = target;
  const summary = await readSummary(storageOf(userId));
  if (open !== target) return;
  useVocabulary.setState({ summary });
  // Home draws from the summary when it can, and has the whole book read once it is on show.
  if (!summary?.live || !countsFromSummary(summary, Date.now())) void loadBook();
}

export function closeVocabulary(): void {
  lastClose = open?.session?.close() ?? lastClose;
  open = undefined;
  useVocabulary.setState(useVocabulary.getInitialState(), true);
}

export function syncVocabularyNow(): void {
  open?.session?.requestSync();
}

/** The one way into the book. Undefined when the book cannot be read, in which case nothing was saved. */
export async function addWords(drafts: WordDraft[], mode: AddMode): Promise<AddResult | undefined> {
  return (await loadBook()) && useVocabulary.getState().actions?.add(drafts, mode);
}
