import { useMemo, useState } from 'react';
import { useAfterPaint } from './useAfterPaint';

const ROWS_AT_FIRST = 200;
const NOTHING_YET = { view: undefined, rows: [], showMore: undefined };

interface LaterRows<Row> {
  /** The view that these rows belong to. */
  view?: string;
  rows: Row[];
  showMore?(): void;
}

/**
 * The rows after the first `skipped`, which follow a change once the screen has shown it. A list pays for every
 * row that it is given, drawn or not, so each new `view` starts with a few, and `showMore` doubles them.
 */
export function useLaterRows<Row>(all: readonly Row[], skipped: number, view: string) {
  const [grown, setGrown] = useState({ view, count: ROWS_AT_FIRST });
  const count = grown.view === view ? grown.count : ROWS_AT_FIRST;
  const later = useMemo(
    () => ({
      view,
      rows: all.slice(skipped, count),
      showMore: count < all.length ? () => setGrown({ view, count: 2 * count }) : undefined,
    }),
    [all, skipped, view, count],
  );
  return useAfterPaint<LaterRows<Row>>(later, NOTHING_YET);
}
