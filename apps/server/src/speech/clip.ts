import { encodeMp3 } from './mp3';
import type { Studio } from './studio';
import { recordTrack } from './track';
import type { Speak } from './utterance';

const SPEED = 0.9;
/** Bluetooth earphones swallow the first moment of a sound. */
const PADDING_MS = 120;

/** A word or sentence to be heard on its own. */
export async function speakClip(speak: Speak, text: string, voice: string): Promise<Float32Array> {
  const track = await recordTrack(
    speak,
    [{ text, voice, speed: SPEED, pauseBeforeMs: PADDING_MS }],
    PADDING_MS,
  );
  return track.samples;
}

export async function recordClip(
  { speak, ffmpegPath }: Studio,
  text: string,
  voice: string,
): Promise<Buffer> {
  return encodeMp3(ffmpegPath, await speakClip(speak, text, voice));
}
