import type { ReactNode } from 'react';
import { formatFoodList } from '@/components/foods/foodText';
import { ReviewFoodLinks } from '@/components/foods/ReviewFoodLinks';
import { Notice } from '@/components/ui/feedback/Notice';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { listExcludingFoods } from '@/domain/foods/verdict';
import { removeDuplicates } from '@/utils/collections';

interface ExcludedFoodsNoticeProps {
  foods: FoodStatus[];
}

/** A species or a dish can stay excluded after its allergen is cleared. */
export function ExcludedFoodsNotice({ foods }: ExcludedFoodsNoticeProps): ReactNode {
  const excludedFoods = removeDuplicates(
    foods.flatMap(({ verdict }) => listExcludingFoods(verdict)),
  );

  if (excludedFoods.length === 0) return null;
  return (
    <Notice
      tone="yellow"
      icon="pause-circle"
      title={`On hold in Foods: ${formatFoodList(excludedFoods)}`}
      message="A paused or avoided food stays that way until you change it on its own page."
    >
      <ReviewFoodLinks foods={excludedFoods} />
    </Notice>
  );
}
