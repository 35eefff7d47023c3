import { randomUUID } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Job } from '../jobs/jobs';
import { rootCause } from '../log';
import type { RunView } from './schemas';
import { runs } from './tables';

export type Report = (line: string) => Promise<void>;
type Work = (context: Context, report: Report, signal: AbortSignal) => Promise<void>;

const KEEP_MS = 7 * 24 * 3_600_000;
const TIMEOUT_SECONDS = 3 * 3600;
const dataSchema = z.object({ runId: z.string().optional() });

/** A daily job that an editor can also start, and then follow line by line. */
export function dailyRun(name: string, work: Work): Job {
  return {
    name,
    daily: true,
    timeoutSeconds: TIMEOUT_SECONDS,
    async run(context, data, signal) {
      const { runId } = dataSchema.parse(data);
      const record = async (state: RunView['state'], ...lines: string[]) => {
        if (!runId) return;
        const added = sql`array(select jsonb_array_elements_text(${JSON.stringify(lines)}::text::jsonb))`;
        await context.db
          .update(runs)
          .set({ state, lines: sql`${runs.lines} || ${added}` })
          .where(eq(runs.id, runId));
      };
      try {
        await work(context, (line) => record('running', line), signal);
        await record('done');
      } catch (error) {
        await record(
          'failed',
          signal.aborted ? 'The server stopped. It carries on later.' : rootCause(error).message,
        );
        throw error;
      }
    },
  };
}

export async function startRun({ db, jobs, now }: Context, job: Job): Promise<RunView> {
  const run = { id: randomUUID(), state: 'running' as const, lines: [] };
  await db.delete(runs).where(lt(runs.startedAt, new Date(now().getTime() - KEEP_MS)));
  await db.insert(runs).values({ ...run, startedAt: now() });
  await jobs.send(job.name, { runId: run.id });
  return run;
}
