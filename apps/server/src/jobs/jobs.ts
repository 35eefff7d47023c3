import { setMaxListeners } from 'node:events';
import type PgBoss from 'pg-boss';
import { v5 as uuidFrom } from 'uuid';
import type { Context } from '../context';
import type { Connection } from '../db/database';
import { work } from './worker';

export interface Job {
  name: string;
  /** Runs once for each UTC date across all servers, as soon as any of them is up on that date. */
  daily?: boolean;
  /** After this long a run counts as dead, and is tried again. */
  timeoutSeconds?: number;
  /** Must be safe to run again. `signal` aborts when the server stops. */
  run(context: Context, data: unknown, signal: AbortSignal): Promise<void>;
}

export interface Jobs {
  send(name: string, data?: object): Promise<void>;
}

const DAILY_CHECK_MS = 5 * 60_000;
const DEFAULT_TIMEOUT_SECONDS = 3600;
/** A daily job's id keeps it from running twice only while the job is in the queue's table. */
const KEEP_FINISHED_SECONDS = 2 * 24 * 3600;

async function openQueue(connection: Connection, jobs: Job[], context: Context): Promise<PgBoss> {
  const { default: Boss } = await import('pg-boss');
  const boss = new Boss({
    db: connection,
    schedule: false,
    archiveCompletedAfterSeconds: KEEP_FINISHED_SECONDS,
  });
  boss.on('error', (err) => context.log.warn({ err }, 'The job queue could not reach the database'));
  await connection.exclusively(async () => {
    await boss.start();
    for (const { name } of jobs) await boss.createQueue(name);
  });
  if (connection.isEmbedded) {
    // No other process can be running these, so they need not wait for their time-out.
    await connection.executeSql("update pgboss.job set state = 'retry' where state = 'active'");
  }
  return boss;
}

/** The queue opens in the background, so that it does not hold up the first request. */
export function createJobs(connection: Connection, jobs: Job[], getContext: () => Context) {
  const stopping = new AbortController();
  // Every worker and every running job listens to it.
  setMaxListeners(0, stopping.signal);
  let workers: Promise<void>[] = [];
  let opening: Promise<PgBoss> | undefined;
  let dailyCheck: NodeJS.Timeout | undefined;

  async function openAndWork(): Promise<PgBoss> {
    const boss = await openQueue(connection, jobs, getContext());
    workers = jobs.map((job) => work(boss, job, getContext(), stopping.signal));
    return boss;
  }

  async function send(name: string, data: object = {}, id?: string): Promise<void> {
    opening ??= openAndWork().catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    const expireInSeconds = jobs.find((job) => job.name === name)?.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS;
    const boss = await opening;
    await boss.send(name, data, { id, expireInSeconds, retryLimit: 3, retryDelay: 60, retryBackoff: true });
  }

  async function sendDaily(): Promise<void> {
    const context = getContext();
    const date = context.now().toISOString().slice(0, 10);
    try {
      for (const { name } of jobs.filter(({ daily }) => daily)) {
        if (!stopping.signal.aborted) await send(name, { date }, uuidFrom(`${name}/${date}`, uuidFrom.URL));
      }
    } catch (err) {
      if (!stopping.signal.aborted) context.log.warn({ err }, 'The daily jobs could not be queued yet');
    }
  }

  return {
    send,
    start(): void {
      void sendDaily();
      dailyCheck = setInterval(() => void sendDaily(), DAILY_CHECK_MS);
    },
    async stop(): Promise<void> {
      clearInterval(dailyCheck);
      stopping.abort();
      const boss = await opening?.catch(() => undefined);
      await Promise.all(workers);
      await boss?.stop({ graceful: false });
    },
  };
}
