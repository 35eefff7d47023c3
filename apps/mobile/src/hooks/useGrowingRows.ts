import { useCallback, useEffect, useMemo, useState } from 'react';

export const FIRST_ROWS = 10;
const MORE_AFTER_MS = 400;
const MORE_ROWS = 200;

/**
 * The start of a long list, since a list pays for every row that it is given, drawn or not. Each new `view`
 * has one screenful. More join it when the learner scrolls or a moment later, and then as the end comes near.
 */
export function useGrowingRows<Row>(all: readonly Row[], view: string) {
  const [shown, setShown] = useState({ view, count: FIRST_ROWS });
  if (shown.view !== view) setShown({ view, count: FIRST_ROWS });
  const { count } = shown;
  const rows = useMemo(() => all.slice(0, count), [all, count]);

  const showMore = useCallback(
    () => setShown((now) => (now.count === FIRST_ROWS ? { ...now, count: MORE_ROWS } : now)),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(showMore, MORE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [view, showMore]);

  const mayGrow = count > FIRST_ROWS && count < all.length;
  return { rows, showMore, showMoreAtEnd: mayGrow ? () => setShown({ view, count: 2 * count }) : undefined };
}
