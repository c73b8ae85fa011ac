import type { ReactElement } from 'react';
import { useConfirmDoctor } from '@/components/reactions/useConfirmDoctor';
import { Button } from '@/components/ui/buttons/Button';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFoodStateActions } from '@/hooks/foodDetail/useFoodStateActions';
import { showSuccessToast } from '@/lib/toast';
import type { FoodDetail } from '@/services/foodService';
import { FeedingWarnings } from '@/components/foods/FeedingWarnings';

interface FoodWarningsProps {
  detail: FoodDetail;
}

/** Resuming ends the food's own pause. An allergen's pause ends on its Allergen Step. */
export function FoodWarnings({ detail }: FoodWarningsProps): ReactElement {
  const baby = useActiveBaby();
  const { resumeFood } = useFoodStateActions(baby.id, detail.food.id);
  const confirmDoctor = useConfirmDoctor();

  const endPause = useAsyncAction(async () => {
    if (await resumeFood(confirmDoctor)) showSuccessToast('Doctor’s go-ahead saved');
  });

  return (
    <FeedingWarnings warnings={detail.warnings} babyName={baby.name}>
      {detail.isPaused && (
        <Button
          variant="outline"
          label="Resume this food"
          className="mt-2 bg-surface"
          onPress={endPause.run}
        />
      )}
    </FeedingWarnings>
  );
}
