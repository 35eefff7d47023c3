import { wordKey } from '@english-podcast/core/text/tokens';
import { isSavableWord } from '@english-podcast/core/vocabulary/add';
import type { LookUpResponse } from '@english-podcast/core/wire/dictionary';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../lib/api';
import { useSettled } from './useSettled';

const LOOK_UP_TIMEOUT_MS = 6000;

function lookUpQuery(word: string) {
  return queryOptions({
    queryKey: ['typedWord', word],
    async queryFn() {
      const { data } = await api.post<LookUpResponse>(
        '/dictionary/lookup',
        { words: [word] },
        { timeout: LOOK_UP_TIMEOUT_MS },
      );
      return data.items[0]?.entry ?? null;
    },
    meta: { keep: false },
    retry: false,
  });
}

/** The dictionary's entry for a word as it is typed: null when it has none, undefined while that is unknown. */
export function useTypedWord(text: string) {
  const queryClient = useQueryClient();
  const word = wordKey(text);
  const pausedAt = useSettled(word);
  const { data } = useQuery({ ...lookUpQuery(word), enabled: word === pausedAt && isSavableWord(word) });
  return { entry: data, lookUpNow: () => queryClient.fetchQuery(lookUpQuery(word)).catch(() => undefined) };
}
