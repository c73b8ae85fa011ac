import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { getPlanBaby, type PlanContext } from '@/domain/planning/planContext';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { renderWeekSheet } from '@/reports/weekSheet';
import type { PlannedWeek } from '@/services/planService';

export function usePrintWeek(context: PlanContext, { babyId, days }: PlannedWeek): AsyncAction {
  const { documentSharing } = usePlatformServices();
  const formatter = useDateFormatter();

  return useAsyncAction(() => {
    const html = renderWeekSheet(getPlanBaby(context, babyId).profile, days, formatter);
    return documentSharing.sharePdf(`spoonlet-week-${context.today}.pdf`, html);
  });
}
