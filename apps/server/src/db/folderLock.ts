import { readFile, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

const STALE_MS = 30_000;

async function ownerHasDied(ownerFile: string): Promise<boolean> {
  const [host, pid] = (await readFile(ownerFile, 'utf8').catch(() => '')).split(' ');
  if (host !== hostname()) return false;
  try {
    process.kill(Number(pid), 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Two processes on one embedded database corrupt it silently. Resolves to the function that unlocks. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lockfilePath = join(folder, 'server.lock');
  const ownerFile = join(folder, 'server.pid');
  if (await ownerHasDied(ownerFile)) {
    // Of two successors, only the one that removes the owner's file may clear its lock.
    await rm(ownerFile).then(
      () => rm(lockfilePath, { recursive: true, force: true }),
      () => undefined,
    );
  }
  const release = await lock(folder, { lockfilePath, stale: STALE_MS }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED'
        ? new Error(`Another process is using the data folder ${folder}.`)
        : error;
    },
  );
  await writeFile(ownerFile, `${hostname()} ${process.pid}`);
  return async () => {
    await rm(ownerFile, { force: true });
    await release();
  };
}
