import type { Choice, Question } from './question';
import { isSpeltRight } from './spelling';

export interface Reply {
  choice?: Choice;
  typed?: string;
  /** The learner's own word for it, where there is no meaning to ask about. */
  remembers?: boolean;
}

/** Undefined while there is nothing to check. */
export function judge(
  { entry, example }: Question,
  { choice, typed, remembers }: Reply,
): boolean | undefined {
  if (typed?.trim()) return isSpeltRight(typed, entry.word, example?.form);
  return choice?.isRight ?? remembers;
}
