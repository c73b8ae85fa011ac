import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCutHeading } from '@shared/cuts/cutShapes';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { CutIllustration } from './CutIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { Card } from '@/components/ui/layout/Card';
import type { FoodGuide, ServingAdvice } from '@/domain/foods/servings';
import { listFirstTastes } from '@/domain/foods/verdict';
import type { Texture } from '@/lib/types';
import { getLabel, TEXTURE_LABELS } from '@/utils/labels';

function getChipLabel({ cut, texture }: ServingAdvice): string {
  return cut === 'cup' || cut === 'lidded_cup' ? 'Drink' : getLabel(TEXTURE_LABELS, texture);
}

interface ServingCardProps {
  food: FoodGuide;
  servings: ServingAdvice[];
  selectedServing: ServingAdvice;
  onTextureChange: (texture: Texture) => void;
}

export function ServingCard({
  food,
  servings,
  selectedServing,
  onTextureChange,
}: ServingCardProps): ReactElement {
  const { texture, cut, text, verdict } = selectedServing;

  return (
    <Card padding="none">
      <CutIllustration food={food} serving={selectedServing} />
      <View className="gap-3 p-4">
        {servings.length > 1 && (
          <RadioChips
            label="Way to serve it"
            options={servings.map((serving) => ({
              value: serving.texture,
              label: getChipLabel(serving),
            }))}
            value={texture}
            onChange={onTextureChange}
          />
        )}
        <View className="items-start gap-1.5">
          <AppText role="heading" variant="item">
            {getCutHeading(cut)}
          </AppText>
          <AppText color="muted">{text}</AppText>
          {listFirstTastes(verdict).length > 0 && <VerdictBadge verdict={verdict} showsCause />}
        </View>
      </View>
    </Card>
  );
}
