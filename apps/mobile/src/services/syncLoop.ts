import { onWake } from './connection';

const SETTLE_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncLoop {
  /** Asks for a run. Requests that come close together share one. */
  request(): void;
  stop(): void;
}

/** Runs `work` one at a time: now, on request, on waking, and again with back-off while it rejects. */
export function startSyncLoop(work: () => Promise<void>): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void run(), delayMs);
  }

  async function run(): Promise<void> {
    isWanted = isRunning;
    if (isRunning || isStopped) return;
    isRunning = true;
    try {
      await work();
      retryMs = FIRST_RETRY_MS;
      if (isWanted) runIn(0);
    } catch {
      runIn(isWanted ? 0 : retryMs * (0.5 + Math.random() / 2));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    } finally {
      isRunning = false;
    }
  }

  const stopWatching = onWake(() => runIn(0));
  runIn(0);
  return {
    request: () => runIn(SETTLE_MS),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopWatching();
    },
  };
}
