import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { Icon } from '@/components/ui/display/Icon';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { SlotPosition } from '@/domain/planning/mealEdits';
import { listFoodServings } from '@/domain/planning/mealServings';
import type { PlanContext } from '@/domain/planning/planContext';
import { findServableStep, type MenuMeal } from '@/domain/planning/weekView';
import { openFoodDetail } from '@/lib/navigation';
import type { Baby } from '@/lib/types';
import { getLabel, TEXTURE_LABELS } from '@/utils/labels';
import { MealBadges } from './MealBadges';
import { openMainDish } from './mealNavigation';
import { MealTile } from './MealTile';
import { MenuRow } from './MenuRow';
import { formatVariantNote } from './menuText';
import { PlanSheet } from './PlanSheet';

interface MealServingsProps {
  context: PlanContext;
  baby: Baby;
  menuMeal: MenuMeal;
}

function MealServings({ context, baby, menuMeal }: MealServingsProps): ReactElement {
  const { meal, recipe, summary, verdict } = menuMeal;
  const { close } = useCurrentOverlay();
  const stepTag = findServableStep(menuMeal);
  const chevron = <Icon name="chevron-forward" size={18} color="muted" />;

  return (
    <>
      {stepTag?.advice ? (
        <Notice tone="blue" icon="shield-outline" title={stepTag.label} message={stepTag.advice} />
      ) : (
        <VerdictNotice verdict={verdict} babyName={baby.name} />
      )}
      <RowGroup>
        {meal.cookingDate !== null && (
          <MenuRow
            tile={
              <MealTile recipe={recipe} foods={summary.mainFoods} leadFood={summary.leadFood} />
            }
            title={summary.mainTitle}
            details={[meal.dishId ? 'Your dish' : 'Open the recipe', summary.preparation]}
            note={formatVariantNote(recipe)}
            trailing={chevron}
            onPress={() => {
              close();
              openMainDish(menuMeal);
            }}
          />
        )}
        {listFoodServings(context, meal).map(
          ({ food, serving, chokingNote, verdict: foodVerdict }) => (
            <MenuRow
              key={food.id}
              tile={<FoodTile food={food} />}
              title={food.name}
              details={[serving && getLabel(TEXTURE_LABELS, serving.texture)]}
              badges={
                <MealBadges
                  verdict={foodVerdict}
                  tags={summary.tags.filter(({ foodId }) => foodId === food.id)}
                />
              }
              note={[serving?.text, chokingNote].filter(Boolean).join(' ') || null}
              trailing={chevron}
              onPress={() => {
                close();
                openFoodDetail(food.id);
              }}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

interface MealServingSheetProps {
  baby: Baby;
  position: SlotPosition;
}

export function MealServingSheet({ baby, position }: MealServingSheetProps): ReactElement {
  return (
    <PlanSheet baby={baby} title="How to serve it" isFullHeight={false}>
      {({ context, week }) => {
        const day = week?.days.find(({ date }) => date === position.date);
        const menuMeal = day?.meals.find(({ meal }) => meal.slot === position.slot);
        return menuMeal ? (
          <MealServings context={context} baby={baby} menuMeal={menuMeal} />
        ) : (
          <Notice tone="blue" message="This meal is no longer in the plan." />
        );
      }}
    </PlanSheet>
  );
}
