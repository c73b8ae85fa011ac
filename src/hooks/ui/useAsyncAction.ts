import { useRef, useState } from 'react';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects, and does nothing while an earlier call is running. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

function showError(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

/** Wraps what a tap starts, so that it runs once at a time and its failure is shown. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates after the next render, which is too late to stop a quick second tap.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
