import { valueOf } from '@english-podcast/core/activity/records';
import { ACTIVE_PLAY_MS } from '@english-podcast/core/activity/streak';
import { localDate } from '@english-podcast/core/calendar';
import { resumePosition } from '@english-podcast/core/playback/resume';
import type { Position } from '@english-podcast/core/wire/activity';
import type { VideoMetadata } from 'expo-video';
import { Playback } from '../services/playback';
import { useAccount } from './account';
import { completeActivity } from './achievements';
import { saveProgress, useActivity } from './activity';
import { countUse } from './caps';

export interface Episode {
  contentId: string;
  contentType: Position['contentType'];
  metadata: VideoMetadata;
  durationMs: number;
  /** In place of the saved position. */
  startMs?: number;
  autoplay: boolean;
  /** The podcast pass at a position. */
  passAt?(positionMs: number): number;
  onEnd(isFirstTime: boolean): void;
}

/** Time played by day and episode, so that leaving the screen for a moment does not start the minute again. */
const playedMs = new Map<string, number>();
useAccount.subscribe(() => playedMs.clear());

function addPlayed(contentId: string, elapsedMs: number): void {
  const key = `${localDate(Date.now())}/${contentId}`;
  const before = playedMs.get(key) ?? 0;
  playedMs.set(key, before + elapsedMs);
  if (before < ACTIVE_PLAY_MS && before + elapsedMs >= ACTIVE_PLAY_MS) completeActivity();
}

function savedPosition(contentId: string): Position | undefined {
  return valueOf(useActivity.getState().records, 'progress', contentId);
}

/** Plays an episode under the learner's rules: resume, saved progress, the daily count and the active minute. */
export function startEpisode(uri: string, episode: Episode): { playback: Playback; stop(): void } {
  const { contentId, contentType, metadata, durationMs, autoplay } = episode;
  let known = savedPosition(contentId);
  let hasFinished = known?.finished ?? false;
  const playback = new Playback({
    uri,
    metadata,
    autoplay,
    startMs: episode.startMs ?? resumePosition(known?.positionMs, durationMs),
    onStart: () => countUse('episode', contentId),
    onPlayed: (elapsedMs) => addPlayed(contentId, elapsedMs),
    onEnd() {
      episode.onEnd(!hasFinished);
      hasFinished = true;
    },
    onSave(positionMs, hasEnded) {
      const finished = hasEnded || (known?.finished ?? false);
      const passIndex = episode.passAt?.(positionMs) ?? 1;
      saveProgress(contentId, { contentType, positionMs, passIndex, durationMs, finished });
    },
  });
  const stopFollowing = useActivity.subscribe(() => {
    const latest = savedPosition(contentId);
    if (latest && latest.positionMs !== known?.positionMs) playback.catchUp(latest.positionMs);
    known = latest;
  });
  return {
    playback,
    stop() {
      stopFollowing();
      playback.dispose();
    },
  };
}
