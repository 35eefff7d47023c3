import fc from 'fast-check';
import { createEntry } from '../../src/vocabulary/draft';

export const SETTINGS = { seed: 20270106, numRuns: 150 };

export const anyRandom = fc
  .infiniteStream(fc.noBias(fc.nat(999_999)))
  .map((stream) => () => stream.next().value / 1_000_000);

export function entryOf(word: string, more = {}) {
  return createEntry('learner', { word, gloss: 'v. 选择', source: 'video', ...more }, { now: 0, stamp: 1 });
}
