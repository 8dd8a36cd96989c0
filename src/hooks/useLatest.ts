import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that never changes and calls the latest `callback`, so that rows can stay memoised. */
export function useLatest<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
