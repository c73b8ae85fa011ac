import type { ReactElement } from 'react';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { Badge } from '@/components/ui/display/Badge';
import { isCaution, isRecommendable, needsAttention, type Verdict } from '@/domain/foods/verdict';
import type { MealTag } from '@/domain/planning/mealSummary';
import type { Tone } from '@/lib/theme';

const MAX_TAG_COUNT = 2;

const TAG_TONES: Record<MealTag['type'], Tone> = {
  allergen_step: 'blue',
  retry: 'purple',
  new: 'purple',
};

interface MealBadgesProps {
  verdict: Verdict;
  tags: MealTag[];
}

/** A verdict that needs attention replaces the tags, unless an allergen step accounts for it. */
export function MealBadges({ verdict, tags }: MealBadgesProps): ReactElement {
  const isStep = tags[0]?.type === 'allergen_step';
  if (isStep ? isCaution(verdict.level) : needsAttention(verdict)) {
    return <VerdictBadge verdict={verdict} showsCause />;
  }
  if (!isRecommendable(verdict)) {
    return <Badge tone="yellow" icon="help-circle" label="Unknown ingredients" />;
  }
  const hiddenCount = tags.length - MAX_TAG_COUNT;
  return (
    <>
      {tags.slice(0, MAX_TAG_COUNT).map(({ type, foodId, label }) => (
        <Badge key={foodId} tone={TAG_TONES[type]} label={label} />
      ))}
      {hiddenCount > 0 && <Badge tone="purple" label={`${hiddenCount} more`} />}
    </>
  );
}
