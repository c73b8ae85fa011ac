import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useMealActions } from '@/hooks/logging/useMealActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { ReactionSheet } from './ReactionSheet';

/** Returns a function that opens the reaction to a meal, given any of that baby's logs in it. */
export function useOpenReactionSheet(onSaved?: () => void): (logIds: string[]) => void {
  const { openMeal, loadCatalog } = useMealActions();
  const openOverlay = useOpenOverlay();

  const openReactionSheet = useAsyncAction(async (logIds: string[]) => {
    const meal = await openMeal({ logIds });
    openOverlay(<ReactionSheet {...meal} catalog={await loadCatalog()} onSaved={onSaved} />);
  });
  return openReactionSheet.run;
}
