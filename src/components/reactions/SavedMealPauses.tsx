import type { ReactNode } from 'react';
import { BabiesContext } from '@/contexts/BabiesContext';
import { useBabiesQuery } from '@/hooks/babies/useBabiesQuery';
import { useMealReactions } from '@/hooks/reactions/useReactions';
import { MealPauseNotices } from './MealPauseNotices';

interface SavedMealPausesProps {
  mealId: string;
}

/** Loads its own babies, because the Urgent Notice is outside the signed-in routes. */
export function SavedMealPauses({ mealId }: SavedMealPausesProps): ReactNode {
  const { data: babies = { babies: [], activeBaby: null } } = useBabiesQuery();
  const reactionsQuery = useMealReactions(mealId);

  return (
    <BabiesContext value={babies}>
      <MealPauseNotices query={reactionsQuery} />
    </BabiesContext>
  );
}
