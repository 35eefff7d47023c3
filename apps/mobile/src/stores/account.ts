import { parseStored } from '@english-podcast/core/storedJson';
import type { Deletions, Session, User } from '@english-podcast/core/wire/accounts';
import type { Entitlement } from '@english-podcast/core/wire/billing';
import { create } from 'zustand';
import { api, attachSession, detachSession } from '../lib/api';
import { deviceStore } from '../lib/deviceStore';
import { storedUserIds } from '../lib/storage';
import { reportSignOut, sendSignOuts } from '../services/signOuts';
import { startSyncLoop, type SyncLoop } from '../services/syncLoop';
import { tokenStore } from '../services/tokenStore';
import { closeUserData, eraseUserData, openUserData } from './userData';

type AccountState =
  | { status: 'starting' }
  /** The device's store could not be read. That is never taken for a new install. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; because: 'new' | 'left' | 'expired' | 'deleted'; userId?: string }
  | { status: 'signedIn'; user: User; token: string };

const USER_KEY = 'account/v1/user';

const ignore = () => undefined;

export const useAccount = create<AccountState>(() => ({ status: 'starting' }));

let deletionCheck: SyncLoop | undefined;
useAccount.subscribe(() => deletionCheck?.request());

export const useUser = () =>
  useAccount((account) => (account.status === 'signedIn' ? account.user : undefined));

async function enter(token: string, user: User, entitlement?: Entitlement): Promise<void> {
  const opening = openUserData(user.id, entitlement);
  // The first sync can be refused before the last store has opened, which would then stay open.
  attachSession(token, () => void opening.then(() => expire(token, user.id), ignore));
  try {
    await opening;
  } catch (error) {
    closeUserData();
    detachSession();
    throw error;
  }
  useAccount.setState({ status: 'signedIn', user, token }, true);
}

function close(because: 'left' | 'expired', userId: string): void {
  detachSession();
  closeUserData();
  useAccount.setState({ status: 'signedOut', because, userId }, true);
}

async function forgetSession(token: string): Promise<void> {
  // Another browser tab may have signed in anew.
  if ((await tokenStore.read().catch(() => token)) !== token) return;
  // Either one gone is enough to stay signed out.
  await Promise.allSettled([tokenStore.clear(), deviceStore.remove([USER_KEY])]);
}

async function expire(token: string, userId: string): Promise<void> {
  close('expired', userId);
  await forgetSession(token);
}

async function eraseAccount(userId: string): Promise<void> {
  const [stored] = await deviceStore.read([USER_KEY]);
  if (parseStored<User>(stored, ({ id }) => id === userId)) await deviceStore.remove([USER_KEY]);
  await eraseUserData(userId);
}

/** Only the server's word erases. A 401 can as well come from an ended session or a restored backup. */
async function eraseDeletedAccounts(): Promise<void> {
  const stored = await storedUserIds();
  const current = useAccount.getState();
  // The signed-in learner's own calls get a 401 first.
  const userIds = stored.filter((id) => current.status !== 'signedIn' || id !== current.user.id);
  if (userIds.length === 0) return;
  const { deleted } = (await api.post<Deletions>('/auth/deletions', { userIds })).data;
  for (const userId of userIds.filter((id) => deleted.includes(id))) {
    await eraseAccount(userId);
    useAccount.setState((account) =>
      account.status === 'signedOut' && account.userId === userId
        ? { ...account, because: 'deleted' }
        : account,
    );
  }
}

async function readSession(): Promise<void> {
  try {
    // A keychain that has lost its key fails for good. Signing in again replaces the token.
    const [token, [stored]] = await Promise.all([
      tokenStore.read().catch(ignore),
      deviceStore.read([USER_KEY]),
    ]);
    const user = parseStored<User>(stored, ({ id, authSubject }) => id && authSubject);
    if (token && user) await enter(token, user);
    // A token without its user has outlived an uninstall in the iOS keychain.
    else
      useAccount.setState(
        { status: 'signedOut', because: stored ? 'expired' : 'new', userId: user?.id },
        true,
      );
  } catch {
    useAccount.setState({ status: 'unreadable' }, true);
  }
  sendSignOuts();
  deletionCheck ??= startSyncLoop(eraseDeletedAccounts);
}

let restoring: Promise<void> | undefined;

/** Waits for no request, so that launching offline signs nobody out. Calls that overlap share one reading. */
export function restoreSession(): Promise<void> {
  restoring ??= readSession().finally(() => (restoring = undefined));
  return restoring;
}

export async function beginSession({ token, user, entitlement }: Session): Promise<void> {
  await tokenStore.clear();
  await deviceStore.write([[USER_KEY, JSON.stringify(user)]]);
  await tokenStore.write(token);
  await enter(token, user, entitlement);
}

export async function signOut(): Promise<void> {
  const account = useAccount.getState();
  if (account.status !== 'signedIn') return;
  close('left', account.user.id);
  await Promise.all([reportSignOut(account.token), forgetSession(account.token)]);
}

export async function deleteAccount(userId: string): Promise<void> {
  await api.delete('/account');
  // Another request's 401 can end the session first, and someone else may have signed in since.
  const account = useAccount.getState();
  if (account.status === 'signedIn' && account.user.id === userId) {
    close('left', userId);
    await forgetSession(account.token);
  }
  await eraseAccount(userId);
}
