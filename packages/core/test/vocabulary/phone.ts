import { BookActions } from '../../src/vocabulary/actions';
import type { AddMode } from '../../src/vocabulary/add';
import type { WordDraft } from '../../src/vocabulary/draft';
import { type BookStorage, StoredBook } from '../../src/vocabulary/storedBook';
import { syncBook, type SyncTransport } from '../../src/vocabulary/sync';

export const DAY = 24 * 3_600_000;
const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** A device's store, with Android's limit on reading. It can be made to fail. */
class MemoryStorage implements BookStorage {
  values = new Map<string, string>();
  bytesWritten = 0;
  canRead = true;
  writesLeft = Infinity;

  async keys() {
    return [...this.values.keys()];
  }

  async read(keys: string[]) {
    const values = keys.map((key) => this.values.get(key));
    if (!this.canRead || values.some((value) => Buffer.byteLength(value ?? '') > ANDROID_VALUE_LIMIT)) {
      throw new Error('Cannot read');
    }
    return values;
  }

  async write(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      if (this.writesLeft-- <= 0) throw new Error('The disk is full');
      this.values.set(key, value);
      this.bytesWritten += Buffer.byteLength(value);
    }
  }
}

export function draftOf(word: string, more: Partial<WordDraft> = {}): WordDraft {
  return { word, gloss: `${word} 的释义`, source: 'typed', ...more };
}

export function sentence(en: string, form = '') {
  return { examples: [{ en, zh: `${en} 的翻译`, form }] };
}

/** The app's own book, storage and sync code, with a clock and a network that a test controls. */
export class Phone {
  storage = new MemoryStorage();
  stored!: StoredBook;
  actions!: BookActions;
  isPro = true;
  /** The date that the phone shows; the real one unless set. */
  time?: number;
  /** How wrong its stamps are. */
  skewMs = 0;

  private constructor(
    private readonly userId: string,
    readonly transport: SyncTransport,
  ) {}

  static async open(
    userId = 'learner',
    transport: SyncTransport = () => Promise.reject(new Error('Offline')),
  ) {
    const phone = new Phone(userId, transport);
    await phone.launch();
    return phone;
  }

  get book() {
    return this.stored.book;
  }

  get now() {
    return this.time ?? Date.now();
  }

  /** Starts the app from whatever storage holds. */
  async launch() {
    this.stored = await StoredBook.open(this.userId, this.storage);
    this.actions = new BookActions(this.book, {
      moment: () => ({ now: this.now, stamp: Date.now() + this.skewMs }),
      isPro: () => this.isPro,
    });
  }

  save() {
    return this.stored.save(this.now);
  }

  async restart() {
    await this.save();
    await this.launch();
  }

  async sync(transport = this.transport) {
    await syncBook(this.book, transport);
    await this.save();
  }

  add(word: string, more: Partial<WordDraft> = {}, mode: AddMode = 'hand') {
    return this.actions.add([draftOf(word, more)], mode);
  }

  entry(word: string) {
    const entry = this.book.find(word);
    if (!entry) throw new Error(`"${word}" is not in the book`);
    return entry;
  }

  words() {
    return this.book
      .live()
      .map((entry) => entry.word)
      .sort();
  }

  /** Answers rightly on each due date until the word reaches a stage. */
  learn(word: string, stage: number) {
    while (this.entry(word).stage < stage) {
      this.time = this.entry(word).dueAt;
      this.actions.answer(this.entry(word).id, { correct: true });
    }
  }
}

export function manyDrafts(count: number, prefix = 'word') {
  return Array.from({ length: count }, (_, index) =>
    draftOf(
      `${prefix}${index}`,
      sentence(`This is the sentence in which ${prefix}${index} was first heard.`),
    ),
  );
}
