import { type CappedKind, fitsFreeCap, FREE_DAILY_CAPS, usedOn } from '@english-podcast/core/activity/caps';
import { useShallow } from 'zustand/react/shallow';
import { useActivity } from '../stores/activity';
import { useIsPro } from '../stores/entitlement';
import { useToday } from './useToday';

/** `left` is Infinity for Pro. */
export function useFreeCap(kind: CappedKind): { left: number; allows(id: string): boolean } {
  const today = useToday();
  const isPro = useIsPro();
  const used = useActivity(useShallow(({ records }) => usedOn(records, kind, today)));
  return {
    left: isPro ? Infinity : Math.max(0, FREE_DAILY_CAPS[kind] - used.length),
    allows: (id) => isPro || fitsFreeCap(used, kind, id),
  };
}
