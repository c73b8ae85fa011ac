import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Icon } from '@/components/ui/display/Icon';
import { Card } from '@/components/ui/layout/Card';
import { memoByValue } from '@/components/ui/memoByValue';
import { formatList } from '@/utils/formatText';

const ACTION_TEXT = 'Check a food or a label';

interface LeaveOutCardProps {
  names: string[];
}

export const LeaveOutCard = memoByValue(function LeaveOutCard({
  names,
}: LeaveOutCardProps): ReactElement {
  const text = `Leave out ${formatList(names)}`;

  return (
    <Card
      padding="none"
      accessibilityLabel={`${text}. ${ACTION_TEXT}`}
      onPress={() => router.navigate('/feeding-summary')}
      className="min-h-11 flex-row items-center gap-2.5 px-3 py-2"
    >
      <Icon name="ban" size={18} color="red" />
      <View className="flex-1">
        <AppText variant="control">{text}</AppText>
        <AppText variant="caption" color="muted">
          {ACTION_TEXT}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
});
