import { keyWordOf } from '../lessons/keyWords';
import type { VocabEntry } from '../vocabulary/entry';
import type { Lesson, LessonWord } from '../wire/lessons';
import type { Example, KeyWord } from '../wire/subtitles';

export type SavedWord = Pick<VocabEntry, 'id' | 'word' | 'gloss' | 'examples'>;

/** A word in play. One from the book has its `entryId`; one from a lesson has what the book needs to add it. */
export interface GameWord {
  word: string;
  gloss: string;
  examples: readonly Example[];
  entryId?: string;
  keyWord?: KeyWord;
}

export function fromBook({ id, word, gloss, examples }: SavedWord): GameWord {
  return { word, gloss, examples, entryId: id };
}

export function fromLesson(lesson: Lesson, taught: LessonWord): GameWord {
  const keyWord = keyWordOf(lesson.id, taught);
  return { word: taught.word, gloss: taught.gloss, examples: [keyWord.example], keyWord };
}
