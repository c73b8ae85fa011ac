import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { useOpenVisitSheet } from '@/components/visits/useOpenVisitSheet';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { FoodDetail } from '@/services/foodService';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { ReviewFoodLinks } from '@/components/foods/ReviewFoodLinks';
import { listExcludingFoods } from '@/domain/foods/verdict';

interface FoodVerdictNoticeProps {
  detail: FoodDetail;
}

export function FoodVerdictNotice({ detail }: FoodVerdictNoticeProps): ReactElement {
  const baby = useActiveBaby();
  const openVisitSheet = useOpenVisitSheet();
  const otherFoods = listExcludingFoods(detail.verdict).filter(({ id }) => id !== detail.food.id);

  return (
    <VerdictNotice verdict={detail.verdict} babyName={baby.name}>
      {detail.isPaused ? (
        <Button
          variant="outline"
          label="Resume this food"
          className="mt-2 bg-surface"
          onPress={() => openVisitSheet({ babyId: baby.id })}
        />
      ) : (
        <ReviewFoodLinks foods={otherFoods} />
      )}
    </VerdictNotice>
  );
}
