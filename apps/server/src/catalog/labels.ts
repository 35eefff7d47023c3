import { percentKnown } from '@english-podcast/core/catalog/fit';
import { levelKnowsBand } from '@english-podcast/core/levels';
import type { PersonalLabels } from '@english-podcast/core/wire/catalog';
import { KNOWS } from './bookIndex';
import { BAND_BITS, BAND_MASK } from './profile';
import type { Viewer } from './viewer';

const DUE_WORDS_NAMED = 8;

/** Returns the function that labels a video's profile for this learner. */
export function labellerFor({ level, book, dueBefore }: Viewer) {
  // The book has the last word: a saved word is unknown until it is learnt, whatever the level says.
  // The rule is tabled by what the book says and the band, which keeps branches out of the loop.
  const isKnown = Uint8Array.from({ length: Object.keys(KNOWS).length << BAND_BITS }, (_, key) => {
    const knows = key >> BAND_BITS;
    return Number(knows === KNOWS.yes || (knows !== KNOWS.no && levelKnowsBand(level, key & BAND_MASK)));
  });
  const { knows, dueAt, words } = book;

  return (profile: Int32Array): PersonalLabels => {
    const dueWords: string[] = [];
    let dueCount = 0;
    let allWords = 0;
    let knownWords = 0;
    for (let at = 0; at < profile.length; at += 2) {
      const slot = book.slotOf(profile[at] ?? 0);
      const countAndBand = profile[at + 1] ?? 0;
      const count = countAndBand >> BAND_BITS;
      allWords += count;
      knownWords += count * (isKnown[((knows[slot] ?? 0) << BAND_BITS) | (countAndBand & BAND_MASK)] ?? 0);
      if ((dueAt[slot] ?? Infinity) < dueBefore) {
        dueCount += 1;
        if (dueCount <= DUE_WORDS_NAMED) dueWords.push(words[slot]?.word ?? '');
      }
    }
    return { knownPercent: percentKnown(knownWords, allWords), dueCount, dueWords };
  };
}
