import type { SubtitleLine, WordTiming } from '@english-podcast/core/wire/subtitles';
import { annotate } from '../dictionary/annotate';
import type { DraftLine } from './draft';

export function buildTrack(videoId: string, drafts: DraftLine[]): SubtitleLine[] {
  return drafts.map(({ times = [], ...draft }, index) => {
    const tokens = annotate(draft.textEn, draft.textZh);
    if (times.length > 0 && times.length !== tokens.length) {
      throw new Error(
        `Line ${index + 1} of ${videoId} has ${times.length} times for ${tokens.length} tokens`,
      );
    }
    const words = tokens.flatMap(({ text, lemma }, at): WordTiming[] => {
      const span = times[at];
      return span ? [{ text, startMs: span[0], endMs: span[1], lemma: lemma ?? text }] : [];
    });
    return { id: `${videoId}:${index}`, videoId, index, ...draft, words, tokens };
  });
}
