import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import type { FoodSummary } from '@/domain/foods/catalog';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import { CustomFoodSheet } from '@/components/foods/CustomFoodSheet';

interface CustomFoodCardProps {
  food: FoodSummary;
}

export function CustomFoodCard({ food }: CustomFoodCardProps): ReactElement {
  const openOverlay = useOpenOverlay();

  return (
    <>
      <RowGroup>
        <ListRow
          title={`Your own food · ${FOOD_GROUP_LABELS[food.group]}`}
          subtitle="Change its group or add an allergen"
          leading={<IconTile icon="create" tone="coral" />}
          onPress={() => openOverlay(<CustomFoodSheet initialDraft={food} saveLabel="Save" />)}
        />
      </RowGroup>
      <Notice
        tone="yellow"
        icon="shield-checkmark"
        title="Choking safety"
        message="We have no serving guide for this food. Make it soft enough to squash between your finger and thumb, and never hard, round or sticky."
      />
    </>
  );
}
