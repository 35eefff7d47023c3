import { tokenize, wordKey } from '../text/tokens';
import type { LessonWord } from '../wire/lessons';

type Target = Pick<LessonWord, 'word' | 'forms'>;

const PARTICLES = ['up', 'down', 'in', 'out', 'on', 'off', 'over', 'back', 'away'];
/** As in "top my travel card up". */
const LONGEST_OBJECT = 3;

/** A text's words, cut at hyphens too and without a possessive, so that "to go box" is "to-go box". */
function piecesOf(text: string) {
  return tokenize(text).flatMap((token) =>
    [...token.text.matchAll(/[^-]+/g)].map(({ 0: piece, index }) => ({
      key: wordKey(piece).replace(/'s$/, ''),
      start: token.start + index,
      end: token.start + index + piece.length,
    })),
  );
}

function findForm(said: ReturnType<typeof piecesOf>, form: string) {
  const wanted = piecesOf(form).map(({ key }) => key);
  const [verb, particle = ''] = wanted;
  const maySeparate = wanted.length === 2 && PARTICLES.includes(particle);
  for (const [index, first] of said.entries()) {
    if (first.key !== verb) continue;
    const isWhole = wanted.every((key, offset) => said[index + offset]?.key === key);
    const following = maySeparate ? said.slice(index + 1, index + 2 + LONGEST_OBJECT) : [];
    const last = isWhole ? said[index + wanted.length - 1] : following.find(({ key }) => key === particle);
    if (last) return { start: first.start, end: last.end };
  }
  return undefined;
}

/** The word as the sentence says it, in whichever form; undefined when the sentence does not use it. */
export function formIn(sentence: string, { word, forms }: Target): string | undefined {
  const said = piecesOf(sentence);
  for (const form of [word, ...forms]) {
    const found = findForm(said, form);
    if (found) return sentence.slice(found.start, found.end);
  }
  return undefined;
}

export function wordsUsed<Word extends Target>(sentences: readonly string[], words: readonly Word[]): Word[] {
  return words.filter((word) => sentences.some((sentence) => formIn(sentence, word) !== undefined));
}
