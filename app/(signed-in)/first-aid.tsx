import type { ReactElement } from 'react';
import { ChokingSteps } from '@/components/emergency/ChokingSteps';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { GaggingComparison } from '@/components/emergency/GaggingComparison';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';

export default function FirstAidScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Choking first aid" />
      <ScreenContent>
        <GaggingComparison />
        <ChokingSteps />
        <Notice
          tone="yellow"
          icon="hand-left"
          title="No blind finger sweeps"
          message="Take out only an object you can see. Always get a medical check afterward."
        />
        <AppText variant="caption" color="muted" className="text-center">
          Based on the 2025 guidelines of the American Heart Association and the American Academy of
          Pediatrics. A hands-on course is the best way to learn.
        </AppText>
        <DoctorDisclaimer />
      </ScreenContent>
      <ActionFooter>
        <EmergencyCallButton />
      </ActionFooter>
    </Screen>
  );
}
