import type { Token } from '@english-podcast/core/wire/subtitles';
import { annotate } from '../dictionary/annotate';

const SENTENCE_END =
  /(?<=[.!?…]["'”’)]?)(?<!\b(?:Mr|Mrs|Ms|Dr|St|vs|[A-Z]|[a-z]\.[a-z])\.)\s(?![^[\]]{0,80}\])/;
const SHORTEST = 9;
const USUAL = 14;
const LONGEST = 36;

function cutToUsualLength(tokens: Token[]): Token[][] {
  if (tokens.length <= LONGEST) return [tokens];
  const pieces = Math.round(tokens.length / USUAL);
  const boundary = (piece: number) => Math.round((piece * tokens.length) / pieces);
  return Array.from({ length: pieces }, (_, piece) => tokens.slice(boundary(piece), boundary(piece + 1)));
}

/**
 * The text as annotated stretches of a sentence's length. Short turns are joined and unpunctuated runs
 * are cut, so that the same speech rates alike however its captions were punctuated.
 */
export function sentencesOf(text: string): Token[][] {
  const sentences: Token[][] = [];
  for (const tokens of text.split(SENTENCE_END).flatMap((sentence) => cutToUsualLength(annotate(sentence)))) {
    const previous = sentences.at(-1);
    if (previous && previous.length < SHORTEST) previous.push(...tokens);
    else sentences.push(tokens);
  }
  return sentences;
}
