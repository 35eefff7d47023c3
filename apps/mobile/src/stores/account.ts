import { parseStored } from '@english-podcast/core/storedJson';
import type { Session, User } from '@english-podcast/core/wire/accounts';
import type { Entitlement } from '@english-podcast/core/wire/billing';
import { create } from 'zustand';
import { api, attachSession, detachSession, failureOf } from '../lib/api';
import { deviceStore } from '../lib/deviceStore';
import { tokenStore } from '../services/tokenStore';
import { closeUserData, eraseUserData, openUserData } from './userData';

type AccountState =
  | { status: 'starting' }
  /** The device's store could not be read. That is never taken for a new install. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; because: 'new' | 'left' | 'expired' }
  | { status: 'signedIn'; user: User };

const USER_KEY = 'account/v1/user';

const ignore = () => undefined;

export const useAccount = create<AccountState>(() => ({ status: 'starting' }));

export const useUser = () =>
  useAccount((account) => (account.status === 'signedIn' ? account.user : undefined));

async function enter(token: string, user: User, entitlement?: Entitlement): Promise<void> {
  const opening = openUserData(user.id, entitlement);
  // The first sync can be refused before the last store has opened, which would then stay open.
  attachSession(token, () => void opening.then(() => expire(token), ignore));
  try {
    await opening;
  } catch (error) {
    closeUserData();
    detachSession();
    throw error;
  }
  useAccount.setState({ status: 'signedIn', user }, true);
}

function close(because: 'left' | 'expired'): void {
  detachSession();
  closeUserData();
  useAccount.setState({ status: 'signedOut', because }, true);
}

async function forgetSession(): Promise<void> {
  // Either one gone is enough to stay signed out.
  await Promise.allSettled([tokenStore.clear(), deviceStore.remove([USER_KEY])]);
}

async function leave(): Promise<void> {
  close('left');
  await forgetSession();
}

async function expire(token: string): Promise<void> {
  close('expired');
  // Another browser tab may have signed in anew.
  if ((await tokenStore.read().catch(() => token)) === token) await forgetSession();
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
    else useAccount.setState({ status: 'signedOut', because: stored ? 'expired' : 'new' }, true);
  } catch {
    useAccount.setState({ status: 'unreadable' }, true);
  }
}

let restoring: Promise<void> | undefined;

/** Makes no request, so that launching offline signs nobody out. Calls that overlap share one reading. */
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
  api.delete('/auth/session').catch(ignore);
  await leave();
}

export async function deleteAccount(userId: string): Promise<void> {
  try {
    await api.delete('/account');
  } catch (error) {
    // After an earlier try whose answer was lost, this is the last chance to clear the device.
    const failure = failureOf(error);
    if (failure.kind === 'refused' && failure.status === 401) await eraseUserData(userId);
    throw error;
  }
  // Another request's 401 can end the session first, and someone else may have signed in since.
  const account = useAccount.getState();
  if (account.status === 'signedIn' && account.user.id === userId) await leave();
  await eraseUserData(userId);
}
