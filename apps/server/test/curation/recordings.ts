import { join } from 'node:path';
import { execa } from 'execa';
import { json3, srt } from '../subtitles/files';

const SENTENCES = ['Honey bees dance to share news.', 'The angle shows where flowers grow.'];
const WORD_MS = 300;

const timed = SENTENCES.join(' ')
  .split(' ')
  .map((word, index): [string, number] => [word.toLowerCase().replace('.', ''), 100 + index * WORD_MS]);

export const CAPTIONS = {
  english: srt([0, 1850, SENTENCES[0]!], [1900, 3800, SENTENCES[1]!]),
  chinese: srt([0, 1850, '蜜蜂用舞蹈分享消息。'], [1900, 3800, '角度表示花在哪里。']),
  automatic: json3(3800, timed.slice(0, 6), timed.slice(6)),
};

export const ffmpeg = (...args: string[]) => execa('ffmpeg', ['-v', 'error', '-y', ...args]);

/** Four seconds of test pattern and tone, in whatever the name's extension implies. */
export async function makeRecording(folder: string, name: string, ...options: string[]) {
  const path = join(folder, name);
  const inputs = ['testsrc=s=320x180:r=10:d=4', 'sine=d=4'].flatMap((source) => [
    '-f',
    'lavfi',
    '-i',
    source,
  ]);
  await ffmpeg(...inputs, '-pix_fmt', 'yuv420p', ...options, path);
  return path;
}

export async function codecsOf(path: string) {
  const { stdout } = await execa('ffprobe', [
    '-v',
    'error',
    '-show_entries',
    'stream=codec_name',
    '-of',
    'csv=p=0',
    path,
  ]);
  return stdout.split('\n');
}
