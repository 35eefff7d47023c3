import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import {
  type BookFilter,
  type BookOrder,
  filterEntries,
  prepareSearch,
  searchEntries,
  sortEntries,
} from '@english-podcast/core/vocabulary/search';
import { useMemo, useState } from 'react';

/** The book as the learner has searched, sorted and filtered it. */
export function useBookView(words: readonly VocabEntry[], now: number) {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<BookOrder>('due');
  const [filter, setFilter] = useState<BookFilter>({});

  const sorted = useMemo(() => sortEntries(words, order), [words, order]);
  const filtered = useMemo(() => filterEntries(sorted, filter, now), [sorted, filter, now]);
  const entries = useMemo(() => searchEntries(filtered, query), [filtered, query]);
  return {
    entries,
    prepareSearch: () => void prepareSearch(filtered),
    query,
    setQuery,
    order,
    setOrder,
    filter,
    setFilter,
  };
}

export type BookView = ReturnType<typeof useBookView>;
