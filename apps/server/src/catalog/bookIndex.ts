export interface SavedWord {
  word: string;
  /** Its `wordHash`. */
  hash: number;
  /** Undefined for a deleted word, which says nothing about what the learner knows. */
  isKnown: boolean | undefined;
  /** Infinity for a word that is no longer reviewed. */
  dueAt: number;
}

export const KNOWS = { notSaved: 0, undecided: 1, no: 2, yes: 3 };

/** Two copies of a word can stand in a book. A live one speaks for both, and next one marked as known. */
function standing({ dueAt, isKnown }: SavedWord): number {
  return dueAt < Infinity ? 2 : Number(isKnown === true);
}

/**
 * A learner's book by `wordHash`, as an open-addressed table. A page of videos looks up some 10,000 words,
 * and typed arrays answer faster than a Map of objects.
 */
export class BookIndex {
  /** By slot, like `dueAt` and `words`. */
  readonly knows: Uint8Array;
  readonly dueAt: Float64Array;
  readonly words: (SavedWord | undefined)[];
  private readonly hashes: Int32Array;

  constructor(entries: SavedWord[]) {
    const slots = 2 ** Math.ceil(Math.log2(entries.length * 2 + 1));
    this.knows = new Uint8Array(slots);
    this.dueAt = new Float64Array(slots).fill(Infinity);
    this.words = new Array<SavedWord | undefined>(slots);
    this.hashes = new Int32Array(slots);
    for (const entry of entries) {
      const slot = this.slotOf(entry.hash);
      const copy = this.words[slot];
      if (copy && standing(copy) >= standing(entry)) continue;
      this.words[slot] = entry;
      this.hashes[slot] = entry.hash;
      this.dueAt[slot] = entry.dueAt;
      this.knows[slot] = entry.isKnown === undefined ? KNOWS.undecided : KNOWS[entry.isKnown ? 'yes' : 'no'];
    }
  }

  /** The word's slot, or an empty one if it is not in the book. */
  slotOf(hash: number): number {
    const lastSlot = this.hashes.length - 1;
    let slot = hash & lastSlot;
    while (this.hashes[slot] !== hash && this.knows[slot] !== KNOWS.notSaved) slot = (slot + 1) & lastSlot;
    return slot;
  }

  find(hash: number): SavedWord | undefined {
    return this.words[this.slotOf(hash)];
  }

  /** With Infinity, the number of live words. */
  countDueBefore(time: number): number {
    return this.dueAt.reduce((count, dueAt) => (dueAt < time ? count + 1 : count), 0);
  }
}
