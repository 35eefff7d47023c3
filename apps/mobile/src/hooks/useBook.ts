import { type BookCounts, countBook, countsFromSummary } from '@english-podcast/core/vocabulary/counts';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { loadBook, useVocabulary } from '../stores/vocabulary';
import { useAsLastSeen } from './useAsLastSeen';
import { useToday } from './useToday';

/** The live entries and what can be done to them, for a screen that needs the whole book now. */
export function useBook() {
  useEffect(() => void loadBook(), []);
  return useAsLastSeen(
    useVocabulary,
    useShallow(({ status, words, book, actions }) => ({ status, words, book, actions })),
  );
}

/** A time within the local day, which moves on at midnight. Whether a word is due depends on nothing finer. */
export function useDayTime(): number {
  const today = useToday();
  return useMemo(() => parseISO(today).getTime(), [today]);
}

/** Known from the first render on most launches, before the book is read. Undefined until it is known. */
export function useBookCounts(): BookCounts | undefined {
  const now = useDayTime();
  const { status, words, summary } = useAsLastSeen(
    useVocabulary,
    useShallow(({ status, words, summary }) => ({ status, words, summary })),
  );
  return useMemo(
    () => (status === 'ready' ? countBook(words, now) : summary && countsFromSummary(summary, now)),
    [status, words, summary, now],
  );
}
