import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServingIllustration } from '@/components/illustrations/ServingIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { SOLIDS_START_MONTHS, type BabyAge } from '@/domain/babies/age';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { Stage } from '@/lib/types';
import { TEXTURE_LABELS } from '@/utils/labels';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import type { FoodGuide } from '@/domain/foods/servings';
import { listFirstTastes } from '@/domain/foods/verdict';
import { formatAgeLimit } from '@/domain/foods/verdictText';

interface ServingCardsProps {
  food: FoodGuide;
  stage: Stage;
  age: BabyAge;
}

export function ServingCards({ food, stage, age }: ServingCardsProps): ReactElement {
  const { servings, hiddenCount } = food.stages[stage];
  const baby = useActiveBaby();
  const widthClass = useIsCompactLayout() ? 'basis-full' : 'basis-2/5';

  if (servings.length === 0 && hiddenCount === 0) {
    const minAgeMonths = Math.max(food.minAgeMonths, SOLIDS_START_MONTHS);
    const correctedMonths = age.corrected?.months ?? null;
    return (
      <RowGroup>
        <ListRow
          title="Not at this age"
          subtitle={`Wait until ${formatAgeLimit({ minAgeMonths, correctedMonths })}.`}
          leading={<IconTile icon="time" tone="gray" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {servings.map(({ texture, cut, text, verdict }) => (
          <Card key={texture} padding="small" className={`grow items-center gap-1 ${widthClass}`}>
            <ServingIllustration cut={cut} color={food.servingColor} size={104} />
            <AppText role="heading" variant="item">
              {cut === 'cup' ? 'In a cup' : TEXTURE_LABELS[texture]}
            </AppText>
            <AppText variant="caption" color="muted" className="text-center">
              {text}
            </AppText>
            {listFirstTastes(verdict).length > 0 && <VerdictBadge verdict={verdict} showsCause />}
          </Card>
        ))}
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {hiddenCount > 0 && `We left out the ideas that use a food ${baby.name} can’t have now. `}
        Pair it only with foods {baby.name} already eats.
      </AppText>
    </>
  );
}
