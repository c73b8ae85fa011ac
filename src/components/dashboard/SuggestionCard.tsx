import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { FoodSuggestion } from '@/domain/dashboard/suggestion';
import { useSkipSuggestion } from '@/hooks/dashboard/useDashboard';
import { openFoodDetail } from '@/lib/navigation';
import { FOOD_GROUP_LABELS, getLabel, TEXTURE_LABELS } from '@/utils/labels';
import { PromptCard } from './PromptCard';
import { listFirstTastes } from '@/domain/foods/verdict';
import { formatVerdictLabel } from '@/domain/foods/verdictText';

function formatReason({ food, verdict, isLeastOfferedGroup }: FoodSuggestion): string {
  if (listFirstTastes(verdict).length > 0) return formatVerdictLabel(verdict);
  if (isLeastOfferedGroup)
    return `There’s room for more ${FOOD_GROUP_LABELS[food.group].toLowerCase()} this week`;
  return food.isIronRich ? 'A new food that’s rich in iron' : 'A new taste for this age';
}

interface SuggestionCardProps {
  suggestion: FoodSuggestion;
}

export const SuggestionCard = memoByValue(function SuggestionCard({
  suggestion,
}: SuggestionCardProps): ReactElement {
  const { food, serving } = suggestion;
  const skipSuggestion = useSkipSuggestion(useActiveBaby().id);

  return (
    <PromptCard
      overline="Try next"
      tile={<FoodTile food={food} size="small" />}
      title={food.name}
      subtitle={getLabel(TEXTURE_LABELS, serving.texture)}
      message={formatReason(suggestion)}
      onPress={() => openFoodDetail(food.id)}
      actionLabel="Show another"
      onAction={() => skipSuggestion.run(food.id)}
    />
  );
});
