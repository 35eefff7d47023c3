import { useEffect, useState } from 'react';

/**
 * Follows `value` once the screen has shown the rest of its change. Unlike `useDeferredValue`, it starts no render
 * that React may abandon: FlashList changes its own state as it renders, and crashes after one.
 */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
