import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFoodList } from '@/components/foods/foodText';
import { FoodTile } from '@/components/foods/FoodTile';
import { AppText } from '@/components/ui/display/AppText';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import type { DiaryWeek } from '@/domain/diary/diary';
import { formatCount } from '@/utils/formatText';
import { FOOD_GROUP_LABELS } from '@/utils/labels';

interface VarietyListProps {
  variety: DiaryWeek['variety'];
}

export function VarietyList({ variety }: VarietyListProps): ReactElement {
  return (
    <RowGroup>
      {variety.map(({ group, foods }) => (
        <View key={group} className="gap-2 py-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <AppText variant="label">{FOOD_GROUP_LABELS[group]}</AppText>
            <AppText variant="caption" color="muted">
              {foods.length > 0 ? formatCount(foods.length, 'food') : 'None logged'}
            </AppText>
          </View>
          {foods.length > 0 && (
            <View
              accessible
              role="img"
              aria-label={formatFoodList(foods)}
              className="flex-row flex-wrap gap-1.5"
            >
              {foods.map((food) => (
                <FoodTile key={food.id} food={food} size="small" />
              ))}
            </View>
          )}
        </View>
      ))}
    </RowGroup>
  );
}
