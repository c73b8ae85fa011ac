import { useState, type ReactNode } from 'react';
import { TrackerRow } from '@/components/tracker/TrackerRow';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { SpeciesProgress } from '@/domain/allergens/allergenFoods';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { formatList, formatTruncatedList } from '@/utils/formatText';

const PREVIEW_FOOD_COUNT = 4;
const MAX_SPECIES_ENTRY_COUNT = 5;

function formatSpeciesNames(foods: FoodSummary[]): string {
  const names = foods.map(({ name }) => name);
  return formatTruncatedList(names, MAX_SPECIES_ENTRY_COUNT) || 'none';
}

/** Every tried species is named, so that a parent can tell whether any other one is new. */
function formatSpecies({ eatenFoods, uneatenFoods }: SpeciesProgress): string {
  const eatenNames = formatList(eatenFoods.map(({ name }) => name)) || 'none';
  return `Tried: ${eatenNames}.\nNot yet: ${formatSpeciesNames(uneatenFoods)}.`;
}

interface AllergenFoodsProps {
  foods: FoodStatus[];
  species: SpeciesProgress | null;
}

export function AllergenFoods({ foods, species }: AllergenFoodsProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFoods = isExpanded ? foods : foods.slice(0, PREVIEW_FOOD_COUNT);

  if (foods.length === 0) return null;
  return (
    <Section title="Foods that contain it">
      {species && (
        <Notice
          tone="blue"
          icon="information-circle"
          title="Each kind is a new first taste"
          message={formatSpecies(species)}
        />
      )}
      <RowGroup>
        {visibleFoods.map((status) => (
          <TrackerRow key={status.food.id} status={status} dateFormatter={dateFormatter} />
        ))}
      </RowGroup>
      {visibleFoods.length < foods.length && (
        <Button
          variant="link"
          label={`Show all ${foods.length} foods`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
