import type { Book } from '@english-podcast/core/vocabulary/book';
import { isDue } from '@english-podcast/core/vocabulary/schedule';
import type { Token } from '@english-podcast/core/wire/subtitles';
import { useShallow } from 'zustand/react/shallow';
import { useVocabulary } from '../stores/vocabulary';

export type WordMark = 'saved' | 'due' | undefined;

function markOf({ lemma, phrase }: Token, book: Book | undefined): WordMark {
  const saved = [lemma, phrase]
    .flatMap((key) => (key && book?.find(key)) || [])
    .filter((entry) => !entry.deleted);
  if (saved.length === 0) return undefined;
  return saved.some((entry) => isDue(entry, Date.now())) ? 'due' : 'saved';
}

/** How a subtitle marks each of its words that is in the book, itself or as part of a saved phrase. */
export function useWordMarks(tokens: Token[]): WordMark[] {
  return useVocabulary(useShallow(({ book }) => tokens.map((token) => markOf(token, book))));
}
