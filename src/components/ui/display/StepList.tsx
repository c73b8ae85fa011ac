import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StepRow } from './StepRow';

interface StepListProps {
  steps: readonly ReactNode[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <StepRow key={index} stepNumber={index + 1}>
          {step}
        </StepRow>
      ))}
    </View>
  );
}
