import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { publishVideo } from '../catalog/publish';
import type { Context } from '../context';
import type { DraftLine } from '../subtitles/draft';
import { translatorOf } from '../translation/translator';
import { moveCandidate } from './candidates';
import { SupplyError } from './errors';
import { Ffmpeg } from './ffmpeg';
import { gatherMaterials, type Ingest, type Materials } from './gather';
import { listingOf } from './listing';
import { roomForVideo, thumbnailKey, videoFileKey } from './storage';
import { type Candidate, sources } from './tables';
import { inWorkFolder } from './workFolder';

/** Files are made aside and put in place first. Learners see nothing until the one transaction at the end. */
export function ingest(
  context: Context,
  candidate: Candidate,
  signal: AbortSignal,
  showProgress: Ingest['showProgress'],
) {
  return inWorkFolder(context, candidate.id, async (folder) => {
    const work = {
      context,
      candidate,
      folder,
      signal,
      showProgress,
      room: await roomForVideo(context, folder),
    };
    const materials = await gatherMaterials(work);
    const { durationSec, storedBytes } = await storeMedia(work, materials);

    const translator = translatorOf(context);
    const lines = await translator.fillIn(materials.track.lines, signal, (share) =>
      showProgress('Translating', share),
    );
    const [source] = await context.db
      .select()
      .from(sources)
      .where(eq(sources.id, candidate.sourceId ?? ''));
    const hasPermission = Boolean(source?.permission);
    const video = listingOf(candidate, {
      info: materials.info,
      lines,
      durationSec,
      hasPermission,
      now: context.now(),
    });
    const chineseTitle = await translator.titleOf(video.title, candidate.choices.titleZh);

    showProgress('Publishing');
    await context.db.transaction(async (transaction) => {
      const published = await moveCandidate(transaction, candidate.id, ['approved'], {
        status: 'published',
        channel: video.channel,
        storedBytes,
        droppedCues: materials.track.dropped,
        uploads: {},
        progress: null,
        heartbeatAt: null,
        checkedAt: context.now(),
      });
      if (!published) throw new SupplyError('It was rejected while it was being ingested');
      await publishVideo(transaction, { ...video, ...chineseTitle }, lines);
    });
  });
}

async function storeMedia(
  { context, candidate, folder, room, signal, showProgress }: Ingest,
  materials: Materials,
) {
  const ffmpeg = new Ffmpeg(context.settings, signal);
  const source = await ffmpeg.probe(materials.mediaPath);
  checkSubtitlesFit(materials.track.lines, source.durationSec);

  const thumbnail = join(folder, 'thumbnail.jpg');
  const video = join(folder, 'video.mp4');
  showProgress('Converting');
  await ffmpeg.makeThumbnail(source, materials.picturePath, thumbnail);
  await ffmpeg.encodeForPhones(source, thumbnail, video, room.bytes, (share) =>
    showProgress('Converting', share),
  );
  const { size } = await stat(video);
  if (size > room.bytes) throw room.tooLarge;
  const { durationSec } = await ffmpeg.probe(video);
  // ffmpeg converts what there is of a file that was cut short, and reports success.
  if (durationSec < source.durationSec * 0.95 - 1) throw new SupplyError('The video file is cut short');

  await context.media.copyIn(thumbnailKey(candidate.id), thumbnail);
  await context.media.copyIn(videoFileKey(candidate.id), video);
  return { durationSec: source.durationSec || durationSec, storedBytes: size };
}

export function checkSubtitlesFit(lines: DraftLine[], durationSec: number): void {
  const late = lines.filter((line) => line.startMs > durationSec * 1000).length;
  if (durationSec > 0 && late > 1 + lines.length / 10) {
    throw new SupplyError(`${late} subtitle lines start after the video ends: are they for another video?`);
  }
}
