import type { ReactElement } from 'react';
import { ChokingSteps } from '@/components/emergency/ChokingSteps';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { FirstAidSource } from '@/components/emergency/FirstAidSource';
import { GaggingComparison } from '@/components/emergency/GaggingComparison';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useFirstAidAgeGroup } from '@/hooks/emergency/useFirstAidAgeGroup';

export default function FirstAidScreen(): ReactElement {
  const [ageGroup, setAgeGroup] = useFirstAidAgeGroup();

  return (
    <Screen>
      <ScreenHeader title="Choking first aid" />
      <ScreenContent>
        <GaggingComparison />
        <ChokingSteps ageGroup={ageGroup} onAgeGroupChange={setAgeGroup} />
        <FirstAidSource />
        <DoctorDisclaimer />
      </ScreenContent>
      <ActionFooter>
        <EmergencyCallButton />
      </ActionFooter>
    </Screen>
  );
}
