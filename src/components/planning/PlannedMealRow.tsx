import type { ReactElement } from 'react';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Badge } from '@/components/ui/display/Badge';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { MEAL_PROBLEM_TEXTS, MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import type { MenuMeal } from '@/domain/planning/weekView';
import { LoggedMealRow } from './LoggedMealRow';
import { MealBadges } from './MealBadges';
import { openMainDish } from './mealNavigation';
import { MealServingSheet } from './MealServingSheet';
import { MealTile } from './MealTile';
import { MenuRow } from './MenuRow';
import { formatMealNote, formatSlotName, listSiblingTexts } from './menuText';
import { SwapSheet } from './SwapSheet';

interface PlannedMealRowProps {
  menuMeal: MenuMeal;
  /** A meal with a problem always offers the swap. */
  action: 'log' | 'swap';
}

export const PlannedMealRow = memoByValue(function PlannedMealRow({
  menuMeal,
  action,
}: PlannedMealRowProps): ReactElement {
  const { meal, recipe, summary, verdict, problem, loggedMeal, siblingShares } = menuMeal;
  const baby = useActiveBaby();
  const openOverlay = useOpenOverlay();
  const openLogSheet = useOpenLogSheet();
  const slotName = MEAL_SLOT_NAMES[meal.slot];

  if (loggedMeal) {
    const { entries } = loggedMeal;
    const isAsPlanned =
      entries.length === meal.foodIds.length &&
      entries.every(({ food }) => meal.foodIds.includes(food.id));
    return (
      <LoggedMealRow
        meal={loggedMeal}
        label={slotName}
        summary={isAsPlanned ? summary : undefined}
      />
    );
  }

  function openDetails(): void {
    if ((recipe || meal.dishId) && meal.sideFoodIds.length === 0) openMainDish(menuMeal);
    else openOverlay(<MealServingSheet baby={baby} position={meal} />);
  }

  const problemText = problem && problem !== 'verdict' ? MEAL_PROBLEM_TEXTS[problem] : null;

  return (
    <MenuRow
      tile={<MealTile recipe={recipe} foods={summary.mainFoods} leadFood={summary.leadFood} />}
      title={summary.title}
      details={[slotName, summary.preparation, ...listSiblingTexts(siblingShares)]}
      badges={
        problemText ? (
          <Badge tone="yellow" icon="alert-circle" label="Needs a change" />
        ) : (
          <MealBadges verdict={verdict} tags={summary.tags} />
        )
      }
      note={problem ? problemText : formatMealNote(menuMeal)}
      onPress={openDetails}
      action={
        action === 'log' && !problem ? (
          <Button
            variant="tinted"
            label="Log"
            accessibilityLabel={`Log ${formatSlotName(meal.slot)}`}
            onPress={() => openLogSheet({ babyId: meal.babyId, ...menuMeal.prefill })}
          />
        ) : (
          <IconButton
            variant="plain"
            icon="swap-horizontal"
            color="link"
            label={`Swap ${formatSlotName(meal.slot)}`}
            onPress={() => openOverlay(<SwapSheet baby={baby} position={meal} />)}
          />
        )
      }
    />
  );
});
