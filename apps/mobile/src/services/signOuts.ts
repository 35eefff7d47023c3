import { api, failureOf } from '../lib/api';
import { startSyncLoop, type SyncLoop } from './syncLoop';
import { signedOutTokenStore } from './tokenStore';

let sending: SyncLoop | undefined;

async function waitingTokens(): Promise<string[]> {
  return (await signedOutTokenStore.read())?.split(' ') ?? [];
}

async function editWaiting(edit: (tokens: string[]) => string[]): Promise<void> {
  const tokens = edit(await waitingTokens());
  await (tokens.length > 0 ? signedOutTokenStore.write(tokens.join(' ')) : signedOutTokenStore.clear());
}

async function send(token: string): Promise<void> {
  try {
    await api.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    const failure = failureOf(error);
    const hadEnded = failure.kind === 'refused' && failure.status === 401;
    if (!hadEnded) throw error;
  }
  await editWaiting((tokens) => tokens.filter((other) => other !== token));
}

/** Sends the sign-outs that the server has not heard of, and goes on trying until it has. */
export function sendSignOuts(): void {
  sending ??= startSyncLoop(async () => {
    for (const token of await waitingTokens()) await send(token);
  });
}

/** Resolves without waiting for the server. A device that cannot store the sign-out still sends it once. */
export async function reportSignOut(token: string): Promise<void> {
  await Promise.allSettled([editWaiting((tokens) => [...tokens, token])]);
  send(token).catch(() => sending?.request());
}
