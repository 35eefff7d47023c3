import { lastStarted } from '../playback/karaoke';
import type { PodcastEpisode } from '../wire/podcasts';

/** The whole loop. A free learner's episode ends one pass short of it. */
export const PASS_LANGUAGES = ['en', 'en', 'en', 'zh', 'en'] as const;

type TimedEpisode = Pick<PodcastEpisode, 'passes' | 'lines'>;

/** The number of the pass at a position. The very end of the audio still belongs to the last pass. */
export function passAt({ passes }: TimedEpisode, positionMs: number): number {
  return Math.max(0, lastStarted(passes, positionMs)) + 1;
}

/** A pass's lines in its own language, timed from the start of the whole episode. */
export function transcriptOf({ passes, lines }: TimedEpisode, passNumber: number) {
  const pass = passes[passNumber - 1];
  if (!pass) return [];
  return lines[pass.language].map((line) => ({
    ...line,
    startMs: pass.startMs + line.startMs,
    endMs: pass.startMs + line.endMs,
  }));
}
