import type { ReactElement, ReactNode } from 'react';
import { useCloseOnBabyRemoval } from '@/components/babies/useCloseOnBabyRemoval';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { Baby } from '@/lib/types';
import type { PlanOverview } from '@/services/planService';
import { PlanQueryView } from './PlanQueryView';
import { usePlanOverview } from '@/hooks/planning/usePlanOverview';

interface PlanSheetProps {
  baby: Baby;
  title: string;
  isFullHeight?: boolean;
  children: (overview: PlanOverview) => ReactNode;
}

/** A sheet whose content follows the stored plan, also while another phone changes it. */
export function PlanSheet({
  baby,
  title,
  isFullHeight = true,
  children,
}: PlanSheetProps): ReactElement {
  const overviewQuery = usePlanOverview(baby.id);
  useCloseOnBabyRemoval(baby);

  return (
    <Sheet title={title} isFullHeight={isFullHeight}>
      <PlanQueryView query={overviewQuery}>{children}</PlanQueryView>
    </Sheet>
  );
}
