import type { BadgeCode } from '@english-podcast/core/activity/badges';
import type { Question } from '@english-podcast/core/games/rounds';
import { useState } from 'react';
import { feelVerdict } from '../services/haptics';
import { completeActivity } from '../stores/achievements';
import { countUse } from '../stores/caps';
import { captureWords } from '../stores/capture';
import { useVocabulary } from '../stores/vocabulary';

export interface Score {
  right: number;
  total: number;
  badges: BadgeCode[];
}

/** Select, check, continue. A round counts towards the daily cap from its first answer. */
export function useGame(roundId: string, questions: Question[], onFinish: (score: Score) => void) {
  const [index, setIndex] = useState(0);
  /** Positions in the question's choices: one for an option, or the tiles in the order laid. */
  const [picked, setPicked] = useState<number[]>([]);
  const [verdicts, setVerdicts] = useState<boolean[]>([]);
  const [badges, setBadges] = useState<BadgeCode[]>([]);
  const question = questions[index];
  const isLast = index === questions.length - 1;

  function check(): void {
    if (!question) return;
    const correct = picked.map((position) => question.choices[position]).join(' ') === question.answer;
    feelVerdict(correct);
    if (index === 0) countUse('game', roundId);
    for (const { entryId } of question.words) {
      if (entryId) useVocabulary.getState().actions?.answer(entryId, { correct, inGame: true });
    }
    setVerdicts([...verdicts.slice(0, index), correct]);
    if (isLast) setBadges(completeActivity());
  }

  function next(): void {
    if (!isLast) {
      setPicked([]);
      setIndex(index + 1);
      return;
    }
    const missed = questions.filter((_, at) => !verdicts[at]).flatMap(({ words }) => words);
    void captureWords(
      missed.flatMap(({ keyWord }) => keyWord ?? []),
      'game',
    );
    onFinish({ right: verdicts.filter(Boolean).length, total: questions.length, badges });
  }

  return { question, index, isLast, picked, setPicked, isRight: verdicts[index], check, next };
}
