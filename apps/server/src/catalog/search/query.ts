import { wordKey } from '@english-podcast/core/text/tokens';
import { entryOf } from '../../dictionary/lookUp';
import { wordHash } from '../wordHash';
import { lemmaNeedle, sequenceNeedle, sequenceTerms } from './terms';
import { stemsOf } from './words';

/** What a search looks for, in the index and then in a video's lines. */
export interface Search {
  /** A title matches if it has all of these. Absent when titles are not searched. */
  titleTerms?: number[];
  /** A transcript is a candidate if it has all the terms of any one of these. */
  transcriptTerms: number[][];
  /** The line that holds most of these is the hit. */
  needles: string[];
  /** Whether the words must stand together in one line. */
  isExact: boolean;
  /** What to mark in the hit. */
  sequences: string[][];
  lemma?: string;
}

/** Words, or runs of Chinese, as they stand between spaces and punctuation. */
function partsOf(text: string): string[][] {
  const runs = text.match(/\p{Script=Han}+|[^\p{Script=Han}\s,;，、；]+/gu) ?? [];
  return runs.map(stemsOf).filter((stems) => stems.length > 0);
}

function exactSearch(stems: string[], lemma: string): Search {
  return {
    transcriptTerms: [sequenceTerms(stems), [wordHash(lemma)]],
    needles: [sequenceNeedle(stems), lemmaNeedle(lemma)],
    isExact: true,
    sequences: [stems],
    lemma,
  };
}

/** The searches to try in turn: the words together, then anywhere in one video. None for mere punctuation. */
export function searchesFor(text: string): Search[] {
  const parts = partsOf(text);
  if (parts.length === 0) return [];
  const stems = parts.flat();
  const everyPart = parts.flatMap(sequenceTerms);
  const together = { ...exactSearch(stems, stems.join(' ')), titleTerms: everyPart };
  const apart = {
    transcriptTerms: [everyPart],
    needles: parts.map(sequenceNeedle),
    isExact: false,
    sequences: parts,
  };
  return parts.length > 1 ? [together, apart] : [together];
}

/** A headword is matched by the lemma that each line gives its words, so "a building" is not "build". */
export function searchesForWord(word: string): Search[] {
  const lemma = wordKey(word);
  const stems = stemsOf(word);
  if (stems.length === 0) return [];
  if (stems.length > 1 || !entryOf(lemma)) return [exactSearch(stems, lemma)];
  return [
    {
      transcriptTerms: [[wordHash(lemma)]],
      needles: [lemmaNeedle(lemma)],
      isExact: true,
      sequences: [],
      lemma,
    },
  ];
}
