import { EventEmitter } from 'node:events';

/** Stands in for expo-video's player. It loads and advances only when a test says so. */
class StandInPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  timeUpdateEventInterval = 0;
  isReleased = false;
  private readonly events = new EventEmitter();

  constructor(public source) {}

  addListener(event: string, listener) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source) {
    Object.assign(this, { source, currentTime: 0 });
  }

  release() {
    this.isReleased = true;
  }

  load(durationSeconds = 600) {
    this.duration = durationSeconds;
    this.setStatus('readyToPlay');
  }

  fail(message = 'The source could not be loaded') {
    this.setStatus('error', { message });
  }

  /** Reports a position, as after a seek. No time passes. */
  report(seconds: number) {
    this.currentTime = seconds;
    this.events.emit('timeUpdate', { currentTime: seconds });
  }

  /** Lets the clock run, and the position with it while playing. No timer fires, as on a locked Android phone. */
  advance(seconds: number, step = 0.25) {
    for (let passed = 0; passed < seconds; passed += step) {
      jest.setSystemTime(Date.now() + step * 1000);
      this.report(this.currentTime + (this.playing ? step * this.playbackRate : 0));
    }
  }

  finish() {
    this.report(this.duration);
    this.setPlaying(false);
    this.events.emit('playToEnd');
  }

  private setStatus(status: string, error?) {
    this.status = status;
    this.events.emit('statusChange', { status, error });
  }

  private setPlaying(isPlaying: boolean) {
    if (this.isReleased) throw new Error('The player has been released.');
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}

/** Every player that the app has made in this test, oldest first. */
export const players: StandInPlayer[] = [];

export function resetPlayers() {
  players.length = 0;
}

export function videoStandIn() {
  return {
    VideoView: 'VideoView',
    createVideoPlayer(source) {
      players.push(new StandInPlayer(source));
      return players.at(-1);
    },
  };
}
