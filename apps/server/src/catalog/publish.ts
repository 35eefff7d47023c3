import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { assessLevel } from '../level/assess';
import type { DraftLine } from '../subtitles/draft';
import { buildTrack } from '../subtitles/track';
import { nextVersion, requireVideo } from './editing';
import { type VideoRow, videos } from './tables';
import { writeTrack } from './tracks';

export type NewVideo = Omit<
  typeof videos.$inferInsert,
  'status' | 'version' | 'assessedLevel' | 'wordsPerMinute' | 'subtitleRevision' | 'zhByMachine'
>;

const nextRevision = { version: nextVersion, subtitleRevision: sql`${videos.subtitleRevision} + 1` };

/** Captions mostly stay up through a breath, while measured lines do not. Counting breaths makes them compare. */
const LONGEST_BREATH_MS = 1500;

function speakingTime({ startMs, endMs }: SubtitleLine, next: SubtitleLine | undefined): number {
  const runsOn = next !== undefined && next.startMs - endMs <= LONGEST_BREATH_MS;
  return (runsOn ? next.startMs : endMs) - startMs;
}

function factsOf(lines: SubtitleLine[]) {
  const speechMs = lines.reduce((sum, line, index) => sum + speakingTime(line, lines[index + 1]), 0);
  const { level, wordsPerMinute } = assessLevel(lines.map(({ textEn }) => textEn).join('\n'), speechMs);
  return { assessedLevel: level, wordsPerMinute, zhByMachine: lines.some((line) => line.zhByMachine) };
}

/** Stores a video whole or not at all. Publishing an id again replaces it, and puts it back on show. */
export function publishVideo(db: Database, video: NewVideo, drafts: DraftLine[]): Promise<VideoRow> {
  const lines = buildTrack(video.id, drafts);
  const values = { ...video, ...factsOf(lines), status: 'live' as const };
  return db.transaction(async (transaction) => {
    const rows = await transaction
      .insert(videos)
      .values(values)
      .onConflictDoUpdate({ target: videos.id, set: { ...values, ...nextRevision } })
      .returning();
    const stored = requireVideo(rows[0]);
    await writeTrack(transaction, stored, lines);
    return stored;
  });
}

export function reviseTrack(db: Database, videoId: string, drafts: DraftLine[]): Promise<VideoRow> {
  const lines = buildTrack(videoId, drafts);
  const changes = { ...factsOf(lines), ...nextRevision };
  return db.transaction(async (transaction) => {
    const rows = await transaction.update(videos).set(changes).where(eq(videos.id, videoId)).returning();
    const stored = requireVideo(rows[0]);
    await writeTrack(transaction, stored, lines);
    return stored;
  });
}
