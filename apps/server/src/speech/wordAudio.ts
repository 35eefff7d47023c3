import { setTimeout as sleep } from 'node:timers/promises';
import type { Accent } from '@english-podcast/core/wire/lessons';
import { spend } from '../accounts/rateLimit';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { sha256 } from '../secrets';
import { speakClip } from './clip';
import { toWav } from './sound';
import { speechUnavailable, synthesizerOf } from './synthesizer';
import { WORD_VOICES } from './voices';
import { openWordCache, WORDS_FOLDER } from './wordCache';

/** Past this the learner is better served by the phone's own voice. The word is still made, for next time. */
const PATIENCE_MS = 2500;
const MAX_WAITING_WORDS = 8;
const NEW_WORDS_BY_ADDRESS = { name: 'speech', most: 300, windowMinutes: 60 };

/** Gives a function that resolves to the media key of a word's audio, speaking it first if need be. */
export function createWordAudio(context: Context) {
  const inProgress = new Map<string, Promise<void>>();
  let cache: ReturnType<typeof openWordCache> | undefined;

  async function make(key: string, word: string, accent: Accent, address: string): Promise<void> {
    if (!(await spend(context, NEW_WORDS_BY_ADDRESS, address))) {
      throw new ApiError(429, 'too_many_words', 'Too many new words were asked for. Try again later.');
    }
    const samples = await speakClip(synthesizerOf(context).speak, word, WORD_VOICES[accent]);
    await context.media.write(key, toWav(samples));
    cache?.touch(key);
  }

  return async (word: string, accent: Accent, address: string): Promise<string> => {
    const key = `${WORDS_FOLDER}/${accent}/${sha256(word)}.wav`;
    cache ??= openWordCache(context);
    if (cache.touch(key)) return key;

    if (!inProgress.has(key)) {
      if (inProgress.size >= MAX_WAITING_WORDS) throw speechUnavailable('it is busy');
      inProgress.set(
        key,
        make(key, word, accent, address).finally(() => inProgress.delete(key)),
      );
    }
    const isLate = await Promise.race([inProgress.get(key), sleep(PATIENCE_MS, true, { ref: false })]);
    if (isLate) throw speechUnavailable('the word is not ready yet');
    return key;
  };
}
