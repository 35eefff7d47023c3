import type { Session, User } from '@english-podcast/core/wire/accounts';
import type { Entitlement } from '@english-podcast/core/wire/billing';
import { create } from 'zustand';
import { api, attachSession, detachSession } from '../lib/api';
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

export const useAccount = create<AccountState>(() => ({ status: 'starting' }));

export const useUser = () =>
  useAccount((account) => (account.status === 'signedIn' ? account.user : undefined));

async function enter(token: string, user: User, entitlement?: Entitlement): Promise<void> {
  attachSession(token, () => void leave('expired'));
  try {
    await openUserData(user.id, entitlement);
  } catch (error) {
    closeUserData();
    detachSession();
    throw error;
  }
  useAccount.setState({ status: 'signedIn', user }, true);
}

async function leave(because: 'left' | 'expired'): Promise<void> {
  detachSession();
  closeUserData();
  useAccount.setState({ status: 'signedOut', because }, true);
  // Either one gone is enough to stay signed out.
  await Promise.allSettled([tokenStore.clear(), deviceStore.remove([USER_KEY])]);
}

/** Makes no request, so that launching offline signs nobody out. */
export async function restoreSession(): Promise<void> {
  try {
    // A token without its user has outlived an uninstall in the iOS keychain.
    const [token, [user]] = await Promise.all([tokenStore.read(), deviceStore.read([USER_KEY])]);
    if (token && user) await enter(token, JSON.parse(user) as User);
    else useAccount.setState({ status: 'signedOut', because: 'new' }, true);
  } catch {
    useAccount.setState({ status: 'unreadable' }, true);
  }
}

export async function beginSession({ token, user, entitlement }: Session): Promise<void> {
  await tokenStore.clear();
  await deviceStore.write([[USER_KEY, JSON.stringify(user)]]);
  await tokenStore.write(token);
  await enter(token, user, entitlement);
}

export async function signOut(): Promise<void> {
  api.delete('/auth/session').catch(() => undefined);
  await leave('left');
}

export async function deleteAccount(userId: string): Promise<void> {
  await api.delete('/account');
  await leave('left');
  await eraseUserData(userId);
}
