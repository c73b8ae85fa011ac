import type { ReactElement } from 'react';
import { CustomFoodActions } from '@/components/dishes/CustomFoodActions';
import { IngredientsCard } from '@/components/dishes/IngredientsCard';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { openFoodDetail } from '@/lib/navigation';
import type { CustomFood } from '@/lib/types';

interface CustomFoodCardProps {
  food: CustomFood;
}

export function CustomFoodCard({ food }: CustomFoodCardProps): ReactElement {
  const { mergedIntoFoodId } = food;

  if (mergedIntoFoodId !== null) {
    return (
      <Notice tone="blue" icon="git-merge" message="This food was merged with one in our guide.">
        <Button
          variant="link"
          label="Open that food"
          onPress={() => openFoodDetail(mergedIntoFoodId)}
        />
      </Notice>
    );
  }
  return (
    <>
      <IngredientsCard ingredients={food.ingredients} />
      <Notice
        tone="yellow"
        icon="shield-checkmark"
        title="Choking safety"
        message="We have no serving guide for this food. Make it soft enough to squash between your finger and thumb, and never hard, round or sticky."
      />
      <CustomFoodActions food={food} />
    </>
  );
}
