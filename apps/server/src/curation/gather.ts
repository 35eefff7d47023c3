import type { Context } from '../context';
import { readSubtitleFile } from '../subtitles/file';
import { type ImportedTrack, importSubtitles, type SubtitleSources } from '../subtitles/import';
import { SupplyError } from './errors';
import { type CaptionTrack, captionTracks, type VideoInfo } from './platform/info';
import { Platform, type PlatformVideo } from './platform/ytDlp';
import { uploadKey } from './storage';
import type { Candidate, UploadField } from './tables';

export interface Ingest {
  context: Context;
  candidate: Candidate;
  folder: string;
  room: { bytes: number; tooLarge: Error };
  signal: AbortSignal;
  showProgress(step: string, share?: number): void;
}

export interface Materials {
  track: ImportedTrack;
  mediaPath: string;
  picturePath?: string;
  info?: VideoInfo;
}

/** Everything a video is made from. A file that the editor sent takes the place of the platform's. */
export async function gatherMaterials(ingest: Ingest): Promise<Materials> {
  const { context, candidate, folder, room, showProgress } = ingest;
  const picturePath = uploadedPath(ingest, 'thumbnail');
  if (!candidate.url) {
    const mediaPath = context.media.path(uploadKey(candidate.id, 'video'));
    return { track: await buildSubtitles(ingest, {}), mediaPath, picturePath };
  }

  const platform = new Platform(context.settings, ingest.signal);
  showProgress('Asking the platform');
  const video = await platform.describe(candidate.url);
  if (/^is_(live|upcoming)$/.test(video.info.live_status ?? ''))
    throw new SupplyError('It is live, or not out yet');
  showProgress('Fetching captions');
  const track = await buildSubtitles(ingest, captionFetchers(platform, video, folder));
  const mediaPath = await platform.media(video, folder, room.bytes, (share) =>
    showProgress('Downloading', share),
  );
  if (!mediaPath) throw room.tooLarge;
  return {
    track,
    mediaPath,
    picturePath: picturePath ?? (await platform.thumbnail(video, folder).catch(() => undefined)),
    info: video.info,
  };
}

function uploadedPath({ context, candidate }: Ingest, field: UploadField): string | undefined {
  return candidate.uploads[field] && context.media.path(uploadKey(candidate.id, field));
}

function captionFetchers(platform: Platform, video: PlatformVideo, folder: string) {
  const { english, automatic, chinese } = captionTracks(video.info);
  const fetcher = (track?: CaptionTrack) => track && (() => platform.captions(video, track, folder));
  return { subtitles: fetcher(english ?? automatic), timing: fetcher(automatic), zh: fetcher(chinese) };
}

async function buildSubtitles(ingest: Ingest, fetchers: Partial<ReturnType<typeof captionFetchers>>) {
  const obtain = async (field: keyof typeof fetchers) => {
    const path = uploadedPath(ingest, field);
    if (!path) return fetchers[field]?.();
    return { ...(await readSubtitleFile(path)), name: ingest.candidate.uploads[field] ?? field };
  };
  const english = await obtain('subtitles');
  if (!english) throw new SupplyError('It has no English captions: approve it with --subtitles FILE');

  let sources: SubtitleSources = { english };
  let track = await importSubtitles(sources);
  const extras = [
    { field: 'zh', role: 'chinese', isLacking: !track.lines.some((line) => line.textZh) },
    { field: 'timing', role: 'timing', isLacking: !track.lines.some((line) => line.times) },
  ] as const;
  for (const { field, role, isLacking } of extras) {
    const isEditors = field in ingest.candidate.uploads;
    try {
      const file = (isLacking || isEditors) && (await obtain(field));
      if (!file) continue;
      track = await importSubtitles({ ...sources, [role]: file });
      sources = { ...sources, [role]: file };
    } catch (err) {
      // The platform's Chinese and word times are extras: a video is worth having without them.
      if (isEditors || ingest.signal.aborted) throw err;
      ingest.context.log.warn({ err }, `${ingest.candidate.id} goes without the platform's ${role} track`);
    }
  }
  return track;
}
