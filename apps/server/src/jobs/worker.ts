import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Context } from '../context';
import { rootCause } from '../log';
import type { Job } from './jobs';

const POLL_MS = 1000;

/** Runs one job and returns the call that records how it went. */
async function run(boss: PgBoss, job: Job, queued: PgBoss.Job, context: Context, signal: AbortSignal) {
  try {
    await job.run(context, queued.data, signal);
    return () => boss.complete(job.name, queued.id);
  } catch (err) {
    if (!signal.aborted) context.log.error({ err }, `The job ${job.name} failed`);
    return () => boss.fail(job.name, queued.id, { message: rootCause(err).message });
  }
}

/**
 * Works one queue until `signal` aborts. pg-boss's own worker does not wait for a job's outcome to be
 * stored, so a database that is away at that moment would end the process with an unhandled rejection.
 */
export async function work(boss: PgBoss, job: Job, context: Context, signal: AbortSignal): Promise<void> {
  const pause = () => sleep(POLL_MS, undefined, { signal }).catch(() => undefined);
  const succeeds = (call: () => Promise<unknown>) =>
    call().then(
      () => true,
      () => false,
    );
  while (!signal.aborted) {
    const [queued] = await boss.fetch<object>(job.name);
    if (queued) {
      const record = await run(boss, job, queued, context, signal);
      while (!(await succeeds(record)) && !signal.aborted) await pause();
    } else {
      await pause();
    }
  }
}
