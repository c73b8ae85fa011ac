import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { listRecipeFoods, type Meal } from '@/domain/logging/meals';
import { MealTile } from './MealTile';
import { MenuRow } from './MenuRow';
import { formatLoggedStatus, formatLoggedTitle } from './menuText';
import type { MealSummary } from '@/domain/planning/mealSummary';

interface LoggedMealRowProps {
  meal: Meal;
  /** The slot's name or the time. */
  label: string;
  /** Of the planned meal, if exactly its foods were logged. */
  summary?: MealSummary;
}

export const LoggedMealRow = memoByValue(function LoggedMealRow({
  meal,
  label,
  summary,
}: LoggedMealRowProps): ReactElement {
  const { entries, logIds, worstReaction } = meal;
  const openLogSheet = useOpenLogSheet();
  const { food, recipe = null } =
    entries.find((entry) => entry.recipe ?? entry.log.dishId === entry.food.id) ?? entries[0];

  return (
    <MenuRow
      tile={
        <MealTile
          recipe={recipe}
          foods={recipe ? listRecipeFoods(meal, recipe.id) : []}
          leadFood={summary?.leadFood ?? food}
        />
      }
      title={summary?.title ?? formatLoggedTitle(meal)}
      details={[label, formatLoggedStatus(meal)]}
      badges={worstReaction !== 'none' && <ReactionBadge reaction={worstReaction} />}
      trailing={
        <View className="w-11 items-center">
          <Icon
            name="checkmark-circle"
            size={26}
            color={worstReaction === 'none' ? 'green' : 'muted'}
          />
        </View>
      }
      onPress={() => openLogSheet({ logIds })}
    />
  );
});
