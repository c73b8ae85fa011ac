import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns an event handler that keeps its identity and calls the latest `callback`, so that it does
 * not render a memoized child again. Unlike the result of `useEffectEvent`, it can be a prop.
 */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...args) => callbackRef.current(...args), []);
}
