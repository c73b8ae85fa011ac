import { useSession } from '@/contexts/SessionContext';
import type { Avoidance } from '@/domain/foods/avoidance';
import { setFoodAvoidance, setFoodToRetry } from '@/services/foodStateService';

interface FoodStateActions {
  setFoodToRetry: (isToRetry: boolean) => Promise<void>;
  setFoodAvoidance: (avoidance: Avoidance) => Promise<void>;
}

export function useFoodStateActions(babyId: string, foodId: string): FoodStateActions {
  const session = useSession();
  const key = { babyId, foodId };

  return {
    setFoodToRetry: (isToRetry) => setFoodToRetry(session, key, isToRetry, new Date()),
    setFoodAvoidance: (avoidance) => setFoodAvoidance(session, key, avoidance, new Date()),
  };
}
