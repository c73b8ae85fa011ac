import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFillPlan } from './useFillPlan';

export function ExtendPlanRow(): ReactElement {
  const fillPlan = useFillPlan(useActiveBaby().id);

  return (
    <ListRow
      title="Plan the days ahead"
      titleColor="link"
      subtitle="Keeps the meals that are planned"
      leading={<IconTile icon="calendar" tone="coral" />}
      trailing={null}
      onPress={fillPlan.run}
    />
  );
}
