import type { ReactElement } from 'react';
import { useConfirmDoctor } from '@/components/reactions/useConfirmDoctor';
import { Button } from '@/components/ui/buttons/Button';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFoodStateActions } from '@/hooks/foodDetail/useFoodStateActions';
import { showSuccessToast } from '@/lib/toast';
import type { FoodDetail } from '@/services/foodService';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { ReviewFoodLinks } from '@/components/foods/ReviewFoodLinks';
import { listExcludingFoods } from '@/domain/foods/verdict';

interface FoodVerdictNoticeProps {
  detail: FoodDetail;
}

/** Resuming ends the food's own pause. An allergen's pause ends on its Allergen Step. */
export function FoodVerdictNotice({ detail }: FoodVerdictNoticeProps): ReactElement {
  const baby = useActiveBaby();
  const { resumeFood } = useFoodStateActions(baby.id, detail.food.id);
  const confirmDoctor = useConfirmDoctor();
  const otherFoods = listExcludingFoods(detail.verdict).filter(({ id }) => id !== detail.food.id);

  const endPause = useAsyncAction(async () => {
    if (await resumeFood(confirmDoctor)) showSuccessToast('Doctor’s go-ahead saved');
  });

  return (
    <VerdictNotice verdict={detail.verdict} babyName={baby.name}>
      <ReviewFoodLinks foods={otherFoods} />
      {detail.isPaused && (
        <Button
          variant="outline"
          label="Resume this food"
          className="mt-2 bg-surface"
          onPress={endPause.run}
        />
      )}
    </VerdictNotice>
  );
}
