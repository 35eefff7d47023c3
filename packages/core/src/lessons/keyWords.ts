import { wordKey } from '../text/tokens';
import type { LessonWord } from '../wire/lessons';
import type { KeyWord } from '../wire/subtitles';
import { formIn } from './usage';

/**
 * A lesson's word as the book takes it. The lesson's own spelling and meaning stand, because the
 * dictionary's would make "cheers" a cheer and "super" merely excellent.
 */
export function keyWordOf(lessonId: string, taught: LessonWord): KeyWord {
  const { word, gloss, entry, exampleEn, exampleZh } = taught;
  const isListed = entry !== null && wordKey(entry.headword) === wordKey(word);
  const facts = isListed ? entry : { phonetic: '', tags: [], forms: [], band: 0 };
  return {
    entry: { ...facts, headword: word, gloss, senses: [] },
    example: {
      en: exampleEn,
      zh: exampleZh,
      form: formIn(exampleEn, taught) ?? word,
      contentId: lessonId,
      contentType: 'lesson',
    },
  };
}
