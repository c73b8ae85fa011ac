import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FoodTile } from '@/components/foods/FoodTile';
import { LikingFace } from '@/components/logging/LikingFace';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { AppText } from '@/components/ui/display/AppText';
import type { LogEntry } from '@/domain/logging/meals';
import { openFoodDetail } from '@/lib/navigation';
import { formatLogSummary } from '@/utils/formatText';

interface MealFoodRowProps {
  entry: LogEntry;
}

export function MealFoodRow({ entry: { log, food } }: MealFoodRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => openFoodDetail(food.id)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <FoodTile food={food} size="small" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" className="shrink">
            {food.name}
          </AppText>
          <ReactionBadge reaction={log.reaction} />
        </View>
        <AppText variant="caption" color="muted">
          {formatLogSummary(log)}
        </AppText>
      </View>
      <LikingFace liking={log.liking} size={28} />
    </Pressable>
  );
}
