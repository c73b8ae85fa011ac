import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { SOLIDS_START_MONTHS, type BabyAge } from '@/domain/babies/age';
import type { Stage, Texture } from '@/lib/types';
import { sortServings, type FoodGuide } from '@/domain/foods/servings';
import { formatAgeLimit } from '@/domain/foods/verdictText';
import { ServingCard } from './ServingCard';

interface StageServingsProps {
  food: FoodGuide;
  stage: Stage;
  age: BabyAge;
  /** The parent's last choice, which applies in every stage that has it. */
  texture: Texture | null;
  onTextureChange: (texture: Texture) => void;
}

export function StageServings({
  food,
  stage,
  age,
  texture,
  onTextureChange,
}: StageServingsProps): ReactElement {
  const baby = useActiveBaby();
  const { hiddenCount } = food.stages[stage];
  const servings = sortServings(food.stages[stage].servings, baby.feedingStyle);
  const selectedServing = servings.find((serving) => serving.texture === texture) ?? servings[0];

  if (servings.length === 0 && hiddenCount === 0) {
    const minAgeMonths = Math.max(food.minAgeMonths, SOLIDS_START_MONTHS);
    const correctedMonths = age.corrected?.months ?? null;
    return (
      <RowGroup>
        <ListRow
          title="Not at this age"
          subtitle={`Wait until ${formatAgeLimit({ minAgeMonths, correctedMonths })}.`}
          leading={<IconTile icon="time" tone="gray" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {selectedServing && (
        <ServingCard
          food={food}
          servings={servings}
          selectedServing={selectedServing}
          onTextureChange={onTextureChange}
        />
      )}
      <AppText variant="caption" color="muted" className="text-center">
        {hiddenCount > 0 && `We left out the ideas that use a food ${baby.name} can’t have now. `}
        Pair it only with foods {baby.name} already eats.
      </AppText>
    </>
  );
}
