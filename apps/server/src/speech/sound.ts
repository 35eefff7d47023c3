export const SAMPLE_RATE = 24_000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const WINDOW = 10 * SAMPLES_PER_MS;
const AUDIBLE_RMS = 0.002;
const TARGET_RMS = 0.09;
const MAX_PEAK = 0.9;

export const toMs = (samples: number) => Math.round(samples / SAMPLES_PER_MS);
export const toSamples = (ms: number) => ms * SAMPLES_PER_MS;

export function rms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** The stretch between leading and trailing silence. */
export function audibleRange(samples: Float32Array): [start: number, end: number] {
  const isSilent = (start: number) => rms(samples.subarray(start, start + WINDOW)) < AUDIBLE_RMS;
  let [start, end] = [0, samples.length];
  while (start < end && isSilent(start)) start += WINDOW;
  while (start < end && isSilent(end - WINDOW)) end -= WINDOW;
  return [start, end];
}

/** Voices differ in level by several decibels, which is tiring in a dialogue. */
export function levelled(samples: Float32Array): Float32Array {
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_RMS / rms(samples), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
}

/** Silent until just before `start`. */
export function fadedInAt(samples: Float32Array, start: number): Float32Array {
  return samples.map((sample, at) => sample * Math.min(1, Math.max(0, 1 + (at - start) / WINDOW)));
}

/** 16-bit mono. */
export function toWav(samples: Float32Array): Buffer {
  const pcm = Buffer.from(Int16Array.from(samples, (sample) => Math.round(sample * 0x7fff)).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}
