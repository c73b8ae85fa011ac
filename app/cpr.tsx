import type { ReactElement } from 'react';
import { AgeGroupControl } from '@/components/emergency/AgeGroupControl';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { FirstAidSource } from '@/components/emergency/FirstAidSource';
import { FirstAidStepList } from '@/components/emergency/FirstAidStepList';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { AppText } from '@/components/ui/display/AppText';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { CPR_STEPS } from '@/domain/emergency/cprSteps';
import { useFirstAidAgeGroup } from '@/hooks/emergency/useFirstAidAgeGroup';

export default function CprScreen(): ReactElement {
  const [ageGroup, setAgeGroup] = useFirstAidAgeGroup();

  return (
    <Screen>
      <ScreenHeader title="CPR" />
      <ScreenContent>
        <AppText variant="label">
          Start if your child is unresponsive and not breathing normally.
        </AppText>
        <AgeGroupControl ageGroup={ageGroup} onAgeGroupChange={setAgeGroup} />
        <FirstAidStepList steps={CPR_STEPS[ageGroup]} />
        <FirstAidSource />
        <DoctorDisclaimer />
      </ScreenContent>
      <ActionFooter>
        <EmergencyCallButton />
      </ActionFooter>
    </Screen>
  );
}
