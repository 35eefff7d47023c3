import { stat } from 'node:fs/promises';
import { z } from 'zod';
import type { Settings } from '../settings';
import { SupplyError } from './errors';
import { runTool, ToolFailure } from './tool';

const inputOnly = (formats: string) => ['-protocol_whitelist', 'file', '-format_whitelist', formats];
/** A playlist posing as a video could otherwise make ffmpeg read other files or addresses. */
export const MEDIA_INPUT_ONLY = inputOnly('mov,matroska,avi,flv,mpegts,mpeg,asf,ogg,mp3,aac,wav,aiff,flac');
const PICTURE_INPUT_ONLY = inputOnly('image2,jpeg_pipe,png_pipe,webp_pipe');

const MAX_COPIED_HEIGHT = 720;
const MAX_COPIED_BITS_PER_SECOND = 1_500_000;
const ENCODED_HEIGHT = 480;
/** The picture of a recording that has only sound. */
const PLAIN_PICTURE = ['-f', 'lavfi', '-i', 'color=c=0x312E81:s=640x360:r=1'];
const THUMBNAIL_FRAME = 'scale=640:360:force_original_aspect_ratio=increase,crop=640:360';

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number().catch(0), bit_rate: z.coerce.number().catch(Infinity) }),
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      pix_fmt: z.string().optional(),
      height: z.number().default(0),
      disposition: z.object({ attached_pic: z.number() }),
    }),
  ),
});

interface Recording {
  path: string;
  durationSec: number;
  hasPicture: boolean;
  /** Whether phones play its picture and its sound as they are. */
  keepsPicture: boolean;
  keepsSound: boolean;
}

export class Ffmpeg {
  constructor(
    private readonly settings: Settings,
    private readonly signal?: AbortSignal,
  ) {}

  async probe(path: string): Promise<Recording> {
    const args = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', ...MEDIA_INPUT_ONLY, path];
    const json = await this.run(this.settings.FFPROBE_PATH, args).catch((error: unknown) => {
      throw error instanceof ToolFailure
        ? new SupplyError('It is not a video or sound file, or it is damaged')
        : error;
    });
    const { format, streams } = probeSchema.parse(JSON.parse(json));
    const picture = streams.find(
      (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
    );
    const sound = streams.find((stream) => stream.codec_type === 'audio');
    if (!sound) throw new SupplyError('The video has no sound');
    const isLight =
      (picture?.height ?? 0) <= MAX_COPIED_HEIGHT && format.bit_rate <= MAX_COPIED_BITS_PER_SECOND;
    return {
      path,
      durationSec: format.duration,
      hasPicture: picture !== undefined,
      keepsPicture: picture?.codec_name === 'h264' && picture.pix_fmt === 'yuv420p' && isLight,
      keepsSound: sound.codec_name === 'aac',
    };
  }

  /** H.264 and AAC in an MP4 that starts playing before it has all arrived. Stops just past `maxBytes`. */
  async encodeForPhones(
    source: Recording,
    thumbnail: string,
    target: string,
    maxBytes: number,
    onProgress: (share: number) => void,
  ) {
    const picture = source.hasPicture
      ? ['-map', '0:V:0']
      : ['-loop', '1', '-framerate', '1', '-i', thumbnail, '-map', '1:v', '-t', String(source.durationSec)];
    const encoder = [
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26', '-maxrate', '1200k', '-bufsize', '2400k'],
      ...['-pix_fmt', 'yuv420p', '-force_key_frames', 'expr:gte(t,n_forced*4)'],
      ...['-vf', `scale=-2:'2*trunc(min(${ENCODED_HEIGHT},ih)/2)'`],
    ];
    const args = [
      ...[...MEDIA_INPUT_ONLY, '-i', source.path, ...picture, '-map', '0:a:0', '-map_metadata', '-1'],
      ...(source.keepsPicture ? ['-c:v', 'copy'] : encoder),
      ...(source.keepsSound ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-b:a', '96k', '-ac', '2']),
      ...['-movflags', '+faststart', '-fs', String(maxBytes + 1), '-progress', 'pipe:1', target],
    ];
    await this.convert(args, (line) => {
      const microseconds = /^out_time_us=(\d+)/.exec(line)?.[1];
      if (microseconds && source.durationSec) onProgress(Number(microseconds) / 1e6 / source.durationSec);
    });
  }

  isPicture(path: string): Promise<boolean> {
    return this.convert([...PICTURE_INPUT_ONLY, '-xerror', '-i', path, '-f', 'null', '-']).then(
      () => true,
      (error: unknown) => (error instanceof ToolFailure ? false : Promise.reject(error)),
    );
  }

  /** From the given picture if it can be read, else from a frame a tenth of the way in. */
  async makeThumbnail(source: Recording, picture: string | undefined, target: string): Promise<void> {
    const frame = ['-ss', String(source.durationSec / 10), ...MEDIA_INPUT_ONLY, '-i', source.path];
    const inputs = [picture && [...PICTURE_INPUT_ONLY, '-i', picture], source.hasPicture && frame];
    const draw = (input: string[]) =>
      this.convert([...input, '-vf', THUMBNAIL_FRAME, '-frames:v', '1', '-q:v', '5', target]);
    for (const input of inputs) {
      const drawn =
        input &&
        (await draw(input)
          .then(() => stat(target))
          .catch(() => undefined));
      if (drawn) return;
    }
    await draw(PLAIN_PICTURE);
  }

  private convert(args: string[], onLine?: (line: string) => void): Promise<string> {
    return this.run(this.settings.FFMPEG_PATH, ['-v', 'error', '-nostdin', '-y', ...args], onLine);
  }

  private run(program: string, args: string[], onLine?: (line: string) => void): Promise<string> {
    return runTool(program, args, {
      silenceSeconds: this.settings.TOOL_TIMEOUT_SECONDS,
      signal: this.signal,
      onLine,
    }).then(String);
  }
}
