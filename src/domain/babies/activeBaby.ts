import type { Baby } from '@/lib/types';

/** The first baby stands in until one is selected, and for one that is gone. */
export function findActiveBaby(babies: Baby[], selectedId: string | null): Baby | null {
  return babies.find((baby) => baby.id === selectedId) ?? babies[0] ?? null;
}
