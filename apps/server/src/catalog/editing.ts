import type { CategoryId } from '@english-podcast/core/catalog/categories';
import { and, eq, lte, max, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { titleTerms } from './search/terms';
import { type VideoRow, videos, videoTerms } from './tables';

export type VideoEdit = Partial<
  Pick<
    VideoRow,
    | 'title'
    | 'titleZh'
    | 'titleZhByMachine'
    | 'reason'
    | 'reasonZh'
    | 'categoryId'
    | 'curatedAt'
    | 'levelOverride'
    | 'status'
  >
>;

export const nextVersion = sql`${videos.version} + 1`;

export function requireVideo<Video>(video: Video | undefined): Video {
  if (!video) throw new ApiError(404, 'not_found', 'There is no such video.');
  return video;
}

/** Finds a video whatever its status. */
export async function findVideo(db: Database, id: string): Promise<VideoRow | undefined> {
  const [video] = await db.select().from(videos).where(eq(videos.id, id));
  return video;
}

export function editVideo(db: Database, id: string, edit: VideoEdit): Promise<VideoRow> {
  return db.transaction(async (transaction) => {
    const rows = await transaction
      .update(videos)
      .set({ ...edit, version: nextVersion })
      .where(eq(videos.id, id))
      .returning();
    const video = requireVideo(rows[0]);
    if (edit.title !== undefined || edit.titleZh !== undefined || edit.curatedAt) {
      await transaction
        .update(videoTerms)
        .set({ pickedAt: video.curatedAt, inTitle: titleTerms(video) })
        .where(eq(videoTerms.videoId, id));
    }
    return video;
  });
}

/** When each category last had a video put on show. Starter talks are no editor's pick. */
export async function lastPicks(db: Database, now: Date): Promise<Map<CategoryId, Date>> {
  const rows = await db
    .select({ categoryId: videos.categoryId, pickedAt: max(videos.curatedAt) })
    .from(videos)
    .where(and(eq(videos.status, 'live'), eq(videos.isStarter, false), lte(videos.curatedAt, now)))
    .groupBy(videos.categoryId);
  return new Map(rows.flatMap(({ categoryId, pickedAt }) => (pickedAt ? [[categoryId, pickedAt]] : [])));
}
