import type { ErrorBody } from '@english-podcast/core/wire/common';
import axios, { type AxiosResponse, CanceledError, isAxiosError } from 'axios';
import { serverAddress } from './serverAddress';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'refused'; status: number; code: string; message: string }
  | { kind: 'failed' };

export const api = axios.create({ baseURL: serverAddress, timeout: 20_000 });

let session: { authorization: string; onExpired(): void } | undefined;
let serverAheadMs = 0;

export function attachSession(token: string, onExpired: () => void): void {
  session = { authorization: `Bearer ${token}`, onExpired };
}

export function detachSession(): void {
  session = undefined;
}

/** The server's time as last seen. Sync stamps use it, so that a wrong device clock wins no conflict. */
export function serverNow(): number {
  return Date.now() + serverAheadMs;
}

export function failureOf(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return { kind: 'failed' };
  if (!error.response) return { kind: 'offline' };
  const { status, data } = error.response;
  return data?.error ? { kind: 'refused', status, ...data.error } : { kind: 'failed' };
}

export function isRemoved(error: unknown): boolean {
  const failure = failureOf(error);
  return failure.kind === 'refused' && (failure.status === 410 || failure.status === 404);
}

function isOfThisSession({ config }: AxiosResponse): boolean {
  return config.headers.get('Authorization') === session?.authorization;
}

function receive(response: AxiosResponse): AxiosResponse {
  const serverTime = Number(response.headers['x-server-time']);
  if (serverTime) serverAheadMs = serverTime - Date.now();
  // An answer that outlives its session would be shown to, or stored for, the next learner. A deletion's is empty.
  if (!isOfThisSession(response) && response.config.method !== 'delete') throw new CanceledError();
  return response;
}

// Synchronous, so that a request always carries the token of the learner who made it.
api.interceptors.request.use(
  (request) => {
    if (session) request.headers.set('Authorization', session.authorization, false);
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(receive, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401 && isOfThisSession(error.response))
    session?.onExpired();
  throw error;
});
