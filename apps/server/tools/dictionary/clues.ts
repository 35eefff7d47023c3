import { wordKey } from '@english-podcast/core/text/tokens';
import { LITERAL } from '../../src/dictionary/record';
import type { Draft, Drafts } from './drafts';
import { readLayerFile } from './layerFile';
import { splitPos } from './senses';

/** The entry's sense that shares a term with this one, which is added if there is none. */
function senseIndex(draft: Draft, written: string): number {
  const sense = splitPos(written);
  const terms = sense.zh.split('；');
  const index = draft.senses.findIndex(
    ({ pos, zh }) => pos === sense.pos && terms.some((term) => zh.includes(term)),
  );
  if (index >= 0) return index;
  draft.senses = [...draft.senses, sense];
  return draft.senses.length - 1;
}

export function attachClues(drafts: Drafts): void {
  for (const { headword, senses, third, place } of readLayerFile('clues')) {
    const draft = drafts.get(wordKey(headword));
    if (!draft) throw new Error(`${place}: "${headword}" is not in the dictionary.`);
    if (!third) throw new Error(`${place}: expected clues in the third column.`);
    const sense = senses === '-' ? LITERAL : senseIndex(draft, senses);
    for (const clue of third.toLowerCase().split(/,\s*/)) draft.clues.push([sense, ...clue.split(' ')]);
  }
}
