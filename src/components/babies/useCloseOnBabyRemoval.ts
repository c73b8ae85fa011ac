import { useEffect } from 'react';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { showErrorToast } from '@/lib/toast';
import type { Baby } from '@/lib/types';

/** Closes the current overlay when a sync removes `baby`, since nothing can be saved for it. */
export function useCloseOnBabyRemoval(baby: Baby): void {
  const { close } = useCurrentOverlay();
  const isRemoved = !useBabies().babies.some(({ id }) => id === baby.id);

  useEffect(() => {
    if (!isRemoved) return;
    close();
    showErrorToast(`${baby.name} is no longer on this phone, so this wasn’t saved.`);
  }, [isRemoved, close, baby.name]);
}
