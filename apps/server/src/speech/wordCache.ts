import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { isMediaKey } from '../media/store';

export const WORDS_FOLDER = 'speech';

/** Keeps the spoken words within WORD_AUDIO_MB, by removing those heard longest ago. */
export function openWordCache({ media, settings }: Context) {
  const heard = new LRUCache<string, true>({
    maxSize: settings.WORD_AUDIO_MB * 1024 ** 2,
    disposeAfter(_value, key, reason) {
      // At once, so that no request finds a file that is about to go.
      if (reason === 'evict') rmSync(media.path(key), { force: true });
    },
  });
  const statOf = (key: string) => statSync(media.path(key), { throwIfNoEntry: false });

  /** Counts a word as just heard, and says whether it is stored. The folder decides, as others change it too. */
  function touch(key: string): boolean {
    const size = statOf(key)?.size;
    if (size) heard.set(key, true, { size });
    return Boolean(size);
  }

  const folder = media.path(WORDS_FOLDER);
  const names = existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [];
  const stored = names
    .map((name) => `${WORDS_FOLDER}/${name.replaceAll('\\', '/')}`)
    .filter((key) => isMediaKey(key) && key.endsWith('.wav'))
    .map((key) => ({ key, madeAt: statOf(key)?.mtimeMs ?? 0 }))
    .sort((first, second) => first.madeAt - second.madeAt);
  for (const { key } of stored) touch(key);
  return { touch };
}
