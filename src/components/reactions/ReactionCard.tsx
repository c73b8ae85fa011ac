import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFoodList } from '@/components/foods/foodText';
import { MealItemTile } from '@/components/foods/MealItemTile';
import { ReactionPhotos } from '@/components/photos/ReactionPhotos';
import { AppText } from '@/components/ui/display/AppText';
import { Icon, type IconName } from '@/components/ui/display/Icon';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { listMealItems, type LogEntry } from '@/domain/logging/meals';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { useAuthorName } from '@/hooks/caregivers/useAuthorName';
import type { DateFormatter } from '@/utils/formatDate';
import { formatAllergenList } from '@/utils/formatText';
import { HealthTopicRow } from './HealthTopicRow';
import { ReactionBadge } from './ReactionBadge';
import {
  formatReactionDuration,
  formatMealFoods,
  formatOnsetDelay,
  formatSymptoms,
  formatTreatments,
} from './reactionText';
import { useOpenReactionSheet } from './useOpenReactionSheet';

interface DetailRowProps {
  icon: IconName;
  text: string;
}

function DetailRow({ icon, text }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} color="muted" />
      <AppText variant="caption" color="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

function formatEntries(entries: LogEntry[]): string {
  return formatFoodList(entries.map(({ food }) => food));
}

interface ReactionCardProps {
  event: ReactionEvent;
  dateFormatter: DateFormatter;
}

export function ReactionCard({ event, dateFormatter }: ReactionCardProps): ReactElement {
  const { symptoms, delayMinutes, reactionDurationMinutes, treatments, allergenIds, notes } = event;
  const openReactionSheet = useOpenReactionSheet();
  const getAuthorName = useAuthorName();
  const reporterName = getAuthorName(event.reportedByUserId);
  const foodNames = formatMealFoods(event);
  const [firstItem] = listMealItems(event);
  const ruledOutNames = formatEntries(event.otherEntries.filter(({ log }) => log.isRuledOut));
  const otherFoodNames = formatEntries(event.otherEntries.filter(({ log }) => !log.isRuledOut));

  return (
    <RowGroup>
      <View className="gap-2 py-3.5">
        <View className="-mr-2 flex-row items-start gap-3">
          {firstItem && <MealItemTile meal={event} item={firstItem} />}
          <View className="flex-1">
            <AppText variant="item">{foodNames}</AppText>
            <AppText variant="caption" color="muted">
              {dateFormatter.formatLogTime(event)}
            </AppText>
          </View>
          <IconButton
            variant="plain"
            icon="create-outline"
            color="link"
            label={`Edit reaction to ${foodNames}`}
            onPress={() => openReactionSheet(event.logIds)}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ReactionBadge reaction={event.worstReaction} />
          {symptoms.length > 0 && <AppText className="shrink">{formatSymptoms(symptoms)}</AppText>}
        </View>
        {delayMinutes !== null && (
          <DetailRow icon="time-outline" text={formatOnsetDelay(delayMinutes)} />
        )}
        {reactionDurationMinutes !== null && (
          <DetailRow
            icon="hourglass-outline"
            text={formatReactionDuration(reactionDurationMinutes)}
          />
        )}
        {treatments.length > 0 && (
          <DetailRow icon="medkit-outline" text={formatTreatments(treatments)} />
        )}
        {allergenIds.length > 0 && (
          <DetailRow icon="pricetag-outline" text={`Contains ${formatAllergenList(allergenIds)}`} />
        )}
        {event.entries.some(({ food }) => food.status === 'unknown') && (
          <DetailRow icon="help-circle-outline" text="Allergens unknown: check the label" />
        )}
        {ruledOutNames !== '' && (
          <DetailRow icon="remove-circle-outline" text={`Ruled out: ${ruledOutNames}`} />
        )}
        {otherFoodNames !== '' && (
          <DetailRow icon="restaurant-outline" text={`Also in this meal: ${otherFoodNames}`} />
        )}
        {notes.length > 0 && <DetailRow icon="chatbubble-outline" text={notes.join('\n')} />}
        {reporterName !== null && (
          <DetailRow icon="person-outline" text={`Reported by ${reporterName}`} />
        )}
        <ReactionPhotos babyId={event.babyId} mealId={event.mealId} />
      </View>
      {event.healthTopics.map((topic) => (
        <HealthTopicRow key={topic.conditionCode} topic={topic} />
      ))}
    </RowGroup>
  );
}
