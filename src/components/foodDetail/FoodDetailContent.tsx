import type { ReactElement } from 'react';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { isRecommendable } from '@/domain/foods/verdict';
import type { FoodDetail } from '@/services/foodService';
import { CustomFoodCard } from './CustomFoodCard';
import { FoodAllergenChips } from './FoodAllergenChips';
import { FoodHeader } from './FoodHeader';
import { FoodHistory } from './FoodHistory';
import { FoodRecipes } from './FoodRecipes';
import { FoodSwitches } from './FoodSwitches';
import { FoodTags } from './FoodTags';
import { FoodVerdictNotice } from './FoodVerdictNotice';
import { ServingGuide } from './ServingGuide';

interface FoodDetailContentProps {
  detail: FoodDetail;
}

export function FoodDetailContent({ detail }: FoodDetailContentProps): ReactElement {
  const { food, content } = detail;
  const baby = useActiveBaby();
  const openLogSheet = useOpenLogSheet();

  return (
    <>
      <FoodHeader status={detail} />
      <ScreenContent>
        <FoodVerdictNotice detail={detail} />
        <FoodAllergenChips detail={detail} />
        {content && (
          <ServingGuide
            food={content}
            age={detail.age}
            isExcluded={detail.verdict.level === 'dont_give'}
          />
        )}
        {food.custom && <CustomFoodCard food={food.custom.record} />}
        <FoodTags detail={detail} />
        <FoodRecipes detail={detail} />
        <FoodSwitches detail={detail} />
        <FoodHistory detail={detail} />
      </ScreenContent>
      <ActionFooter>
        <Button
          icon="add"
          label={detail.isTried ? 'Log again' : 'Log this food'}
          variant={isRecommendable(detail.verdict) ? 'primary' : 'outline'}
          onPress={() => openLogSheet({ babyId: baby.id, foodIds: [food.id] })}
        />
      </ActionFooter>
    </>
  );
}
