import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatSymptoms } from '@/components/reactions/reactionText';
import { useOpenReactionSheet } from '@/components/reactions/useOpenReactionSheet';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import type { Meal } from '@/domain/logging/meals';
import { readReaction } from '@/domain/reactions/reactionRecord';
import { hasReaction } from '@/domain/reactions/reactions';
import { useAuthorName } from '@/hooks/caregivers/useAuthorName';

interface MealReactionRowProps {
  meal: Meal;
}

/** Summarizes the meal's reaction and opens its editor. Renders nothing without one. */
export function MealReactionRow({ meal }: MealReactionRowProps): ReactNode {
  const openReactionSheet = useOpenReactionSheet();
  const getAuthorName = useAuthorName();
  const record = readReaction(meal.entries.map(({ log }) => log));
  const reporterName = getAuthorName(record.reportedByUserId);

  if (!hasReaction(record)) return null;
  return (
    <Pressable
      role="button"
      onPress={() => openReactionSheet(meal.logIds)}
      className="min-h-11 flex-row items-center gap-2 rounded-control bg-gray-tint px-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText variant="captionStrong">
          {reporterName === null ? 'Reaction' : `Reaction reported by ${reporterName}`}
        </AppText>
        {record.symptoms.length > 0 && (
          <AppText variant="caption">{formatSymptoms(record.symptoms)}</AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
