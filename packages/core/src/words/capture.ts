import { type LearnerLevel, levelKnowsBand } from '../levels';
import { wordKey } from '../text/tokens';
import type { VocabEntry } from '../vocabulary/entry';
import type { KeyWord } from '../wire/subtitles';

/**
 * The words to offer the book: up to `limit` that it has never held, and those that it holds now,
 * which gain an example. A known or deleted word takes no place from a new one.
 */
export function chooseCaptures(
  words: readonly KeyWord[],
  book: { find(key: string): VocabEntry | undefined },
  { limit = Infinity, aboveLevel }: { limit?: number; aboveLevel?: LearnerLevel },
): KeyWord[] {
  const newKeys = new Set<string>();
  return words.filter(({ entry }) => {
    const key = wordKey(entry.headword);
    const saved = book.find(key);
    if (saved) return !saved.deleted;
    if (newKeys.has(key) || newKeys.size >= limit) return false;
    if (aboveLevel && levelKnowsBand(aboveLevel, entry.band)) return false;
    newKeys.add(key);
    return true;
  });
}
