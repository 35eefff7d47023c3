import { foldDuplicates } from './duplicates';
import { keyOf, type VocabEntry } from './entry';

/** One user's entries in memory, deleted ones included, and which of them the server has yet to confirm. */
export class Book {
  private readonly entries = new Map<string, VocabEntry>();
  private readonly idsByWord = new Map<string, string[]>();
  private readonly unsyncedIds = new Set<string>();
  private readonly listeners = new Set<(changedIds: string[]) => void>();
  private liveEntries: VocabEntry[] | undefined;

  /** Where the server's history was last read up to. */
  cursor: string | undefined;

  constructor(readonly userId: string) {}

  get size(): number {
    return this.entries.size;
  }

  get unsyncedCount(): number {
    return this.unsyncedIds.size;
  }

  get(id: string): VocabEntry | undefined {
    return this.entries.get(id);
  }

  /** The entry for a `wordKey`: the live one if there is one, or else the last to be deleted. */
  find(key: string): VocabEntry | undefined {
    const copies = this.copiesOf(key).sort((first, second) => second.stamps.deletion - first.stamps.deletion);
    return copies.find((entry) => !entry.deleted) ?? copies[0];
  }

  /** The same array until an entry changes. */
  live(): readonly VocabEntry[] {
    this.liveEntries ??= [...this.entries.values()].filter((entry) => !entry.deleted);
    return this.liveEntries;
  }

  isUnsynced(id: string): boolean {
    return this.unsyncedIds.has(id);
  }

  unsynced(): VocabEntry[] {
    return [...this.unsyncedIds].flatMap((id) => this.entries.get(id) ?? []);
  }

  subscribe(listener: (changedIds: string[]) => void): void {
    this.listeners.add(listener);
  }

  /** Fills the book from storage, telling no one. */
  load(entries: VocabEntry[], unsyncedIds: string[]): void {
    for (const entry of entries) this.put(entry);
    for (const id of unsyncedIds) this.unsyncedIds.add(id);
  }

  /** Applies the learner's changes, and queues them for the server. */
  write(changed: VocabEntry[]): void {
    const entries = changed.filter((entry) => entry !== this.entries.get(entry.id));
    if (entries.length === 0) return;
    const ids = entries.map((entry) => entry.id);
    this.load(entries, ids);
    this.announce(ids);
  }

  /**
   * Applies one reply from the server. An entry edited since it was `sent` stays as it is and stays queued:
   * the server merges it on the next round and answers with the result.
   */
  receive(sent: VocabEntry[], received: VocabEntry[], cursor: string): void {
    const confirmed = sent.filter((entry) => entry === this.entries.get(entry.id));
    for (const { id } of confirmed) this.unsyncedIds.delete(id);

    const taken = received.filter(({ id }) => !this.unsyncedIds.has(id));
    const keys = new Set(taken.map((entry) => this.put(entry)));
    const folded = [...keys].flatMap((key) => {
      const copies = this.copiesOf(key);
      return copies.length > 1 ? foldDuplicates(copies) : [];
    });
    this.load(
      folded,
      folded.map((entry) => entry.id),
    );

    const changedIds = [...confirmed, ...taken, ...folded].map((entry) => entry.id);
    if (changedIds.length === 0 && cursor === this.cursor) return;
    this.cursor = cursor;
    this.announce(changedIds);
  }

  /** Queues the whole book, and reads the server's from the start. */
  restartSync(): void {
    const ids = [...this.entries.keys()].filter((id) => !this.unsyncedIds.has(id));
    this.cursor = undefined;
    this.load([], ids);
    this.announce(ids);
  }

  private copiesOf(key: string): VocabEntry[] {
    return (this.idsByWord.get(key) ?? []).flatMap((id) => this.entries.get(id) ?? []);
  }

  private put(entry: VocabEntry): string {
    const key = keyOf(entry);
    const previous = this.entries.get(entry.id);
    if (previous?.word !== entry.word) {
      if (previous) {
        const remaining = this.idsByWord.get(keyOf(previous))?.filter((id) => id !== entry.id);
        this.idsByWord.set(keyOf(previous), remaining ?? []);
      }
      this.idsByWord.set(key, [...(this.idsByWord.get(key) ?? []), entry.id]);
    }
    this.entries.set(entry.id, entry);
    this.liveEntries = undefined;
    return key;
  }

  private announce(changedIds: string[]): void {
    for (const listener of this.listeners) listener(changedIds);
  }
}
