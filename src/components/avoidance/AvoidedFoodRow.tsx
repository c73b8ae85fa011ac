import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FoodTile } from '@/components/foods/FoodTile';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { NOT_AVOIDED, type Avoidance, type AvoidedFood } from '@/domain/foods/avoidance';
import { formatAvoidReason } from './avoidanceText';
import { AvoidReasonSheet } from './AvoidReasonSheet';

interface AvoidedFoodRowProps extends AvoidedFood {
  canRemove: boolean;
  onChange: (avoidance: Avoidance) => void;
}

export function AvoidedFoodRow({
  food,
  avoidReason,
  canRemove,
  onChange,
}: AvoidedFoodRowProps): ReactElement {
  const openOverlay = useOpenOverlay();

  function requestReason(): void {
    openOverlay(
      <AvoidReasonSheet
        food={food}
        currentReason={avoidReason}
        onSelect={(reason) => onChange({ isAvoided: true, avoidReason: reason })}
      />,
    );
  }

  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={food.name}
          titleVariant="item"
          subtitle={formatAvoidReason(avoidReason)}
          leading={<FoodTile food={food} size="small" />}
          trailing={null}
          onPress={requestReason}
        />
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={`Stop avoiding ${food.name}`}
        isDisabled={!canRemove}
        onPress={() => onChange(NOT_AVOIDED)}
      />
    </View>
  );
}
