import { randomUUID } from 'node:crypto';
import { mkdir, readdir, stat } from 'node:fs/promises';
import type { Context } from '../context';

/**
 * Scratch space on the media disk, emptied of whatever a killed attempt left. Each attempt has its own
 * folder, because a download that outlived its server may still be writing to the last.
 */
export async function inWorkFolder<Result>(
  { media }: Context,
  name: string,
  work: (folder: string) => Promise<Result>,
) {
  await media.remove(`work/${name}`);
  const folder = media.path(`work/${name}/${randomUUID()}`);
  await mkdir(folder, { recursive: true });
  try {
    return await work(folder);
  } finally {
    await media.remove(`work/${name}`);
  }
}

const ABANDONED_MS = 24 * 3_600_000;

/** Clears the scratch space of work that was killed and never tried again, such as an upload. */
export async function sweepWorkFolders({ media, now }: Context): Promise<void> {
  for (const name of await readdir(media.path('work')).catch(() => [])) {
    const changed = await stat(media.path(`work/${name}`)).catch(() => undefined);
    if (changed && now().getTime() - changed.mtimeMs > ABANDONED_MS) await media.remove(`work/${name}`);
  }
}
