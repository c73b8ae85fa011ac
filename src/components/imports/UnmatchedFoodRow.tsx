import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { Badge } from '@/components/ui/display/Badge';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { ImportedFood } from '@/domain/imports/importPreview';
import { formatAllergenList, formatCount } from '@/utils/formatText';
import { MatchFoodSheet } from './MatchFoodSheet';

interface UnmatchedFoodRowProps {
  item: ImportedFood;
  /** Null keeps the name as the family's own food. */
  match: FoodSummary | null;
  onChange: (match: FoodSummary | null) => void;
}

export function UnmatchedFoodRow({
  item: { food, logCount },
  match,
  onChange,
}: UnmatchedFoodRowProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const { allergenIds } = match ?? food;
  const allergenText =
    allergenIds.length > 0 ? `Contains ${formatAllergenList(allergenIds)}` : 'No allergens known';

  return (
    <ListRow
      title={food.name}
      titleVariant="item"
      subtitle={`${formatCount(logCount, 'log')} · ${allergenText}`}
      leading={<FoodTile food={match ?? food} size="small" />}
      badge={
        match ? (
          <Badge tone="green" icon="checkmark" label={`Matched to ${match.name}`} />
        ) : (
          <Badge tone="gray" label="Your own food" />
        )
      }
      onPress={() => openOverlay(<MatchFoodSheet name={food.name} onSelect={onChange} />)}
    />
  );
}
