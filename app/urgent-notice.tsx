import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyScreen } from '@/components/emergency/EmergencyScreen';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { FirstAidStepList } from '@/components/emergency/FirstAidStepList';
import { UrgentNoticeHeader } from '@/components/emergency/UrgentNoticeHeader';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { SavedMealPauses } from '@/components/reactions/SavedMealPauses';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Section } from '@/components/ui/layout/Section';
import { useSessionState } from '@/contexts/SessionContext';
import { ANAPHYLAXIS_STEPS } from '@/domain/emergency/anaphylaxisSteps';
import { SessionQueryProvider } from '@/providers/SessionQueryProvider';

export default function UrgentNoticeScreen(): ReactElement {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  const sessionState = useSessionState();

  return (
    <EmergencyScreen header={<UrgentNoticeHeader />}>
      <EmergencySigns />
      <FirstAidStepList steps={ANAPHYLAXIS_STEPS}>
        <Button
          variant="tinted"
          icon="heart"
          label="Show CPR steps"
          onPress={() => router.navigate('/cpr')}
        />
      </FirstAidStepList>
      <Section title="Afterward">
        <AppText>
          Stop offering the food and <AppText variant="label">contact your child’s doctor</AppText>.
        </AppText>
        {mealId !== undefined && sessionState.status === 'signedIn' && (
          <SessionQueryProvider session={sessionState.session}>
            <SavedMealPauses mealId={mealId} />
          </SessionQueryProvider>
        )}
      </Section>
      <DoctorDisclaimer />
    </EmergencyScreen>
  );
}
