import type { Clip } from '@english-podcast/core/words/clip';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { createStore } from 'zustand';

export type ClipStatus = 'loading' | 'playing' | 'stopped' | 'failed';

const TICK_SECONDS = 0.04;

/** A subtitle's times hug the speech, so a clip cut exactly to them loses its first and last sounds. */
const MARGIN_MS = 120;

/** Plays one sentence of a video. It is apart from episode playback: it saves no position and counts nothing. */
export class ClipPlayer {
  readonly player: VideoPlayer;
  readonly status = createStore<ClipStatus>(() => 'loading');
  private readonly subscriptions: { remove(): void }[];
  private hasStarted = false;
  /** Unset until a seek lands, as the player still reports the end of the last run. */
  private firstPositionMs?: number;

  constructor(
    uri: string,
    private readonly clip: Clip,
  ) {
    this.player = createVideoPlayer({ uri });
    this.subscriptions = [
      this.player.addListener('statusChange', ({ status }) => {
        if (status === 'error') this.status.setState('failed');
        if (status === 'readyToPlay' && !this.hasStarted) this.play();
      }),
      this.player.addListener('timeUpdate', ({ currentTime }) => this.onTime(currentTime * 1000)),
      this.player.addListener('playToEnd', () => this.stop()),
    ];
  }

  play(): void {
    if (this.hasStarted) this.status.setState('playing');
    this.hasStarted = true;
    this.firstPositionMs = undefined;
    this.player.currentTime = Math.max(0, this.clip.startMs - MARGIN_MS) / 1000;
    this.player.timeUpdateEventInterval = TICK_SECONDS;
    this.player.play();
  }

  stop(): void {
    this.player.timeUpdateEventInterval = 0;
    this.player.pause();
    this.status.setState('stopped');
  }

  dispose(): void {
    for (const subscription of this.subscriptions) subscription.remove();
    this.stop();
    this.player.release();
  }

  /** Stops by the reported position: a timer would cut the sentence short after a stall or an early landing. */
  private onTime(positionMs: number): void {
    if (positionMs < this.clip.endMs) this.firstPositionMs ??= positionMs;
    if (this.firstPositionMs === undefined) return;
    if (positionMs >= this.clip.endMs + MARGIN_MS) this.stop();
    // A player is ready once it has the video's start. The clip has loaded only when the position moves.
    else if (this.status.getState() === 'loading' && positionMs > this.firstPositionMs)
      this.status.setState('playing');
  }
}
