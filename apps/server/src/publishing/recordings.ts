import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { MEDIA_INPUT_ONLY } from '../curation/ffmpeg';
import { ToolFailure } from '../curation/tool';
import { inWorkFolder } from '../curation/workFolder';
import { invalidField } from '../http/errors';
import { runFfmpeg } from '../speech/ffmpeg';
import { encodeMp3 } from '../speech/mp3';
import { audibleRange, levelled, SAMPLE_RATE } from '../speech/sound';

/** Turns an editor's recording into the library's own format and loudness. */
export async function importRecording(
  context: Context,
  field: string,
  bytes: Buffer,
  maxSeconds: number,
): Promise<Buffer> {
  const samples = await decode(context, bytes, maxSeconds + 1).catch((error: unknown) => {
    throw error instanceof ToolFailure
      ? invalidField(field, 'must be a WAV, MP3, M4A, Ogg or FLAC recording')
      : error;
  });
  if (samples.length > maxSeconds * SAMPLE_RATE)
    throw invalidField(field, `is longer than ${maxSeconds} seconds`);
  const [start, end] = audibleRange(samples);
  if (start >= end) throw invalidField(field, 'is silent');
  return encodeMp3(context.settings.FFMPEG_PATH, levelled(samples));
}

function decode(context: Context, bytes: Buffer, seconds: number): Promise<Float32Array> {
  return inWorkFolder(context, `recording-${randomUUID()}`, async (folder) => {
    // An M4A file often keeps its index at the end, which a pipe cannot reach.
    const file = join(folder, 'upload');
    await writeFile(file, bytes);
    const output = `-t ${seconds} -ac 1 -ar ${SAMPLE_RATE} -f f32le -`.split(' ');
    const pcm = await runFfmpeg(context.settings.FFMPEG_PATH, [...MEDIA_INPUT_ONLY, '-i', file, ...output]);
    return new Float32Array(new Uint8Array(pcm).buffer);
  });
}
