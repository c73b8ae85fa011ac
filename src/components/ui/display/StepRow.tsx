import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface StepRowProps {
  stepNumber: number;
  children: ReactNode;
}

export function StepRow({ stepNumber, children }: StepRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-coral-tint px-2">
        <AppText variant="control" color="coral">
          {stepNumber}
        </AppText>
      </View>
      <AppText className="flex-1 pt-0.5">{children}</AppText>
    </View>
  );
}
