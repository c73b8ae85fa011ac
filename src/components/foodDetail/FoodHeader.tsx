import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { navigateBack } from '@/lib/navigation';

interface FoodHeaderProps {
  status: FoodStatus;
}

export function FoodHeader({ status: { food, verdict } }: FoodHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      {!isCompact && <FoodIllustration food={food} size={44} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'headline'}
          color="heading"
          numberOfLines={2}
          className="max-w-full"
        >
          {food.name}
        </AppText>
        <VerdictBadge verdict={verdict} />
      </View>
    </HeaderBar>
  );
}
