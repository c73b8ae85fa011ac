import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FirstAidIllustration } from '@/components/illustrations/FirstAidIllustration';
import { AppText } from '@/components/ui/display/AppText';
import { StepRow } from '@/components/ui/display/StepRow';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import type { FirstAidStep } from '@/domain/emergency/firstAidSteps';

interface FirstAidStepListProps {
  steps: FirstAidStep[];
  /** An action under the last step. */
  children?: ReactNode;
}

export function FirstAidStepList({ steps, children }: FirstAidStepListProps): ReactElement {
  return (
    <Card className="gap-4">
      {steps.map(({ title, instruction, position, exceptions }, index) => (
        <View key={title} className="gap-2.5">
          <StepRow stepNumber={index + 1}>
            <AppText variant="item">{title}</AppText>
            {`\n${instruction}`}
          </StepRow>
          {position && <FirstAidIllustration position={position} />}
          {exceptions && (
            <Columns>
              {exceptions.map((exception) => (
                <View key={exception.position} className="gap-1.5">
                  <FirstAidIllustration position={exception.position} />
                  <AppText variant="captionStrong">{exception.instruction}</AppText>
                </View>
              ))}
            </Columns>
          )}
        </View>
      ))}
      {children}
    </Card>
  );
}
