import { useEffect, useState } from 'react';

/** Longer than a double tap, and shorter than a deliberate second tap. */
const SETTLE_DURATION_MS = 700;

/**
 * Reports whether `value` changed a moment ago. A control that turns into its opposite is disabled
 * meanwhile, so that the second tap of a double tap does not undo the first.
 */
export function useHasJustChanged(value: string | number | boolean): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return;
    const timeout = setTimeout(() => setSettledValue(value), SETTLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [value, settledValue]);

  return value !== settledValue;
}
