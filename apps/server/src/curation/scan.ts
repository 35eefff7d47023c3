import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { rootCause } from '../log';
import { spokenKey } from '../subtitles/cue';
import { candidateId, findCandidate } from './candidates';
import { SupplyError } from './errors';
import { queueApproved } from './ingestJob';
import { judge } from './judge';
import { pickForCategory } from './pick';
import { channelOf, videoKey } from './platform/info';
import { saysSlowDown } from './platform/refusals';
import { Platform } from './platform/ytDlp';
import { dailyRun, type Report } from './runs';
import { candidates, type Source, sources } from './tables';

export const scanJob = dailyRun('scan', async (context, report, signal) => {
  const enabled = await context.db
    .select()
    .from(sources)
    .where(eq(sources.enabled, true))
    .orderBy(sources.id);
  if (enabled.length === 0) await report('No source is enabled.');
  const platform = new Platform(context.settings, signal);

  for (const [index, source] of enabled.entries()) {
    await report(`Source ${index + 1} of ${enabled.length}: ${source.name}`);
    const lastError = await scanSource(context, platform, source, report).then(
      () => null,
      (error: unknown) => rootCause(error).message.split('\n')[0],
    );
    signal.throwIfAborted();
    if (lastError) await report(`  Failed: ${lastError}`);
    await context.db
      .update(sources)
      .set({ scannedAt: context.now(), lastError })
      .where(eq(sources.id, source.id));
  }
  for (const categoryId of CATEGORY_IDS) await pickForCategory(context, categoryId, report);
  await queueApproved(context);
});

async function scanSource(
  context: Context,
  platform: Platform,
  source: Source,
  report: Report,
): Promise<void> {
  const listing = await platform.list(source.url);
  checkName(source, channelOf(listing) ?? listing.title);

  for (const entry of listing.entries) {
    const url = entry?.url ?? entry?.webpage_url;
    if (!entry || !url) continue;
    const key = videoKey(entry, url);
    const id = candidateId(key);
    const earlier = await findCandidate(context.db, id);
    if (earlier && earlier.status !== 'deferred') continue;

    const verdict = await judge(context, platform, id, { ...entry, url });
    const judged = {
      ...verdict,
      title: verdict.title ?? entry.title ?? url,
      channel: verdict.channel ?? source.name,
      judgedAt: context.now(),
    };
    await context.db
      .insert(candidates)
      .values({ ...judged, id, url, videoKey: key, sourceId: source.id, categoryId: source.categoryId })
      .onConflictDoUpdate({
        target: candidates.id,
        set: judged,
        setWhere: eq(candidates.status, 'deferred'),
      });
    await report(`  ${verdict.status} "${judged.title}": ${verdict.reason}`);
    if (verdict.status === 'deferred' && saysSlowDown(verdict.reason)) throw new SupplyError(verdict.reason);
  }
}

/** Lists of channel ids do mislabel, and a permission must not pass to somebody else's channel. */
function checkName(source: Source, reported: string | null | undefined): void {
  if (!reported || spokenKey(reported).includes(spokenKey(source.name))) return;
  throw new SupplyError(
    `The platform calls it "${reported}". If that is the right channel, rename the source`,
  );
}
