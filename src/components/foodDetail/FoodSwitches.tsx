import type { ReactElement } from 'react';
import { formatAvoidReason } from '@/components/avoidance/avoidanceText';
import { AvoidReasonSheet } from '@/components/avoidance/AvoidReasonSheet';
import { useConfirmAllergyEnd } from '@/components/avoidance/useConfirmAllergyEnd';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { mayEndAllergy, NOT_AVOIDED, type Avoidance } from '@/domain/foods/avoidance';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFoodStateActions } from '@/hooks/foodDetail/useFoodStateActions';
import type { FoodDetail } from '@/services/foodService';

interface FoodSwitchesProps {
  detail: FoodDetail;
}

export function FoodSwitches({ detail }: FoodSwitchesProps): ReactElement {
  const baby = useActiveBaby();
  const { setFoodToRetry, setFoodAvoidance } = useFoodStateActions(baby.id, detail.food.id);
  const openOverlay = useOpenOverlay();
  const confirmAllergyEnd = useConfirmAllergyEnd(baby.name);
  const toggleRetry = useAsyncAction(setFoodToRetry);

  const saveAvoidance = useAsyncAction(async (avoidance: Avoidance) => {
    const needsConfirmation = detail.isAvoided && mayEndAllergy(detail, avoidance);
    if (needsConfirmation && !(await confirmAllergyEnd([detail.food]))) return;
    await setFoodAvoidance(avoidance);
  });

  function requestReason(): void {
    openOverlay(
      <AvoidReasonSheet
        food={detail.food}
        currentReason={detail.avoidReason}
        onSelect={(avoidReason) => saveAvoidance.run({ isAvoided: true, avoidReason })}
      />,
    );
  }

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
        onChange={(isOn) => (isOn ? requestReason() : saveAvoidance.run(NOT_AVOIDED))}
      />
      {detail.isAvoided && (
        <ListRow
          title="Reason"
          subtitle={formatAvoidReason(detail.avoidReason)}
          onPress={requestReason}
        />
      )}
    </RowGroup>
  );
}
