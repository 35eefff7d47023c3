import { statfs } from 'node:fs/promises';
import { eq, sum } from 'drizzle-orm';
import type { Context } from '../context';
import { SupplyError } from './errors';
import { candidates, type UploadField } from './tables';

/** Left free for the database, which may share the disk. */
const RESERVE_BYTES = 256 * 1024 ** 2;

export const uploadsKey = (id: string) => `uploads/${id}`;
export const uploadKey = (id: string, field: UploadField) => `${uploadsKey(id)}/${field}`;
export const videoFileKey = (id: string) => `videos/${id}/video.mp4`;
export const thumbnailKey = (id: string) => `public/thumbnails/${id}.jpg`;

export async function mediaUsage({ db, settings }: Context) {
  const [row] = await db.select({ bytes: sum(candidates.storedBytes) }).from(candidates);
  return {
    storedBytes: Number(row?.bytes ?? 0),
    budgetBytes: Math.round(settings.MEDIA_BUDGET_GB * 1024 ** 3),
  };
}

/** How large the next video may be, and the error for one that is larger. */
export async function roomForVideo(context: Context, folder: string) {
  const { storedBytes, budgetBytes } = await mediaUsage(context);
  const { bavail, bsize } = await statfs(folder);
  // A download, its merged copy and the finished file are on the disk together.
  const diskBytes = Math.floor((bavail * bsize - RESERVE_BYTES) / 3);
  const bytes = Math.min(budgetBytes - storedBytes, diskBytes);
  const tooLarge = new SupplyError(
    bytes === diskBytes
      ? "The server's disk is full"
      : `The video does not fit in the media budget of ${context.settings.MEDIA_BUDGET_GB} GB: ` +
          'raise MEDIA_BUDGET_GB, or withdraw videos with --delete-media',
  );
  if (bytes <= 0) throw tooLarge;
  return { bytes, tooLarge };
}

/** The thumbnail stays, for the lists on phones that have not synced yet. */
export async function deleteVideoFile({ db, media }: Context, id: string): Promise<void> {
  await media.remove(`videos/${id}`);
  await db.update(candidates).set({ storedBytes: 0 }).where(eq(candidates.id, id));
}
