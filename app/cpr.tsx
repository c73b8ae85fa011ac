import type { ReactElement } from 'react';
import { AgeGroupControl } from '@/components/emergency/AgeGroupControl';
import { EmergencyScreen } from '@/components/emergency/EmergencyScreen';
import { FirstAidSource } from '@/components/emergency/FirstAidSource';
import { FirstAidStepList } from '@/components/emergency/FirstAidStepList';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { AppText } from '@/components/ui/display/AppText';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { CPR_STEPS } from '@/domain/emergency/cprSteps';
import { useFirstAidAgeGroup } from '@/hooks/emergency/useFirstAidAgeGroup';

export default function CprScreen(): ReactElement {
  const [ageGroup, setAgeGroup] = useFirstAidAgeGroup();

  return (
    <EmergencyScreen header={<ScreenHeader title="CPR" />}>
      <AppText variant="label">
        Start if your child is unresponsive and not breathing normally.
      </AppText>
      <AgeGroupControl ageGroup={ageGroup} onAgeGroupChange={setAgeGroup} />
      <FirstAidStepList steps={CPR_STEPS[ageGroup]} />
      <FirstAidSource />
      <DoctorDisclaimer />
    </EmergencyScreen>
  );
}
