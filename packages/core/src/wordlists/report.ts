import type { AddOutcome, SkipReason } from '../vocabulary/add';
import type { VocabEntry } from '../vocabulary/entry';
import type { ParsedWordList } from '../wire/wordlists';

type Reason = SkipReason | 'noMeaning' | 'capped';

export interface ImportReport {
  added: VocabEntry[];
  merged: number;
  skippedCount: number;
  /** The rows left out, by reason, in file order. */
  skipped: Map<Reason, { line: number; text: string }[]>;
}

/** Accounts for every row of a list. `outcomes` are those of adding its `rows`. */
export function reportImport(list: ParsedWordList, outcomes: AddOutcome[]): ImportReport {
  const added: VocabEntry[] = [];
  const left: { line: number; text: string; reason: Reason }[] = [...list.skipped];
  outcomes.forEach((outcome, index) => {
    const row = { line: list.rows[index]?.line ?? 0, text: outcome.word };
    if (outcome.status === 'added') added.push(outcome.entry);
    if (outcome.status === 'capped') left.push({ ...row, reason: 'capped' });
    if (outcome.status === 'skipped') left.push({ ...row, reason: outcome.reason });
  });

  const skipped: ImportReport['skipped'] = new Map();
  for (const { reason, ...row } of left) {
    const rows = skipped.get(reason) ?? [];
    rows.push(row);
    skipped.set(reason, rows);
  }
  const merged = outcomes.filter(({ status }) => status === 'merged').length;
  return { added, merged, skippedCount: left.length, skipped };
}
