import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Chip } from '@/components/ui/forms/Chip';
import { Card } from '@/components/ui/layout/Card';
import { listNameCandidates } from '@/domain/foods/foodNameMatch';
import type { FoodOptions } from '@/domain/triedFoods/foodOptions';

const MAX_CANDIDATE_COUNT = 5;

interface UnmatchedNameCardProps {
  name: string;
  foodOptions: FoodOptions;
  onSelect: (name: string, foodId: string) => void;
  onAddOwnFood: (name: string) => void;
}

export function UnmatchedNameCard({
  name,
  foodOptions: { index },
  onSelect,
  onAddOwnFood,
}: UnmatchedNameCardProps): ReactElement {
  const candidates = useMemo(
    () => listNameCandidates(index, name).slice(0, MAX_CANDIDATE_COUNT),
    [index, name],
  );

  return (
    <Card padding="small" className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="item" numberOfLines={2} className="max-w-full">
          “{name}”
        </AppText>
        <AppText variant="caption" color="muted">
          {candidates.length > 0 ? 'Did you mean' : 'Not in our guide'}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {candidates.map((food) => (
          <Chip
            key={food.id}
            label={food.name}
            leading={<FoodIllustration food={food} size={22} />}
            onPress={() => onSelect(name, food.id)}
          />
        ))}
        <Chip
          label="Your own food"
          accessibilityLabel={`Add ${name} as your own food`}
          leading={<Icon name="add" size={18} color="link" />}
          onPress={() => onAddOwnFood(name)}
        />
      </View>
    </Card>
  );
}
