import { encodeMp3 } from './mp3';
import type { Studio } from './studio';
import { recordTrack } from './track';
import type { Speak } from './utterance';
import { voiceLanguage } from './voices';

const SPEED = 0.9;
/** Bluetooth earphones swallow the first moment of a sound. */
const PADDING_MS = 120;

/** A word or sentence to be heard on its own. */
export async function speakClip(speak: Speak, text: string, voice: string): Promise<Float32Array> {
  // Left alone, the British voices put a vowel at each end of a lone word: "a chemist-a".
  const bare = voiceLanguage(voice) === 'uk';
  const line = { text, voice, speed: SPEED, bare, pauseBeforeMs: PADDING_MS };
  const track = await recordTrack(speak, [line], PADDING_MS);
  return track.samples;
}

export async function recordClip(
  { speak, ffmpegPath }: Studio,
  text: string,
  voice: string,
): Promise<Buffer> {
  return encodeMp3(ffmpegPath, await speakClip(speak, text, voice));
}
