import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 up to `total`, one step per frame, to spread the mounting of a long page. */
export function useIncrementalCount(total: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= total) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setCount(count + 1)));
    return () => cancelAnimationFrame(frameId);
  }, [count, total]);
  return count;
}
