import type { Entitlement } from '@english-podcast/core/wire/billing';
import { eraseResponseCache } from '../lib/responseCache';
import { eraseUserStorage } from '../lib/storage';
import { eraseDownloads } from '../services/downloads';
import { closeActivity, openActivity } from './activity';
import { closeEntitlement, openEntitlement } from './entitlement';
import { dismissToast } from './toast';
import { closeVocabulary, openVocabulary } from './vocabulary';

/** Loads what this device holds for a learner, and starts to sync it. */
export async function openUserData(userId: string, entitlement?: Entitlement): Promise<void> {
  await Promise.all([openActivity(userId), openEntitlement(userId, entitlement), openVocabulary(userId)]);
}

/** Unsynced edits stay on the device, for this learner's next sign-in. */
export function closeUserData(): void {
  closeActivity();
  closeEntitlement();
  closeVocabulary();
  dismissToast();
}

export async function eraseUserData(userId: string): Promise<void> {
  await Promise.all([eraseUserStorage(userId), eraseResponseCache(userId), eraseDownloads(userId)]);
}
