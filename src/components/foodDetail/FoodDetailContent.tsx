import type { ReactElement } from 'react';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { HeroContent } from '@/components/ui/layout/HeroContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { hasExclusion } from '@/domain/foods/warnings';
import type { FoodDetail } from '@/services/foodService';
import { CustomFoodCard } from './CustomFoodCard';
import { FoodHeading } from './FoodHeading';
import { FoodHistory } from './FoodHistory';
import { FoodSwitches } from './FoodSwitches';
import { FOOD_GROUP_TONES } from '@/components/foods/FoodTile';
import { FoodWarnings } from './FoodWarnings';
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
      <HeroContent
        title={food.name}
        gradient={FOOD_GROUP_TONES[food.group]}
        picture={<FoodIllustration food={food} size={144} />}
      >
        <FoodHeading detail={detail} />
        <FoodWarnings detail={detail} />
        {content && (
          <ServingGuide
            food={content}
            age={detail.age}
            isExcluded={hasExclusion(detail.warnings)}
          />
        )}
        {food.status === 'custom' && <CustomFoodCard food={food} />}
        <FoodSwitches detail={detail} />
        <FoodHistory detail={detail} />
      </HeroContent>
      <ActionFooter>
        <Button
          icon="add"
          label={detail.isTried ? 'Log again' : 'Log this food'}
          variant={detail.warnings.length > 0 ? 'outline' : 'primary'}
          onPress={() => openLogSheet({ babyId: baby.id, foodIds: [food.id] })}
        />
      </ActionFooter>
    </>
  );
}
