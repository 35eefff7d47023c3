import { execa } from 'execa';
import { SAMPLE_RATE, toWav } from '../../src/speech/sound';

export function tone(seconds: number, hertz = 440) {
  return Float32Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, at) => 0.2 * Math.sin((at * 2 * Math.PI * hertz) / SAMPLE_RATE),
  );
}

export const toneWav = (seconds: number, hertz?: number) => toWav(tone(seconds, hertz));

/** Decodes a file or bytes with ffmpeg, from a time on. */
export async function decode(source: string | Buffer, { fromSeconds = 0, seconds = 3600 } = {}) {
  const isPath = typeof source === 'string';
  const output = `-vn -t ${seconds} -ac 1 -ar ${SAMPLE_RATE} -f f32le -`.split(' ');
  const { stdout } = await execa(
    'ffmpeg',
    ['-v', 'error', '-ss', `${fromSeconds}`, '-i', isPath ? source : '-', ...output],
    {
      input: isPath ? '' : source,
      encoding: 'buffer',
      stripFinalNewline: false,
    },
  );
  return new Float32Array(stdout.slice().buffer);
}

export function submission(content: unknown, files: Record<string, Buffer | string | undefined>) {
  const form = new FormData();
  form.set('content', JSON.stringify(content));
  for (const [field, bytes] of Object.entries(files)) {
    if (bytes !== undefined) form.set(field, new Blob([Buffer.from(bytes)]), field);
  }
  return form;
}
