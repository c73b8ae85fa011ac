import { useSession } from '@/contexts/SessionContext';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { resumeFood, setFoodAvoided, setFoodToRetry } from '@/services/foodStateService';

interface FoodStateActions {
  setFoodToRetry: (isToRetry: boolean) => Promise<void>;
  setFoodAvoided: (isAvoided: boolean) => Promise<void>;
  resumeFood: (confirmDoctor: (reactions: ReactionEvent[]) => Promise<boolean>) => Promise<boolean>;
}

export function useFoodStateActions(babyId: string, foodId: string): FoodStateActions {
  const session = useSession();
  const key = { babyId, foodId };

  return {
    setFoodToRetry: (isToRetry) => setFoodToRetry(session, key, isToRetry, new Date()),
    setFoodAvoided: (isAvoided) => setFoodAvoided(session, key, isAvoided, new Date()),
    resumeFood: (confirmDoctor) => resumeFood(session, key, confirmDoctor, new Date()),
  };
}
