import { recordsOfKind, valueOf } from '@english-podcast/core/activity/records';
import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { useShallow } from 'zustand/react/shallow';
import { useActivity } from '../stores/activity';
import { useAsLastSeen } from './useAsLastSeen';

export function useWatchState({ id, durationSec }: VideoItem) {
  return useAsLastSeen(
    useActivity,
    useShallow(({ records }) => {
      const { positionMs = 0, finished = false } = valueOf(records, 'progress', id) ?? {};
      const durationMs = durationSec * 1000;
      return {
        isWatched: finished,
        share: finished ? 0 : Math.min(1, positionMs / Math.max(1, durationMs)),
        leftMs: durationMs - positionMs,
        isForLater: valueOf(records, 'later', id) === true,
      };
    }),
  );
}

export function useFinishedIds(isWanted: boolean): string[] {
  return useActivity(
    useShallow(({ records }) =>
      isWanted
        ? recordsOfKind(records, 'progress').flatMap(({ id, value }) => (value.finished ? id : []))
        : [],
    ),
  );
}
