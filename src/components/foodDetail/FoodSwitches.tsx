import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFoodStateActions } from '@/hooks/foodDetail/useFoodStateActions';
import type { FoodDetail } from '@/services/foodService';

interface FoodSwitchesProps {
  detail: FoodDetail;
}

export function FoodSwitches({ detail }: FoodSwitchesProps): ReactElement {
  const baby = useActiveBaby();
  const { setFoodToRetry, setFoodAvoided } = useFoodStateActions(baby.id, detail.food.id);
  const requestConfirmation = useConfirm();
  const toggleRetry = useAsyncAction(setFoodToRetry);

  function confirmAvoidanceEnd(): Promise<boolean> {
    return requestConfirmation({
      title: 'Stop avoiding this food?',
      message: `It can appear again in suggestions and recipes for ${baby.name}. If this was an allergy, talk to your doctor first.`,
      confirmLabel: 'Stop avoiding',
      cancelLabel: 'Keep avoiding',
    });
  }

  const toggleAvoided = useAsyncAction(async (isAvoided: boolean) => {
    if (isAvoided || (await confirmAvoidanceEnd())) await setFoodAvoided(isAvoided);
  });

  return (
    <RowGroup>
      {detail.canRetry && (
        <SwitchRow
          title="Mark to retry"
          subtitle="Keeps it in your To Retry list"
          isOn={detail.isToRetry}
          onChange={toggleRetry.run}
        />
      )}
      <SwitchRow
        title="Avoid this food"
        subtitle="Keeps it out of suggestions and recipes"
        isOn={detail.isAvoided}
        onChange={toggleAvoided.run}
      />
    </RowGroup>
  );
}
