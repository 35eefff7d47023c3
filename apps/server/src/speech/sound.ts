export const SAMPLE_RATE = 24_000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const WINDOW = 10 * SAMPLES_PER_MS;
const AUDIBLE_RMS = 0.002;
const TARGET_RMS = 0.09;
const MAX_PEAK = 0.9;

export const toMs = (samples: number) => Math.round(samples / SAMPLES_PER_MS);
export const toSamples = (ms: number) => ms * SAMPLES_PER_MS;

// A recording has millions of samples, so these are plain loops: a callback for each is many times slower.
export function rms(samples: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < samples.length; at++) sum += samples[at]! ** 2;
  return Math.sqrt(sum / samples.length);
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
  let peak = 0;
  for (let at = 0; at < samples.length; at++) peak = Math.max(peak, Math.abs(samples[at]!));
  const gain = Math.min(TARGET_RMS / rms(samples), MAX_PEAK / peak);
  const result = new Float32Array(samples.length);
  for (let at = 0; at < samples.length; at++) result[at] = samples[at]! * gain;
  return result;
}

/** Silent until just before `start`. */
export function fadedInAt(samples: Float32Array, start: number): Float32Array {
  return samples.map((sample, at) => sample * Math.min(1, Math.max(0, 1 + (at - start) / WINDOW)));
}

/** 16-bit mono. */
export function toWav(samples: Float32Array): Buffer {
  const rounded = new Int16Array(samples.length);
  for (let at = 0; at < samples.length; at++) rounded[at] = Math.round(samples[at]! * 0x7fff);
  const pcm = Buffer.from(rounded.buffer);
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
