import { mkdtemp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../settings';
import { readSubtitleFile, type SubtitleFile } from '../../subtitles/file';
import { MAX_SUBTITLE_BYTES } from '../../subtitles/limits';
import { SupplyError } from '../errors';
import { MEDIA_INPUT_ONLY } from '../ffmpeg';
import { runTool } from '../tool';
import { webAddressSchema } from './addresses';
import { behindGuard } from './guard';
import { CAPTION_FORMATS, type CaptionTrack, listingSchema, type VideoInfo, videoInfoSchema } from './info';

export interface PlatformVideo {
  info: VideoInfo;
  /** yt-dlp's whole answer, which later downloads start from so that the platform is asked only once. */
  json: string;
}

const NEWEST_UPLOADS = 15;
/** Other protocols would be fetched by programs that do not go through the guard. */
const OVER_HTTP = String.raw`[protocol~='^(https?|m3u8_native|m3u8|http_dash_segments)$']`;
const FORMAT = `bv*${OVER_HTTP}+ba${OVER_HTTP}/b${OVER_HTTP}/ba${OVER_HTTP}`;
const PROGRESS = /^progress (\d+) ([\d.]+)/;

export class Platform {
  constructor(
    private readonly settings: Settings,
    private readonly signal?: AbortSignal,
  ) {}

  async list(url: string) {
    const json = await this.describeAddress(url, ['--playlist-items', `1:${NEWEST_UPLOADS}`]);
    const listing = listingSchema.parse(JSON.parse(json));
    if (listing._type !== 'playlist') throw new SupplyError('It is not a channel or a feed');
    return listing;
  }

  async describe(url: string): Promise<PlatformVideo> {
    // With picture and sound chosen apart, yt-dlp would blank the video's language.
    const json = await this.describeAddress(url, [
      '--no-playlist',
      '--playlist-items',
      '1',
      '--format',
      'ba/b/b*',
    ]);
    const info = videoInfoSchema.parse(JSON.parse(json));
    if (info._type === 'playlist') throw new SupplyError('It is a channel or a playlist, not one video');
    return { info, json };
  }

  /** Each track is fetched alone, because one that is refused would fail a call for several. */
  async captions(
    video: PlatformVideo,
    { language, isAutomatic }: CaptionTrack,
    folder: string,
  ): Promise<SubtitleFile> {
    const path = await this.download(video, folder, [
      ...['--skip-download', isAutomatic ? '--write-auto-subs' : '--write-subs'],
      ...['--sub-langs', language, '--sub-format', CAPTION_FORMATS.join('/')],
      ...['--max-filesize', String(MAX_SUBTITLE_BYTES)],
    ]);
    if (!path) throw new SupplyError(`The platform did not deliver the "${language}" captions`);
    return { ...(await readSubtitleFile(path)), name: `the "${language}" captions` };
  }

  thumbnail(video: PlatformVideo, folder: string): Promise<string | undefined> {
    return this.download(video, folder, ['--skip-download', '--write-thumbnail']);
  }

  /** Resolves to nothing when the video is larger than `maxBytes`. */
  async media(video: PlatformVideo, folder: string, maxBytes: number, onProgress: (share: number) => void) {
    const tooLarge = new AbortController();
    const signal = AbortSignal.any([tooLarge.signal, ...(this.signal ? [this.signal] : [])]);
    const onLine = (line: string) => {
      const [, bytes = 0, total = 0] = PROGRESS.exec(line)?.map(Number) ?? [];
      if (Math.max(bytes, total) > maxBytes) tooLarge.abort();
      else if (total > 0) onProgress(bytes / total);
    };
    const args = [
      ...[
        '--format',
        FORMAT,
        '--format-sort',
        'lang,vcodec:h264,res:480,acodec:aac',
        '--downloader',
        'native',
      ],
      ...['--abort-on-unavailable-fragments', '--fixup', 'never', '--merge-output-format', 'mkv'],
      ...['--postprocessor-args', `Merger+ffmpeg_i:${MEDIA_INPUT_ONLY.join(' ')}`],
      ...(this.settings.FFMPEG_PATH === 'ffmpeg' ? [] : ['--ffmpeg-location', this.settings.FFMPEG_PATH]),
      '--newline',
      '--progress-template',
      'download:progress %(progress.downloaded_bytes)d %(progress.total_bytes|0)d',
    ];
    try {
      const path = await new Platform(this.settings, signal).download(video, folder, args, onLine);
      if (!path) throw new SupplyError('The platform did not deliver the video');
      return path;
    } catch (error) {
      if (tooLarge.signal.aborted) return undefined;
      throw error;
    }
  }

  private describeAddress(url: string, args: string[]): Promise<string> {
    if (!webAddressSchema.safeParse(url).success) throw new SupplyError('Its address is not a web address');
    return this.run(['--dump-single-json', '--flat-playlist', ...args, '--', url]);
  }

  /** We name the file, in a folder of its own, so nothing that the platform says becomes part of a path. */
  private async download(
    video: PlatformVideo,
    parent: string,
    args: string[],
    onLine?: (line: string) => void,
  ) {
    const folder = await mkdtemp(join(parent, 'download-'));
    await writeFile(`${folder}.json`, video.json);
    await this.run(
      ['--load-info-json', `${folder}.json`, '--paths', `home:${folder}`, '-o', 'file.%(ext)s', ...args],
      onLine,
    );
    const [name] = await readdir(folder);
    return name && join(folder, name);
  }

  private run(args: string[], onLine?: (line: string) => void): Promise<string> {
    const { YT_DLP_PATH, YT_DLP_ARGS, TOOL_TIMEOUT_SECONDS } = this.settings;
    const always = ['--ignore-config', '--color', 'never', '--socket-timeout', '30', '--retries', '3'];
    return behindGuard(this.settings, (proxyUrl) =>
      runTool(YT_DLP_PATH, [...always, ...YT_DLP_ARGS, '--proxy', proxyUrl, ...args], {
        silenceSeconds: TOOL_TIMEOUT_SECONDS,
        signal: this.signal,
        onLine,
      }).then(String),
    );
  }
}
