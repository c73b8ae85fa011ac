import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useVisitActions } from '@/hooks/visits/useVisits';
import type { VisitRequest } from '@/services/visitService';
import { VisitSheet } from './VisitSheet';

export function useOpenVisitSheet(): (request: VisitRequest) => Promise<void> {
  const openOverlay = useOpenOverlay();
  const { openVisit } = useVisitActions();

  const openSheet = useAsyncAction(async (request: VisitRequest) => {
    openOverlay(<VisitSheet snapshot={await openVisit(request)} />);
  });
  return openSheet.run;
}
