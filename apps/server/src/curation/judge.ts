import { tokenize } from '@english-podcast/core/text/tokens';
import type { Context } from '../context';
import { assessLevel } from '../level/assess';
import { SubtitleError } from '../subtitles/error';
import { importSubtitles } from '../subtitles/import';
import { SupplyError } from './errors';
import { captionTracks, channelOf, type VideoInfo } from './platform/info';
import { lastingRefusal } from './platform/refusals';
import type { Platform, PlatformVideo } from './platform/ytDlp';
import { hasTooLittleSpeech, reasonToDrop } from './rules';
import type { VideoFacts } from './schemas';
import type { Candidate } from './tables';
import { inWorkFolder } from './workFolder';

type Verdict = Pick<Candidate, 'status' | 'reason'> &
  Partial<Pick<Candidate, 'title' | 'channel' | 'licence' | 'facts'>>;

/** Looks at one upload, asking the platform no more than the verdict needs. A deferred one is looked at again. */
export async function judge(
  context: Context,
  platform: Platform,
  id: string,
  entry: VideoInfo & { url: string },
): Promise<Verdict> {
  const early = verdictOnSight(entry, context);
  if (early) return early;
  try {
    const video = await platform.describe(entry.url);
    const { info } = video;
    // A feed names its items better than the bare files that they point to.
    const known = {
      title: entry.title ?? info.title ?? entry.url,
      channel: channelOf(info),
      licence: info.license,
    };
    const verdict = verdictOnSight(info, context);
    if (verdict) return { ...known, ...verdict };

    const facts = await inWorkFolder(context, `judge-${id}`, (folder) => factsOf(platform, video, folder));
    return hasTooLittleSpeech(facts)
      ? { ...known, facts, status: 'dropped', reason: `Too little speech: ${facts.density} words a minute` }
      : { ...known, facts, status: 'shortlisted', reason: 'Waiting to be scored' };
  } catch (error) {
    if (error instanceof SubtitleError) return { status: 'dropped', reason: error.message };
    if (!(error instanceof SupplyError)) throw error;
    const lasting = lastingRefusal(error.message);
    return { status: lasting ? 'dropped' : 'deferred', reason: lasting ?? error.message };
  }
}

function verdictOnSight(info: VideoInfo, { settings }: Context): Verdict | undefined {
  if (info.live_status === 'is_upcoming') return { status: 'deferred', reason: 'Not out yet' };
  const reason = reasonToDrop(info, settings);
  return reason ? { status: 'dropped', reason } : undefined;
}

async function factsOf(platform: Platform, video: PlatformVideo, folder: string): Promise<VideoFacts> {
  const { english, automatic, chinese } = captionTracks(video.info);
  const durationSec = Math.round(video.info.duration ?? 0);
  const known = { durationSec, hasChinese: chinese !== undefined, hasWordTimes: automatic !== undefined };
  const track = english ?? automatic;
  if (!track) return { ...known, captions: 'none' };

  const { lines } = await importSubtitles({ english: await platform.captions(video, track, folder) });
  const text = lines.map((line) => line.textEn).join(' ');
  const speechMs = lines.reduce((sum, line) => sum + line.endMs - line.startMs, 0);
  const minutes = (durationSec * 1000 || (lines.at(-1)?.endMs ?? 1)) / 60_000;
  return {
    ...known,
    captions: english ? 'people' : 'automatic',
    level: assessLevel(text, speechMs).level,
    density: Math.round(tokenize(text).length / minutes),
  };
}
