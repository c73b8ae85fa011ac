import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Card } from '@/components/ui/layout/Card';
import { memoByValue } from '@/components/ui/memoByValue';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { formatList } from '@/utils/formatText';

interface LeaveOutCardProps {
  names: string[];
}

export const LeaveOutCard = memoByValue(function LeaveOutCard({
  names,
}: LeaveOutCardProps): ReactElement {
  const baby = useActiveBaby();
  const text = `Leave out ${formatList(names)}`;

  return (
    <Card
      padding="none"
      accessibilityLabel={`${text}. See what ${baby.name} can eat`}
      onPress={() => router.navigate('/feeding-summary')}
      className="min-h-11 flex-row items-center gap-2.5 px-3 py-2"
    >
      <Icon name="ban" size={18} color="red" />
      <AppText variant="control" className="flex-1">
        {text}
      </AppText>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
});
