import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { TasteWatch } from '@/domain/dashboard/tasteWatch';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useHasPassed } from '@/hooks/ui/useToday';
import { openUrgentNotice } from '@/lib/navigation';
import { getUtcOffsetMinutes } from '@/utils/dates';

interface TasteWatchCardProps {
  watch: TasteWatch;
}

export const TasteWatchCard = memoByValue(function TasteWatchCard({
  watch: { title, endsAt },
}: TasteWatchCardProps): ReactNode {
  const { name } = useActiveBaby();
  const { formatTime } = useDateFormatter();
  const hasEnded = useHasPassed(endsAt);

  if (hasEnded) return null;
  const endTime = formatTime(endsAt, getUtcOffsetMinutes(new Date(endsAt)));
  return (
    <Notice
      tone="blue"
      icon="eye"
      title={title}
      message={`Watch ${name} until ${endTime} for hives, a rash or vomiting. Trouble breathing, a swollen face, hives all over, repeated vomiting or going floppy is an emergency.`}
    >
      <View className="-mb-2 flex-row flex-wrap gap-x-5">
        <Button
          variant="link"
          label="Report a reaction"
          onPress={() => router.navigate('/reactions/report')}
        />
        <Button variant="destructiveLink" label="Get help now" onPress={openUrgentNotice} />
      </View>
    </Notice>
  );
});
