import { useEffect, useState } from 'react';

const BATCH_SIZE = 12;
const BATCH_INTERVAL_MS = 32;

/**
 * Returns a count that grows by batches until it covers `totalCount`. A sortable list cannot be virtualized, and
 * mounting all its rows at once would block the screen's first paint.
 */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(BATCH_SIZE);

  useEffect(() => {
    if (count >= totalCount) {
      return;
    }
    const timeout = setTimeout(() => setCount(count + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [count, totalCount]);

  return count;
}
