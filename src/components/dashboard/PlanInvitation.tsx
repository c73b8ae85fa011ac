import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { AsyncAction } from '@/hooks/ui/useAsyncAction';

interface PlanInvitationProps {
  fillPlan: AsyncAction;
}

export function PlanInvitation({ fillPlan }: PlanInvitationProps): ReactElement {
  const { name } = useActiveBaby();

  return (
    <View className="-mx-1 gap-3 py-3">
      <View className="flex-row items-center gap-3">
        <PictureTile pictureId="pot_of_food" tone="green" />
        <AppText className="flex-1">Seven days of meals for {name}, with a shopping list.</AppText>
      </View>
      <Button
        variant="tinted"
        label="Plan my week"
        isLoading={fillPlan.isRunning}
        onPress={fillPlan.run}
      />
    </View>
  );
}
