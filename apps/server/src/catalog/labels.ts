import { percentKnown } from '@english-podcast/core/catalog/fit';
import { HARDEST_BAND, levelKnowsBand } from '@english-podcast/core/levels';
import type { PersonalLabels } from '@english-podcast/core/wire/catalog';
import { BAND_BITS, BAND_MASK } from './profile';
import type { Viewer } from './viewer';

const DUE_WORDS_NAMED = 8;

/** The book has the last word: a saved word is unknown until it is learnt, whatever the level says. */
export function labelsFor({ level, book, dueBefore }: Viewer, profile: Int32Array): PersonalLabels {
  const knowsBand = Array.from({ length: HARDEST_BAND + 1 }, (_, band) => levelKnowsBand(level, band));
  const dueWords: string[] = [];
  let allWords = 0;
  let knownWords = 0;
  for (let at = 0; at < profile.length; at += 2) {
    const saved = book.get(profile[at] ?? 0);
    const countAndBand = profile[at + 1] ?? 0;
    const count = countAndBand >> BAND_BITS;
    allWords += count;
    if (saved?.isKnown ?? knowsBand[countAndBand & BAND_MASK]) knownWords += count;
    if (saved && saved.dueAt < dueBefore) dueWords.push(saved.word);
  }
  return {
    knownPercent: percentKnown(knownWords, allWords),
    dueCount: dueWords.length,
    dueWords: dueWords.slice(0, DUE_WORDS_NAMED),
  };
}
