import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Badge } from '@/components/ui/display/Badge';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import type { Demand } from '@/domain/shopping/demands';
import type { PlannedLine } from '@/domain/shopping/lines';
import { useShoppingActions } from '@/hooks/shopping/useShoppingActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { openRecipe } from '@/lib/recipeNavigation';
import { indexBy } from '@/utils/collections';
import { formatCount } from '@/utils/formatText';

interface PlannedLineSheetProps {
  line: PlannedLine;
}

export function PlannedLineSheet({ line }: PlannedLineSheetProps): ReactElement {
  const actions = useShoppingActions();
  const { babies } = useBabies();
  const { close } = useCurrentOverlay();
  const dateFormatter = useDateFormatter();
  // One recipe can take a product twice, as a lemon's zest and its juice.
  const demands = [...indexBy(line.demands, ({ meal }) => meal).values()];

  const clearTicks = useAsyncAction(async () => {
    await actions.clearTicks(line);
    close();
  });

  function formatDetails({ date, meal, dishTitle, servings }: Demand): string {
    const baby =
      dishTitle === null && babies.length > 1 && babies.find(({ id }) => id === meal.babyId);
    return [
      dateFormatter.formatDate(date, 'weekday'),
      servings !== null && `Make ${formatCount(servings, 'serving')}`,
      baby && baby.name,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function getOpenAction({ meal, servings }: Demand): (() => void) | undefined {
    const { recipeId, substitutions, babyId } = meal;
    if (recipeId === null) return undefined;
    return () => {
      close();
      openRecipe(recipeId, { substitutions, babyId, servings });
    };
  }

  return (
    <Sheet title={line.name}>
      <RowGroup>
        {demands.map((demand, index) => (
          <ListRow
            key={index}
            title={demand.dishTitle ?? MEAL_SLOT_NAMES[demand.meal.slot]}
            subtitle={formatDetails(demand)}
            badge={
              demand.isAffected && <Badge tone="coral" icon="swap-horizontal" label="To replace" />
            }
            onPress={getOpenAction(demand)}
          />
        ))}
      </RowGroup>
      {line.coverage.hasStock && (
        <Button
          variant="link"
          icon="refresh"
          label="I don’t have any"
          className="self-start"
          onPress={clearTicks.run}
        />
      )}
    </Sheet>
  );
}
