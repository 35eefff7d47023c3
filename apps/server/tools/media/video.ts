import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { toWav } from '../../src/speech/sound';
import type { Track } from '../../src/speech/track';

const FRAMES_PER_SECOND = 5;
/** Keyframes are most of the picture's bytes. A seek decodes at most this many frames, nearly all empty. */
const FRAMES_PER_KEYFRAME = 50;

export interface Slide {
  png: Uint8Array;
  startMs: number;
}

export async function encodeVideo(ffmpegPath: string, slides: Slide[], track: Track): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), 'talk-'));
  try {
    const playlist = slides.map(({ startMs }, index) => {
      const endMs = slides[index + 1]?.startMs ?? track.durationMs;
      return `file ${index}.png\nduration ${(endMs - startMs) / 1000}\n`;
    });
    // ffmpeg ignores the duration of a list's last file.
    await writeFile(join(folder, 'slides.txt'), `${playlist.join('')}file ${slides.length - 1}.png\n`);
    await Promise.all(slides.map(({ png }, index) => writeFile(join(folder, `${index}.png`), png)));
    await writeFile(join(folder, 'speech.wav'), toWav(track.samples));
    const options = [
      '-v error -f concat -i slides.txt -i speech.wav',
      `-vf scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAMES_PER_SECOND}`,
      '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
      `-c:v libx264 -profile:v high -tune stillimage -crf 27 -g ${FRAMES_PER_KEYFRAME} -keyint_min 1 -threads 1`,
      '-c:a aac -b:a 56k -movflags +faststart -fflags +bitexact',
      `-t ${track.durationMs / 1000} video.mp4`,
    ];
    await execa(ffmpegPath, options.join(' ').split(' '), { cwd: folder });
    return await readFile(join(folder, 'video.mp4'));
  } finally {
    await rm(folder, { recursive: true });
  }
}
