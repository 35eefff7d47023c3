import type { CappedKind } from '@english-podcast/core/activity/caps';
import { localDate } from '@english-podcast/core/calendar';
import { putRecord } from './activity';

export function countUse(kind: CappedKind, id: string): void {
  putRecord(kind, id, localDate(Date.now()));
}
