import { useTextScale } from '../lib/textScale';

const LARGE_FROM = 1.4;

/** True when text is so large that what stood side by side has to be stacked. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_FROM;
}
