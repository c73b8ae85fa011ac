import type { ReactElement } from 'react';
import { ChokingSteps } from '@/components/emergency/ChokingSteps';
import { EmergencyScreen } from '@/components/emergency/EmergencyScreen';
import { FirstAidSource } from '@/components/emergency/FirstAidSource';
import { GaggingComparison } from '@/components/emergency/GaggingComparison';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useFirstAidAgeGroup } from '@/hooks/emergency/useFirstAidAgeGroup';

export default function FirstAidScreen(): ReactElement {
  const [ageGroup, setAgeGroup] = useFirstAidAgeGroup();

  return (
    <EmergencyScreen header={<ScreenHeader title="Choking first aid" />}>
      <GaggingComparison />
      <ChokingSteps ageGroup={ageGroup} onAgeGroupChange={setAgeGroup} />
      <FirstAidSource />
      <DoctorDisclaimer />
    </EmergencyScreen>
  );
}
