import { destination, type Logger, pino } from 'pino';
import type { Settings } from './settings';

/** The innermost cause. A failed query's own message lists its parameters, which may be a learner's notes. */
export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause === undefined ? error : rootCause(error.cause);
}

export function createLog(settings: Settings): Logger {
  const serializers = {
    err(error: unknown) {
      const { name, code, message, stack } = rootCause(error);
      return { name, code, message, stack };
    },
    // The query string holds searches and media signatures.
    req: (request: { method: string; url: string }) => ({
      method: request.method,
      path: request.url.split('?')[0],
    }),
  };
  return pino({ level: settings.LOG_LEVEL, serializers }, destination(2));
}
