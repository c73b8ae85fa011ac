import type { ReactNode } from 'react';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { Announcement } from '@/components/ui/feedback/Announcement';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getMealWarnings, type MealOptions } from '@/domain/logging/mealOptions';

interface MealWarningsProps {
  draft: MealDraft;
  options: MealOptions;
}

export function MealWarnings({ draft, options }: MealWarningsProps): ReactNode {
  return getMealWarnings(options, draft).map(({ baby, food, verdict }) => (
    <Announcement
      key={`${baby.id} ${food?.id ?? ''}`}
      message={`${food?.name ?? 'This meal'}: a warning for ${baby.name}`}
    >
      <VerdictNotice verdict={verdict} babyName={baby.name} subject={food?.name} />
    </Announcement>
  ));
}
