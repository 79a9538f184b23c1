import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that resolves with `value` as soon as it is not null. */
export function useWaitForValue<Value>(value: Value | null): () => Promise<Value> {
  const valueRef = useRef(value);
  const resolversRef = useRef<((value: Value) => void)[]>([]);

  useLayoutEffect(() => {
    valueRef.current = value;
    if (value !== null) {
      resolversRef.current.splice(0).forEach(resolve => resolve(value));
    }
  }, [value]);

  return useCallback(
    async () => valueRef.current ?? new Promise(resolve => resolversRef.current.push(resolve)),
    [],
  );
}
