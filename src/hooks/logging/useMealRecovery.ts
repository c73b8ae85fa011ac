import { useEffect, useEffectEvent } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { UnsavedMeal } from '@/domain/logging/mealDraft';
import { recoverUnsavedMeal } from '@/services/unsavedMealService';

/** Calls `onRecover` on mount if the app ended while a photo was being added to a meal. */
export function useMealRecovery(onRecover: (meal: UnsavedMeal) => void): void {
  const session = useSession();
  const { photoPicker } = usePlatformServices();
  const deliverMeal = useEffectEvent(onRecover);

  useEffect(() => {
    // After a read error the meal stays stored for the next launch.
    void Promise.allSettled([recoverUnsavedMeal(session, photoPicker)]).then(([result]) => {
      if (result.status === 'fulfilled' && result.value) deliverMeal(result.value);
    });
  }, [session, photoPicker]);
}
