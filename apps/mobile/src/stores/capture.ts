import type { AddResult } from '@english-podcast/core/vocabulary/actions';
import { draftFromDictionary } from '@english-podcast/core/vocabulary/draft';
import type { WordSource } from '@english-podcast/core/vocabulary/entry';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { chooseCaptures } from '@english-podcast/core/words/capture';
import { create } from 'zustand';
import { getPreference } from './activity';
import { addWords, loadBook, useVocabulary } from './vocabulary';

export interface Capture extends AddResult {
  source: WordSource;
}

/** The latest words that arrived unasked, until the learner has seen them. */
export const useCapture = create<{ capture?: Capture }>(() => ({}));

export function dismissCapture(source: WordSource): void {
  if (useCapture.getState().capture?.source === source) useCapture.setState({ capture: undefined });
}

useVocabulary.subscribe(({ book }, previous) => {
  if (book !== previous.book) useCapture.setState({ capture: undefined });
});

/** Adds words unasked, unless the learner has turned that off. `CaptureNotice` then says what happened. */
export async function captureWords(
  words: readonly KeyWord[],
  source: WordSource,
  { limit, onlyAboveLevel }: { limit?: number; onlyAboveLevel?: boolean } = {},
): Promise<Capture | undefined> {
  if (words.length === 0 || !getPreference('autoCapture')) return undefined;
  const book = await loadBook();
  if (!book) return undefined;
  const aboveLevel = onlyAboveLevel ? getPreference('level') : undefined;
  const drafts = chooseCaptures(words, book, { limit, aboveLevel }).map((word) =>
    draftFromDictionary(word, source),
  );
  const result = await addWords(drafts, 'automatic');
  if (!result || result.added.length + result.capped === 0) return undefined;
  const capture = { ...result, source };
  useCapture.setState({ capture });
  return capture;
}
