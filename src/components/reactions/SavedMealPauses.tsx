import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { BabiesContext } from '@/contexts/BabiesContext';
import { useBabiesQuery } from '@/hooks/babies/useBabiesQuery';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useMealReactions } from '@/hooks/reactions/useReactions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { navigateBack } from '@/lib/navigation';
import { MealPauseNotices } from './MealPauseNotices';
import { ReactionDetailsRow } from './ReactionDetailsRow';

interface SavedMealPausesProps {
  mealId: string;
}

/** Loads its own babies, because the Urgent Notice is outside the signed-in routes. */
export function SavedMealPauses({ mealId }: SavedMealPausesProps): ReactNode {
  const { data: babies = { babies: [], tombstones: [], activeBaby: null } } = useBabiesQuery();
  const reactionsQuery = useMealReactions(mealId);
  const { selectBaby } = useBabyActions();

  // No sheet opens over the Urgent Notice, so the editor is reached through the history.
  const openHistory = useAsyncAction(async (babyId: string) => {
    await selectBaby(babyId);
    navigateBack();
    router.navigate('/reactions');
  });

  return (
    <BabiesContext value={babies}>
      <MealPauseNotices query={reactionsQuery} />
      {reactionsQuery.data?.map(({ baby }) => (
        <RowGroup key={baby.id}>
          <ReactionDetailsRow baby={baby} onPress={() => openHistory.run(baby.id)} />
        </RowGroup>
      ))}
    </BabiesContext>
  );
}
