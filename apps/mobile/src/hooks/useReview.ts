import type { BadgeCode } from '@english-podcast/core/activity/badges';
import {
  answerTurn,
  type Batch,
  type BatchMode,
  isGraded,
  keepLive,
  startBatch,
} from '@english-podcast/core/review/batch';
import { buildQuestion, type Question } from '@english-podcast/core/review/question';
import type { BookActions } from '@english-podcast/core/vocabulary/actions';
import type { Book } from '@english-podcast/core/vocabulary/book';
import type { Answer } from '@english-podcast/core/vocabulary/edits';
import { useCallback, useState } from 'react';
import { feelVerdict } from '../services/haptics';
import { completeActivity } from '../stores/achievements';

interface Step {
  batch: Batch;
  /** Absent once the batch is finished, or when it had no words. */
  question?: Question;
  /** Set from checking an answer until the learner continues. */
  isRight?: boolean;
}

interface ReviewState extends Step {
  /** Counts the questions shown, so that each starts with nothing selected or typed. */
  serial: number;
  last?: { step: Step; answer: Answer };
  badges: BadgeCode[];
}

function ask(book: Book, planned: Batch): Step {
  const batch = keepLive(planned, (id) => book.get(id)?.deleted === false);
  const [turn] = batch.waiting;
  const entry = turn && book.get(turn.entryId);
  return { batch, question: entry && buildQuestion(entry, turn.stage, book.live(), Math.random) };
}

/** One batch of reviews. Each answer goes into the book as it is given, so leaving midway loses nothing. */
export function useReview(book: Book, actions: BookActions, firstMode: BatchMode) {
  const begin = (mode: BatchMode) => ask(book, startBatch(book.live(), mode, Date.now()));
  const [state, setState] = useState<ReviewState>(() => ({ ...begin(firstMode), serial: 0, badges: [] }));
  const { batch, question, isRight, serial, last, badges } = state;

  function check(correct: boolean) {
    if (!question || isRight !== undefined) return;
    const answer = actions.answer(question.entry.id, { correct, inGame: !isGraded(batch) });
    feelVerdict(correct);
    setState({
      batch: answerTurn(batch, correct),
      question,
      isRight: correct,
      serial,
      last: answer && { step: { batch, question }, answer },
      badges: [...badges, ...completeActivity()],
    });
  }

  const undo = useCallback(() => {
    if (!last) return;
    actions.undoAnswer(last.answer);
    setState(({ serial, badges }) => ({ ...last.step, serial: serial + 1, badges }));
  }, [actions, last]);

  return {
    ...state,
    check,
    undo,
    next: () => setState({ ...ask(book, batch), serial: serial + 1, last, badges }),
    start: (mode: BatchMode) => setState({ ...begin(mode), serial: serial + 1, badges: [] }),
  };
}
