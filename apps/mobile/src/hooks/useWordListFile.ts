import type { ParsedWordList } from '@english-podcast/core/wire/wordlists';
import {
  MAX_WORD_LIST_MEGABYTES,
  MAX_WORD_LIST_ROWS,
  WORD_LIST_FAULTS,
} from '@english-podcast/core/wordlists/wordList';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api, failureOf } from '../lib/api';
import { pickFile, type PickedFile } from '../services/files';
import { showToast } from '../stores/toast';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface ChosenList extends ParsedWordList {
  name: string;
}

class TooLargeError extends Error {}

async function parse({ name, size, content }: PickedFile): Promise<ChosenList> {
  if (size > MAX_WORD_LIST_MEGABYTES * 1024 * 1024) throw new TooLargeError();
  const form = new FormData();
  form.append('file', content);
  const { data } = await api.postForm<ParsedWordList>('/vocab/parse', form, { timeout: UPLOAD_TIMEOUT_MS });
  return { ...data, name };
}

function problemOf(error: unknown) {
  if (error instanceof TooLargeError) return { name: 'tooLarge' } as const;
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return { name: failure.kind };
  const fault = WORD_LIST_FAULTS.find((code) => code === failure.code) ?? ('failed' as const);
  return { name: fault, line: /^Line (\d+)/.exec(failure.message)?.[1] };
}

/** Lets the learner choose a word list, and has the server read it. Nothing is saved. */
export function useWordListFile() {
  const { t } = useTranslation();
  const { mutate, data, error, isPending, reset } = useMutation({ mutationFn: parse });

  function describe(failure: unknown): string {
    const { name, line } = problemOf(failure);
    const message = t(`wordLists.problems.${name}`, {
      megabytes: MAX_WORD_LIST_MEGABYTES,
      rows: MAX_WORD_LIST_ROWS,
    });
    return line ? `${t('wordLists.line', { line })} · ${message}` : message;
  }

  function choose(): void {
    pickFile().then(
      (file) => file && mutate(file),
      () => showToast({ message: t('wordLists.problems.failed') }),
    );
  }

  return { list: data, problem: error ? describe(error) : undefined, isReading: isPending, choose, reset };
}
