import { type CappedKind, fitsFreeCap, usedOn } from '@english-podcast/core/activity/caps';
import { localDate } from '@english-podcast/core/calendar';
import { putRecord, useActivity } from './activity';
import { getIsPro } from './entitlement';

export function mayOpen(kind: CappedKind, id: string): boolean {
  return (
    getIsPro() || fitsFreeCap(usedOn(useActivity.getState().records, kind, localDate(Date.now())), kind, id)
  );
}

export function countUse(kind: CappedKind, id: string): void {
  putRecord(kind, id, localDate(Date.now()));
}
