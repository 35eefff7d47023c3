import { runFfmpeg } from './ffmpeg';
import { SAMPLE_RATE, toWav } from './sound';

const KILOBITS_PER_SECOND = 48;

/**
 * Constant bit rate and no header: every frame is 144 bytes and 24 ms. So these files join by
 * concatenation, and a player finds any time in the joined file by arithmetic alone.
 */
export function encodeMp3(ffmpegPath: string, samples: Float32Array): Promise<Buffer> {
  const format = `-ar ${SAMPLE_RATE} -c:a libmp3lame -b:a ${KILOBITS_PER_SECOND}k -write_xing 0 -id3v2_version 0`;
  return runFfmpeg(ffmpegPath, `-f wav -i - ${format} -f mp3 -`.split(' '), toWav(samples));
}

export function mp3DurationMs(byteLength: number): number {
  return (byteLength * 8) / KILOBITS_PER_SECOND;
}
