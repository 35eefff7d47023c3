import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Job } from '../jobs/jobs';
import { rootCause } from '../log';
import { SubtitleError } from '../subtitles/error';
import { findCandidate, moveCandidate } from './candidates';
import { SupplyError } from './errors';
import { ingest } from './ingest';
import { deleteVideoFile, uploadsKey } from './storage';
import { type Candidate, candidates } from './tables';

const HEARTBEAT_MS = 1000;
/** An ingest whose heartbeat has stopped for this long died with its server. */
const ABANDONED_MS = 15_000;

export const ingestJob: Job = {
  name: 'ingest',
  timeoutSeconds: 6 * 3600,
  async run(context, data, signal) {
    const candidate = await claim(context, z.object({ id: z.string() }).parse(data).id, signal);
    if (!candidate) return;
    const record = (change: Partial<Candidate>) =>
      moveCandidate(context.db, candidate.id, ['approved'], change);

    let progress = 'Starting';
    const showProgress = (step: string, share?: number) => {
      progress = share === undefined ? step : `${step} ${Math.min(100, Math.round(share * 100))}%`;
    };
    const rejected = new AbortController();
    const heartbeat = setInterval(async () => {
      const isWanted = await record({ progress, heartbeatAt: context.now() }).catch(() => true);
      if (!isWanted) rejected.abort();
    }, HEARTBEAT_MS);

    let failure: string | undefined;
    try {
      await ingest(context, candidate, AbortSignal.any([signal, rejected.signal]), showProgress);
    } catch (error) {
      if (signal.aborted) throw error;
      failure = rejected.signal.aborted ? 'It was rejected' : explain(context, error);
    } finally {
      clearInterval(heartbeat);
      await record({ heartbeatAt: failure ? context.now() : null });
    }

    await context.media.remove(uploadsKey(candidate.id));
    if (!failure || (await findCandidate(context.db, candidate.id))?.status === 'published') return;
    await deleteVideoFile(context, candidate.id);
    await record({ status: 'failed', reason: failure, uploads: {}, progress: null, heartbeatAt: null });
  },
};

function explain({ log }: Context, error: unknown): string {
  if (error instanceof SupplyError || error instanceof SubtitleError) return error.message;
  log.error({ err: error }, 'An ingest failed');
  const { code = '', message } = rootCause(error);
  return /^(ENOSPC|EDQUOT)$/.test(code) ? "The server's disk is full" : message;
}

/** Queues every approved video. One that is queued twice is ingested once. */
export async function queueApproved({ db, jobs }: Context): Promise<void> {
  const approved = await db
    .select({ id: candidates.id })
    .from(candidates)
    .where(eq(candidates.status, 'approved'));
  for (const { id } of approved) await jobs.send(ingestJob.name, { id });
}

/** Waits while another server is at work on the video, and takes over if that server dies. */
async function claim({ db, now }: Context, id: string, signal: AbortSignal): Promise<Candidate | undefined> {
  while ((await findCandidate(db, id))?.status === 'approved') {
    const isFree = or(
      isNull(candidates.heartbeatAt),
      lt(candidates.heartbeatAt, new Date(now().getTime() - ABANDONED_MS)),
    );
    const [claimed] = await db
      .update(candidates)
      .set({ heartbeatAt: now() })
      .where(and(eq(candidates.id, id), eq(candidates.status, 'approved'), isFree))
      .returning();
    if (claimed) return claimed;
    await sleep(HEARTBEAT_MS, undefined, { signal });
  }
  return undefined;
}
