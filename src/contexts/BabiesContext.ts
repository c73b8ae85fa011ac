import { createContext } from 'react';
import type { Baby, BabyTombstone } from '@/lib/types';
import { useRequiredContext } from './useRequiredContext';

export interface Babies {
  babies: Baby[];
  /** Null only when `babies` is empty. */
  activeBaby: Baby | null;
  /** For `getSurvivorId`, so that an open form can follow a merge. */
  tombstones: BabyTombstone[];
}

export const BabiesContext = createContext<Babies | null>(null);

export function useBabies(): Babies {
  return useRequiredContext(BabiesContext, 'BabiesContext');
}

/** For the routes of the (baby) group. An overlay can outlive them, so it takes a prop instead. */
export function useActiveBaby(): Baby {
  const { activeBaby } = useBabies();
  if (!activeBaby) throw new Error('useActiveBaby was called while activeBaby is null');
  return activeBaby;
}
