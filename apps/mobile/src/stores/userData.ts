import type { Entitlement } from '@english-podcast/core/wire/billing';
import { eraseResponseCache } from '../lib/responseCache';
import { eraseUserStorage, reopenUserStorage } from '../lib/storage';
import { eraseDownloads } from '../services/downloads';
import { eraseFileCopies } from '../services/fileCopies';
import { closeAchievements, openAchievements } from './achievements';
import { closeActivity, openActivity } from './activity';
import { closeEntitlement, openEntitlement } from './entitlement';
import { closeReminder, openReminder } from './reminder';
import { dismissToast } from './toast';
import { closeVideoCapture, openVideoCapture } from './videoCapture';
import { closeVocabulary, openVocabulary } from './vocabulary';

/** Loads what this device holds for a learner, and starts to sync it. */
export async function openUserData(userId: string, entitlement?: Entitlement): Promise<void> {
  reopenUserStorage(userId);
  const opening = [openActivity(userId), openEntitlement(userId, entitlement), openVocabulary(userId)];
  // Even after a failure: a store that opened after the rest were closed would go on syncing for the next learner.
  await Promise.allSettled(opening);
  await Promise.all(opening);
  await openReminder(userId);
  openAchievements();
  openVideoCapture(userId);
}

/** Unsynced edits stay on the device, for this learner's next sign-in. */
export function closeUserData(): void {
  closeVideoCapture();
  closeAchievements();
  closeReminder();
  closeActivity();
  closeEntitlement();
  closeVocabulary();
  dismissToast();
}

export async function eraseUserData(userId: string): Promise<void> {
  await Promise.all([eraseResponseCache(userId), eraseDownloads(userId), eraseFileCopies()]);
  // Last, since its keys are how an erasure that was cut short is found again.
  await eraseUserStorage(userId);
}
