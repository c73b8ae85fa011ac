import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatFoodList } from '@/components/foods/foodText';
import { FoodIllustration } from '@/components/illustrations/FoodIllustration';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import type { FeedingOverview } from '@/services/feedingSummaryService';
import { sortByKeys } from '@/utils/collections';
import { FoodChip } from './FoodChip';

const PREVIEW_FOOD_COUNT = 6;

interface EatenFoodsSectionProps {
  overview: FeedingOverview;
}

export function EatenFoodsSection({ overview }: EatenFoodsSectionProps): ReactElement {
  const { eatenFoods, profile } = overview;
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || eatenFoods.length <= PREVIEW_FOOD_COUNT) {
    return (
      <Section title="Eats already">
        <AppText variant="caption" color="muted" className="-mt-1">
          {eatenFoods.length > 0
            ? 'Tap a food to see how to cut and serve it.'
            : 'Foods will show up here once they’re logged.'}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {eatenFoods.map((food) => (
            <FoodChip key={food.id} food={food} />
          ))}
        </View>
      </Section>
    );
  }

  const mostEatenFoods = sortByKeys(eatenFoods, ({ id }) => [
    -(profile.logAggregates.get(id)?.eatenCount ?? 0),
  ]).slice(0, PREVIEW_FOOD_COUNT);
  return (
    <Section
      title="Eats already"
      action={
        <Button
          variant="link"
          label={`All ${eatenFoods.length}`}
          className="-my-2"
          onPress={() => setIsExpanded(true)}
        />
      }
    >
      <Card
        padding="small"
        accessibilityLabel={`${formatFoodList(mostEatenFoods)}. Show all`}
        className="flex-row justify-around"
        onPress={() => setIsExpanded(true)}
      >
        {mostEatenFoods.map((food) => (
          <FoodIllustration key={food.id} food={food} size={36} />
        ))}
      </Card>
    </Section>
  );
}
