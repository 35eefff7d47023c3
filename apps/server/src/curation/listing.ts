import type { NewVideo } from '../catalog/publish';
import type { DraftLine } from '../subtitles/draft';
import { channelOf, uploadedAt, type VideoInfo } from './platform/info';
import { thumbnailKey, videoFileKey } from './storage';
import type { Candidate } from './tables';

interface Ingested {
  info?: VideoInfo;
  lines: DraftLine[];
  durationSec: number;
  hasPermission: boolean;
  now: Date;
}

/** The catalogue's record of a video: what the editor said, else what the platform did. */
export function listingOf(
  candidate: Candidate,
  { info = {}, lines, durationSec, hasPermission, now }: Ingested,
): NewVideo {
  const { id, choices } = candidate;
  const title = choices.title ?? candidate.title;
  const channel = choices.channel ?? channelOf(info) ?? candidate.channel ?? '';
  const hasOwnReason = choices.reason !== undefined || choices.reasonZh !== undefined;
  return {
    id,
    categoryId: candidate.categoryId,
    platformVideoId: info.id ?? id,
    title,
    ...(hasOwnReason
      ? { reason: choices.reason, reasonZh: choices.reasonZh }
      : reasonFromTrack(lines, durationSec)),
    channel,
    durationSec: Math.max(1, Math.round(durationSec)),
    mediaKey: videoFileKey(id),
    thumbnailKey: thumbnailKey(id),
    publishedAt: uploadedAt(info) ?? now,
    curatedAt: choices.publishAt ? new Date(choices.publishAt) : now,
    levelOverride: choices.level ?? null,
    licence:
      choices.licence ?? info.license ?? (hasPermission ? 'Used with permission' : 'Licence not stated'),
    credit: choices.credit ?? (channel ? `“${title}” by ${channel}` : title),
    sourceUrl: candidate.url?.replace(/#.*/, ''),
  };
}

/** Where no editor wrote a reason for the pick, it says only what is true of the track. */
function reasonFromTrack(lines: DraftLine[], durationSec: number) {
  const isMostly = (holds: (line: DraftLine) => unknown) => lines.filter(holds).length * 2 > lines.length;
  const minutes = Math.max(1, Math.round(durationSec / 60));
  const merits = [
    [`${minutes} min of real English`, `${minutes} 分钟地道英语`],
    isMostly((line) => line.textZh && !line.zhByMachine) && ['with Chinese subtitles', '配有中文字幕'],
    isMostly((line) => line.times) && ['timed word by word for shadowing', '可逐词跟读'],
  ].filter((merit) => merit !== false);
  return { reason: merits.map(([en]) => en).join(', '), reasonZh: merits.map(([, zh]) => zh).join('，') };
}
