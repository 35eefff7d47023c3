import { FREE_WORD_CAP } from '@english-podcast/core/vocabulary/limits';
import type { List } from '@english-podcast/core/wire/common';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import i18next from 'i18next';
import { api, isRemoved } from '../lib/api';
import type { KeyValueStore } from '../lib/deviceStore';
import { userStorage } from '../lib/storage';
import { startSyncLoop, type SyncLoop } from '../services/syncLoop';
import { getPreference } from './activity';
import { type Capture, captureWords, dismissCapture } from './capture';
import { showToast } from './toast';
import { useVocabulary } from './vocabulary';

interface Queue {
  /** Its keys are the finished videos whose key words have yet to reach the book. */
  waiting: KeyValueStore;
  underway: Set<string>;
  retrying: SyncLoop;
}

let open: Queue | undefined;

async function fetchKeyWords(videoId: string): Promise<KeyWord[]> {
  const params = { learnerLevel: getPreference('level'), capture: true };
  try {
    return (await api.get<List<KeyWord>>(`/videos/${videoId}/key-words`, { params })).data.items;
  } catch (error) {
    if (isRemoved(error)) return [];
    throw error;
  }
}

async function capture(queue: Queue, videoId: string): Promise<Capture | undefined> {
  if (open !== queue || queue.underway.has(videoId)) return undefined;
  queue.underway.add(videoId);
  try {
    const words = getPreference('autoCapture') ? await fetchKeyWords(videoId) : [];
    const captured = await captureWords(words, 'video');
    if (words.length > 0 && !useVocabulary.getState().book) throw new Error('The book is not open.');
    await queue.waiting.remove([videoId]);
    return captured;
  } finally {
    queue.underway.delete(videoId);
  }
}

/** The learner has usually left the Player by now, so a toast takes the place of its notice. */
function announceLate({ added, capped, undo }: Capture): void {
  dismissCapture('video');
  showToast(
    added.length > 0
      ? {
          message: i18next.t('word.capture.added', { count: added.length }),
          actions: [{ label: i18next.t('common.undo'), onPress: undo }],
        }
      : { message: i18next.t('word.capture.capped', { count: capped, cap: FREE_WORD_CAP }) },
  );
}

export function openVideoCapture(userId: string): void {
  const queue: Queue = {
    waiting: userStorage(userId, 'capture/v1'),
    underway: new Set(),
    retrying: startSyncLoop(async () => {
      for (const videoId of await queue.waiting.keys()) {
        const captured = await capture(queue, videoId);
        if (captured) announceLate(captured);
      }
    }),
  };
  open = queue;
}

export function closeVideoCapture(): void {
  open?.retrying.stop();
  open = undefined;
}

/** Adds a finished video's key words: now, or else when the network is back, even after a relaunch. */
export async function captureVideoWords(videoId: string): Promise<void> {
  const queue = open;
  if (!queue) return;
  await Promise.allSettled([queue.waiting.write([[videoId, 'waiting']])]);
  await capture(queue, videoId).catch(queue.retrying.request);
}
