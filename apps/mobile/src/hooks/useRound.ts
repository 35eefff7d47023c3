import { buildRound, type GameKind, type Question, ROUND_LENGTHS } from '@english-podcast/core/games/rounds';
import { useState } from 'react';
import { useBook } from './useBook';
import { useLessons } from './useLessons';

/** A round's questions, dealt once. It waits for the lessons only when the book cannot fill the round. */
export function useRound(game: GameKind) {
  const { status, words } = useBook();
  const lessons = useLessons();
  const [questions, setQuestions] = useState<Question[]>();

  if (!questions && status !== 'loading') {
    const dealt = buildRound(game, words, lessons.data ?? [], Math.random);
    if (dealt.length >= (lessons.isPending ? ROUND_LENGTHS[game] : 1)) setQuestions(dealt);
  }
  return { questions, lessons, isReadingBook: status === 'loading' };
}
