import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatPauseSummary } from '@/components/reactions/reactionText';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { useOpenVisitSheet } from '@/components/visits/useOpenVisitSheet';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { hasPauses, type Pauses } from '@/domain/reactions/pauses';

interface PauseReminderCardProps {
  pauses: Pauses;
}

export const PauseReminderCard = memoByValue(function PauseReminderCard({
  pauses,
}: PauseReminderCardProps): ReactNode {
  const baby = useActiveBaby();
  const openVisitSheet = useOpenVisitSheet();

  if (!hasPauses(pauses)) return null;
  return (
    <Pressable
      role="button"
      onPress={() => openVisitSheet({ babyId: baby.id })}
      className="flex-row items-center gap-2.5 overflow-hidden rounded-control bg-yellow-tint pr-3 active:opacity-70"
    >
      <View className="w-1 self-stretch bg-yellow" />
      <Icon name="pause-circle" size={24} color="yellow" />
      <View className="flex-1 py-2.5">
        <AppText variant="control" color="yellow">
          Talk to your doctor about a reaction
        </AppText>
        <AppText variant="caption" color="yellow">
          {formatPauseSummary(pauses)} until then. Afterwards, record the answer here.
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="yellow" />
    </Pressable>
  );
});
