import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { runFfmpeg } from '../speech/ffmpeg';
import { encodeMp3 } from '../speech/mp3';
import { audibleRange, levelled, SAMPLE_RATE } from '../speech/sound';
import { invalidField } from './submission';

/** Playlist formats are left out: they would have ffmpeg open other files. */
const FORMATS = 'wav,mp3,mov,ogg,flac,aac,aiff,matroska';

/** Turns an editor's recording into the library's own format and loudness. */
export async function importRecording(
  { settings }: Context,
  field: string,
  bytes: Buffer,
  maxSeconds: number,
): Promise<Buffer> {
  const samples = await decode(settings.FFMPEG_PATH, bytes, maxSeconds + 1).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : invalidField(field, 'must be a WAV, MP3, M4A, Ogg or FLAC recording');
  });
  if (samples.length > maxSeconds * SAMPLE_RATE)
    throw invalidField(field, `is longer than ${maxSeconds} seconds`);
  const [start, end] = audibleRange(samples);
  if (start >= end) throw invalidField(field, 'is silent');
  return encodeMp3(settings.FFMPEG_PATH, levelled(samples));
}

async function decode(ffmpegPath: string, bytes: Buffer, seconds: number): Promise<Float32Array> {
  const folder = await mkdtemp(join(tmpdir(), 'recording-'));
  try {
    // An M4A file often keeps its index at the end, which a pipe cannot reach.
    const file = join(folder, 'upload');
    await writeFile(file, bytes);
    const output = `-t ${seconds} -ac 1 -ar ${SAMPLE_RATE} -f f32le -`.split(' ');
    const pcm = await runFfmpeg(ffmpegPath, ['-format_whitelist', FORMATS, '-i', file, ...output]);
    return new Float32Array(Uint8Array.from(pcm).buffer);
  } finally {
    await rm(folder, { recursive: true });
  }
}
