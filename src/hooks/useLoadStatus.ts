import { useEffect, useState } from 'react';

export type LoadStatus = 'loading' | 'failed' | 'ready';

/** Runs `load`, which must be memoized, on mount, whenever it changes, and on `retry`. */
export function useLoadStatus(load: () => Promise<unknown>) {
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      () => isCurrent && setStatus('ready'),
      () => isCurrent && setStatus('failed'),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function retry() {
    setStatus('loading');
    setAttemptCount(attemptCount + 1);
  }

  return { status, retry };
}
