import { toMs, toSamples } from './sound';
import type { Speak, SpeechRequest, TimeRange } from './utterance';

export interface TrackLine extends SpeechRequest {
  pauseBeforeMs: number;
}

export interface Track {
  samples: Float32Array;
  durationMs: number;
  lines: { startMs: number; endMs: number; words: TimeRange[] }[];
}

/** Speaks the lines one at a time and lays them end to end. */
export async function recordTrack(speak: Speak, lines: TrackLine[], pauseAfterMs: number): Promise<Track> {
  const placed = [];
  let positionMs = 0;
  for (const { pauseBeforeMs, ...request } of lines) {
    const utterance = await speak(request);
    const startMs = positionMs + pauseBeforeMs;
    positionMs = startMs + toMs(utterance.samples.length);
    placed.push({ ...utterance, startMs, endMs: positionMs });
  }

  const durationMs = positionMs + pauseAfterMs;
  const samples = new Float32Array(toSamples(durationMs));
  for (const line of placed) samples.set(line.samples, toSamples(line.startMs));
  return {
    samples,
    durationMs,
    lines: placed.map(({ startMs, endMs, words }) => ({
      startMs,
      endMs,
      words: words.map(([start, end]) => [startMs + start, startMs + end]),
    })),
  };
}
