const KEPT_ITEMS = 1000;
const KEPT_BYTES = 50 * 1024 * 1024;

/** The items that a cache has no room for: the oldest. */
export function beyondLimit<Item extends { savedAt: number; size: number }>(items: Item[]): Item[] {
  let bytes = 0;
  return [...items]
    .sort((first, second) => second.savedAt - first.savedAt)
    .filter(({ size }, index) => {
      bytes += size;
      return index >= KEPT_ITEMS || bytes > KEPT_BYTES;
    });
}
