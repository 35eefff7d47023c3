import { withdraw } from './edits';
import type { VocabEntry } from './entry';
import { isSameEntry, mergeEntries } from './merge';

/**
 * Leaves one live entry among those that share a word, and returns the entries that this changes.
 * Every phone picks the lowest live id, so no two of them delete each other's survivor. Deleted copies are
 * folded in as well, since another phone may have folded its own duplicates into one of them.
 */
export function foldDuplicates(sameWord: VocabEntry[]): VocabEntry[] {
  const [survivor, ...spare] = sameWord
    .filter((entry) => !entry.deleted)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  if (!survivor) return [];

  const all = sameWord.reduce(mergeEntries, survivor);
  const folded = {
    ...all,
    deleted: false,
    known: false,
    // Withdrawing the spare copies moves their own last stamps, which must not set off another fold.
    stamps: { ...all.stamps, deletion: survivor.stamps.deletion, entry: survivor.stamps.entry },
  };
  return [...(isSameEntry(folded, survivor) ? [] : [folded]), ...spare.map(withdraw)];
}
