import { wordKey } from '@english-podcast/core/text/tokens';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useEffect } from 'react';
import { loadBook, useVocabulary } from '../stores/vocabulary';

/** The book's entry for a word, even a deleted or known one. */
export function useSavedEntry(word: string): VocabEntry | undefined {
  useEffect(() => void loadBook(), []);
  return useVocabulary(({ book }) => book?.find(wordKey(word)));
}
