import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServingIllustration } from '@/components/illustrations/ServingIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { Food, Serving } from '@/lib/types';
import { TEXTURE_LABELS } from '@/utils/labels';
import { formatAgeRestriction } from '@/components/foods/foodText';

interface ServingCardsProps {
  food: Food;
  servings: Serving[];
}

export function ServingCards({ food, servings }: ServingCardsProps): ReactElement {
  const baby = useActiveBaby();
  const widthClass = useIsCompactLayout() ? 'basis-full' : 'basis-2/5';

  if (servings.length === 0) {
    const minAgeMonths = Math.max(food.minAgeMonths, SOLIDS_START_MONTHS);
    return (
      <RowGroup>
        <ListRow
          title="Not at this age"
          subtitle={formatAgeRestriction({ minAgeMonths, minAgeReason: null })}
          leading={<IconTile icon="time" tone="gray" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {servings.map(({ texture, cut, text }) => (
          <Card key={texture} padding="small" className={`grow items-center gap-1 ${widthClass}`}>
            <ServingIllustration cut={cut} color={food.servingColor} size={104} />
            <AppText role="heading" variant="item">
              {TEXTURE_LABELS[texture]}
            </AppText>
            <AppText variant="caption" color="muted" className="text-center">
              {text}
            </AppText>
          </Card>
        ))}
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        Pair it only with foods {baby.name} already eats.
      </AppText>
    </>
  );
}
