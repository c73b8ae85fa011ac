import { getSurvivorId } from '@shared/babyMerges';
import { useBabies } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useMealRecovery } from '@/hooks/logging/useMealRecovery';
import { LogSheet } from './LogSheet';

/** Reopens the meal that was being entered when the system ended the app behind the camera. */
export function RecoveredMealHost(): null {
  const { babies, tombstones } = useBabies();
  const openOverlay = useOpenOverlay();

  useMealRecovery(({ initialDraft, draft }) => {
    const babyIds = draft.babyIds.map((babyId) => getSurvivorId(tombstones, babyId));
    const baby = babies.find(({ id }) => babyIds.includes(id));
    if (!baby) return;
    openOverlay(<LogSheet baby={baby} initialDraft={initialDraft} recoveredDraft={draft} />);
  });

  return null;
}
