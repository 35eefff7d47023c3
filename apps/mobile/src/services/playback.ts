import type { Span } from '@english-podcast/core/playback/karaoke';
import { focusManager } from '@tanstack/react-query';
import { createVideoPlayer, type VideoMetadata, type VideoPlayer } from 'expo-video';
import { createStore } from 'zustand';

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  hasEnded: boolean;
  positionMs: number;
  rate: number;
  /** The stretch that repeats, if any. */
  loop?: Span;
}

export interface PlaybackOptions {
  uri: string;
  /** Shown on the lock screen. */
  metadata: VideoMetadata;
  startMs: number;
  autoplay: boolean;
  rate: number;
  /** Called once, when it first plays. */
  onStart(): void;
  /** Time really spent playing, in small steps. A seek adds none. */
  onPlayed(elapsedMs: number): void;
  onSave(positionMs: number, hasEnded: boolean): void;
  onEnd(): void;
}

const KARAOKE_TICK_SECONDS = 0.02;
const RESTING_TICK_SECONDS = 0.25;
/** A tick short of five seconds, so that a killed app never loses more than five. */
const SAVE_EVERY_MS = 4700;

const wholeMs = (ms: number) => Math.max(0, Math.round(ms));

/** One episode in the platform's player. All of it runs on the player's events, since locked phones stop timers. */
export class Playback {
  readonly player: VideoPlayer;
  readonly store;
  private readonly stopListening: (() => void)[];
  /** A player reports 0 until it has loaded and made its first seek. That must not be saved. */
  private isAtStart = true;
  private hasLoaded = false;
  private hasPlayed = false;
  /** False until the learner plays or seeks. A seek of our own can land a little off, which is no progress. */
  private isInUse = false;
  private wantsToPlay: boolean;
  private saved: { positionMs: number; at: number };
  private lastTickAt = Date.now();

  constructor(private readonly options: PlaybackOptions) {
    const { uri, metadata, startMs, autoplay, rate } = options;
    this.wantsToPlay = autoplay;
    this.saved = { positionMs: startMs, at: Date.now() };
    this.store = createStore<PlaybackState>(() => ({
      status: 'loading',
      isPlaying: false,
      hasEnded: false,
      positionMs: startMs,
      rate,
    }));
    this.player = createVideoPlayer({ uri, metadata });
    this.player.staysActiveInBackground = true;
    this.player.showNowPlayingNotification = true;
    this.player.preservesPitch = true;
    const subscriptions = [
      this.player.addListener('statusChange', ({ status }) => this.onStatus(status)),
      this.player.addListener('playingChange', ({ isPlaying }) => this.onPlaying(isPlaying)),
      this.player.addListener('timeUpdate', ({ currentTime }) => this.onTime(this.positionAt(currentTime))),
      this.player.addListener('playToEnd', () => this.onEnd()),
    ];
    this.stopListening = [
      ...subscriptions.map((subscription) => () => subscription.remove()),
      focusManager.subscribe(() => this.settle()),
    ];
  }

  get state(): PlaybackState {
    return this.store.getState();
  }

  play(): void {
    this.wantsToPlay = true;
    if (!this.hasLoaded) return;
    if (this.state.hasEnded) this.seek(0);
    this.player.play();
  }

  pause(): void {
    this.wantsToPlay = false;
    this.player.pause();
  }

  /** A seek ends any repeat, unless it names the next one. */
  seek(positionMs: number, loop?: Span): void {
    this.isInUse = true;
    this.moveTo(wholeMs(positionMs), loop);
  }

  /** Moves to a position that another device saved, without saving it again. */
  catchUp(positionMs: number): void {
    this.isInUse = this.state.isPlaying;
    this.saved = { positionMs, at: Date.now() };
    this.moveTo(positionMs);
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    // On iOS, setting the rate starts a paused player.
    if (this.state.isPlaying) this.player.playbackRate = rate;
  }

  stopRepeating(): void {
    this.store.setState({ loop: undefined });
  }

  dispose(): void {
    for (const stop of this.stopListening) stop();
    this.saveIfMoved();
    this.player.timeUpdateEventInterval = 0;
    this.player.pause();
    this.player.release();
  }

  private moveTo(positionMs: number, loop?: Span): void {
    this.store.setState({ positionMs, hasEnded: false, loop });
    // A player can land a fraction of a millisecond early, which would be the line before.
    if (this.hasLoaded) this.player.currentTime = (positionMs + 0.4) / 1000;
  }

  private onStatus(status: VideoPlayer['status']): void {
    if (status === 'error') this.store.setState({ status: 'failed', isPlaying: false });
    if (status === 'loading') this.store.setState({ status: 'loading' });
    if (status !== 'readyToPlay') return;
    this.store.setState({ status: 'ready' });
    if (this.hasLoaded) return;
    this.hasLoaded = true;
    if (this.state.positionMs > 0) this.moveTo(this.state.positionMs, this.state.loop);
    this.settle();
    if (this.wantsToPlay) this.play();
  }

  private onPlaying(isPlaying: boolean): void {
    this.store.setState({ isPlaying });
    if (isPlaying) {
      // Here and not in `play`: the lock screen and the end of buffering start the player too.
      this.player.playbackRate = this.state.rate;
      this.store.setState({ hasEnded: false });
      if (!this.hasPlayed) this.onFirstPlay();
      this.isInUse = true;
    }
    this.settle();
  }

  private onFirstPlay(): void {
    this.hasPlayed = true;
    this.saved.at = Date.now();
    this.options.onStart();
  }

  private settle(): void {
    if (!this.hasLoaded) return;
    const { isPlaying } = this.state;
    const isInView = focusManager.isFocused();
    if (isPlaying && isInView) {
      this.player.timeUpdateEventInterval = KARAOKE_TICK_SECONDS;
    } else {
      this.player.timeUpdateEventInterval = isPlaying || isInView ? RESTING_TICK_SECONDS : 0;
      this.saveIfMoved();
    }
  }

  /** A player can report no time at all. The server would refuse that, and every record queued with it. */
  private positionAt(seconds: number): number {
    return Number.isFinite(seconds) ? wholeMs(seconds * 1000) : this.state.positionMs;
  }

  private onTime(positionMs: number): void {
    const now = Date.now();
    const elapsedMs = now - this.lastTickAt;
    this.lastTickAt = now;
    if (this.isAtStart && positionMs === 0) return;
    this.isAtStart = false;
    const { isPlaying, rate, loop, status, positionMs: previousMs } = this.state;
    if (positionMs === previousMs || status === 'failed') return;

    this.store.setState({ positionMs });
    if (!isPlaying) return;
    this.options.onPlayed(Math.max(0, Math.min(elapsedMs, (positionMs - previousMs) / rate)));
    if (loop && positionMs >= loop.endMs) this.seek(loop.startMs, loop);
    const unsavedMs = Math.max(now - this.saved.at, Math.abs(positionMs - this.saved.positionMs));
    if (unsavedMs >= SAVE_EVERY_MS) this.save();
  }

  private onEnd(): void {
    const { loop, hasEnded } = this.state;
    if (loop) {
      this.seek(loop.startMs, loop);
      this.play();
    } else if (!hasEnded && !this.isAtStart) {
      // Android can report one end twice.
      this.store.setState({ hasEnded: true, positionMs: this.positionAt(this.player.currentTime) });
      this.pause();
      this.save();
      this.options.onEnd();
    }
  }

  /** An idle device writes nothing, so it cannot outdate the one that is in use. */
  private saveIfMoved(): void {
    if (this.isInUse && !this.isAtStart && this.state.positionMs !== this.saved.positionMs) this.save();
  }

  private save(): void {
    const { positionMs, hasEnded } = this.state;
    this.saved = { positionMs, at: Date.now() };
    this.options.onSave(positionMs, hasEnded);
  }
}
