import type { ReactNode } from 'react';
import { FeedingWarnings } from '@/components/foods/FeedingWarnings';
import { Announcement } from '@/components/ui/feedback/Announcement';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getMealWarnings, type MealOptions } from '@/domain/logging/mealOptions';

interface MealWarningsProps {
  draft: MealDraft;
  options: MealOptions;
}

export function MealWarnings({ draft, options }: MealWarningsProps): ReactNode {
  return getMealWarnings(options, draft).map(({ baby, food, warnings }) => (
    <Announcement
      key={`${baby.id} ${food.id}`}
      message={`${food.name}: a warning for ${baby.name}`}
    >
      <FeedingWarnings warnings={warnings} babyName={baby.name} subject={food.name} />
    </Announcement>
  ));
}
