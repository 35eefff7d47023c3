import * as Speech from 'expo-speech';
import { mediaUrl } from '../lib/serverAddress';
import { fetchAudio, playAudio, stopAudio } from './audioFile';

/** A word that the server has not spoken before can take longer than a learner will wait. */
const PATIENCE_MS = 2500;

let latestRequest = 0;

export function stopSound(): void {
  latestRequest += 1;
  stopAudio();
  void Speech.stop();
}

function speakOnDevice(text: string): Promise<void> {
  return new Promise((resolve) => {
    const done = () => resolve();
    Speech.speak(text, { language: 'en-US', rate: 0.8, onDone: done, onStopped: done, onError: done });
  });
}

/** Plays a short recording, or has the device's voice say `text` when it cannot be had. Resolves at its end. */
export async function playSound(url: string, text: string): Promise<void> {
  stopSound();
  const request = latestRequest;
  const tooSlow = new Promise<never>((_resolve, reject) => setTimeout(reject, PATIENCE_MS));
  try {
    const uri = await Promise.race([fetchAudio(mediaUrl(url)), tooSlow]);
    if (request === latestRequest) await playAudio(uri);
  } catch {
    if (request === latestRequest) await speakOnDevice(text);
  }
}

export function pronounce(word: string): Promise<void> {
  return playSound(`/speech/${encodeURIComponent(word)}`, word);
}
