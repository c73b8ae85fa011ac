import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipes/recipeScaling';
import { formatCount } from '@/utils/formatText';

interface ServingsScalerProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsScaler({ servings, onChange }: ServingsScalerProps): ReactElement {
  function changeServings(nextServings: number): void {
    onChange(nextServings);
    AccessibilityInfo.announceForAccessibility(formatCount(nextServings, 'serving'));
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        icon="remove"
        label="Fewer servings"
        isDisabled={servings <= MIN_SERVINGS}
        onPress={() => changeServings(servings - 1)}
      />
      <AppText variant="label" className="min-w-20 text-center">
        {formatCount(servings, 'serving')}
      </AppText>
      <IconButton
        icon="add"
        label="More servings"
        isDisabled={servings >= MAX_SERVINGS}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}
