import { isDue } from '@english-podcast/core/vocabulary/schedule';
import { useVocabulary } from '../stores/vocabulary';

/** How a subtitle marks a word that is in the book, itself or as part of a saved phrase. */
export function useWordMark(keys: (string | null | undefined)[]): 'saved' | 'due' | undefined {
  return useVocabulary(({ book }) => {
    const saved = keys.flatMap((key) => (key && book?.find(key)) || []).filter((entry) => !entry.deleted);
    if (saved.length === 0) return undefined;
    return saved.some((entry) => isDue(entry, Date.now())) ? 'due' : 'saved';
  });
}
