import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FoodTile } from '@/components/foods/FoodTile';
import { formatFoodCaption, formatOfferCount } from '@/components/foods/foodText';
import { VerdictBadge } from '@/components/foods/VerdictBadge';
import { LikingFace } from '@/components/logging/LikingFace';
import { ReactionBadge } from '@/components/reactions/ReactionBadge';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { openFoodDetail } from '@/lib/navigation';
import type { DateFormatter } from '@/utils/formatDate';
import { LIKING_LABELS } from '@/utils/labels';
import { isCaution, needsAttention } from '@/domain/foods/verdict';
import { explainLevel } from '@/domain/foods/verdictText';

function formatStatus(
  status: FoodStatus,
  babyName: string,
  { formatRelativeDate }: DateFormatter,
): string {
  const { food, offerCount, lastOfferedDate, verdict } = status;
  if (lastOfferedDate)
    return `${formatOfferCount(offerCount)} · ${formatRelativeDate(lastOfferedDate)}`;
  const caution = isCaution(verdict.level) ? explainLevel(verdict, babyName) : undefined;
  return caution ?? (status.isReported ? 'Reported by you' : formatFoodCaption(food));
}

interface TrackerRowProps {
  status: FoodStatus;
  dateFormatter: DateFormatter;
}

export const TrackerRow = memoByValue(function TrackerRow({
  status,
  dateFormatter,
}: TrackerRowProps): ReactElement {
  const { food, latestLiking, worstReaction, verdict } = status;
  const baby = useActiveBaby();

  return (
    <Pressable
      role="button"
      onPress={() => openFoodDetail(food.id)}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <FoodTile food={food} />
      <View className="flex-1 gap-0.5">
        <AppText variant="item">{food.name}</AppText>
        <AppText variant="caption" color="muted">
          {formatStatus(status, baby.name, dateFormatter)}
        </AppText>
        {(needsAttention(verdict) || worstReaction !== 'none') && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            <ReactionBadge reaction={worstReaction} />
            {needsAttention(verdict) && <VerdictBadge verdict={verdict} />}
          </View>
        )}
      </View>
      {latestLiking ? (
        <View role="img" aria-label={LIKING_LABELS[latestLiking]}>
          <LikingFace liking={latestLiking} size={28} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  );
});
