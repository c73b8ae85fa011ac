import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface StepListProps {
  steps: readonly ReactNode[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <View key={index} accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-coral-tint px-2">
            <AppText variant="control" color="coral">
              {index + 1}
            </AppText>
          </View>
          <AppText className="flex-1 pt-0.5">{step}</AppText>
        </View>
      ))}
    </View>
  );
}
