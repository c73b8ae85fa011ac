import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LogActionsSheet } from '@/components/logging/LogActionsSheet';
import { SwipeableLog } from '@/components/logging/SwipeableLog';
import { useOpenLogSheet } from '@/components/logging/useOpenLogSheet';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { listMealItems, listMealNotes, type Meal } from '@/domain/logging/meals';
import { useAuthorName } from '@/hooks/caregivers/useAuthorName';
import { hasTimeOfDay } from '@/utils/dates';
import type { DateFormatter } from '@/utils/formatDate';
import { MealItemRow } from './MealItemRow';
import { MealReactionRow } from './MealReactionRow';
import { SaveAsDishButton } from './SaveAsDishButton';

interface DiaryMealProps {
  meal: Meal;
  dateFormatter: DateFormatter;
}

export function DiaryMeal({ meal, dateFormatter }: DiaryMealProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const openLogSheet = useOpenLogSheet();
  const getAuthorName = useAuthorName();
  const { formatTime, formatLogTime } = dateFormatter;
  const timeText = hasTimeOfDay(meal) ? formatTime(meal.eatenAt, meal.utcOffsetMinutes) : null;
  const authorName = getAuthorName(meal.entries[0].log.createdByUserId);
  const items = listMealItems(meal);

  return (
    <SwipeableLog logIds={meal.logIds}>
      <Card padding="none" className="px-4 pt-1">
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText role="heading" variant="item">
              {timeText ?? 'Time not recorded'}
            </AppText>
            {authorName !== null && (
              <AppText variant="caption" color="muted" className="shrink">
                Logged by {authorName}
              </AppText>
            )}
          </View>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={`Edit or delete the ${timeText ?? meal.entries[0].food.name} meal`}
            onPress={() =>
              openOverlay(<LogActionsSheet title={formatLogTime(meal)} logIds={meal.logIds} />)
            }
          />
        </View>
        <View className="gap-2 border-b border-border pb-3">
          {items.map((item) => (
            <MealItemRow key={item.key} meal={meal} item={item} />
          ))}
          <MealReactionRow meal={meal} />
          {listMealNotes(meal).map((note) => (
            <AppText key={note} variant="caption">
              “{note}”
            </AppText>
          ))}
        </View>
        <View className="flex-row flex-wrap justify-around gap-x-2">
          <Button
            variant="link"
            icon="repeat"
            label="Log again"
            onPress={() => openLogSheet({ babyId: meal.babyId, pastItems: items })}
          />
          {items.length > 1 && <SaveAsDishButton meal={meal} />}
        </View>
      </Card>
    </SwipeableLog>
  );
}
