import { valueOf } from '@english-podcast/core/activity/records';
import { ACTIVE_PLAY_MS } from '@english-podcast/core/activity/streak';
import { localDate } from '@english-podcast/core/calendar';
import { resumePosition } from '@english-podcast/core/playback/resume';
import type { Position } from '@english-podcast/core/wire/activity';
import type { VideoMetadata } from 'expo-video';
import { Playback } from '../services/playback';
import { useAccount } from './account';
import { completeActivity } from './achievements';
import { saveProgress, syncActivityNow, useActivity } from './activity';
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
/** By episode, so that the speed outlasts a retry, a finished download or a purchase, which each replace the player. */
const rates = new Map<string, number>();

useAccount.subscribe(() => {
  playedMs.clear();
  rates.clear();
});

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
  let hasSaved = false;
  const playback = new Playback({
    uri,
    metadata,
    autoplay,
    rate: rates.get(contentId) ?? 1,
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
      known = { contentType, positionMs, passIndex, durationMs, finished };
      hasSaved = true;
      saveProgress(contentId, known);
    },
  });
  const stopFollowing = useActivity.subscribe(() => {
    const latest = savedPosition(contentId);
    // In its first seconds, even a playing episode gives way: it began where this device last heard that it was.
    const mayMove = hasSaved ? !playback.state.isPlaying : episode.startMs === undefined;
    if (mayMove && latest && latest.positionMs !== known?.positionMs)
      playback.catchUp(resumePosition(latest.positionMs, durationMs));
    known = latest;
  });
  syncActivityNow();
  return {
    playback,
    stop() {
      stopFollowing();
      rates.set(contentId, playback.state.rate);
      playback.dispose();
    },
  };
}
