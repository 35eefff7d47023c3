import { and, eq, isNotNull } from 'drizzle-orm';
import { editVideo } from '../catalog/editing';
import type { Context } from '../context';
import { moveCandidate } from './candidates';
import { SupplyError } from './errors';
import { saysRemoved, saysSlowDown } from './platform/refusals';
import { Platform } from './platform/ytDlp';
import { dailyRun } from './runs';
import { deleteVideoFile } from './storage';
import { candidates } from './tables';
import { sweepWorkFolders } from './workFolder';

/** The longest unchecked come first, so a larger catalogue is covered over several days. */
const CHECKS_A_RUN = 200;

export const removalCheckJob = dailyRun('removal-check', async (context, report, signal) => {
  await sweepWorkFolders(context);
  const platform = new Platform(context.settings, signal);
  const due = await context.db
    .select()
    .from(candidates)
    .where(and(eq(candidates.status, 'published'), isNotNull(candidates.url)))
    .orderBy(candidates.checkedAt)
    .limit(CHECKS_A_RUN);
  if (due.length === 0) await report('No published video came from a platform.');

  for (const [index, { id, url, title }] of due.entries()) {
    const complaint = await complaintAbout(platform, url ?? '');
    await moveCandidate(context.db, id, ['published'], { checkedAt: context.now() });
    const isRemoved = complaint !== undefined && saysRemoved(complaint);
    if (isRemoved) await markRemoved(context, id, complaint);

    const outcome = complaint
      ? `${isRemoved ? 'removed' : 'kept, though unconfirmed'}: ${complaint}`
      : 'still there';
    await report(`${index + 1} of ${due.length}: "${title}" ${outcome}`);
    if (complaint && saysSlowDown(complaint))
      return report('The platform asks us to slow down. The rest wait.');
  }
});

async function complaintAbout(platform: Platform, url: string): Promise<string | undefined> {
  try {
    await platform.describe(url);
    return undefined;
  } catch (error) {
    if (error instanceof SupplyError) return error.message;
    throw error;
  }
}

async function markRemoved(context: Context, id: string, reason: string): Promise<void> {
  await editVideo(context.db, id, { status: 'removed' });
  await deleteVideoFile(context, id);
  await moveCandidate(context.db, id, ['published'], { status: 'removed', reason });
}
