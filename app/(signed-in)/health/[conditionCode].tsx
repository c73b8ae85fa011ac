import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyRow } from '@/components/emergency/EmergencyRow';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { HealthInfoFailure } from '@/components/reactions/HealthInfoFailure';
import { HealthSummary } from '@/components/reactions/HealthSummary';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useHealthInfo } from '@/hooks/reactions/useHealthInfo';

export default function HealthInfoScreen(): ReactElement {
  const { conditionCode } = useLocalSearchParams<{ conditionCode: string }>();
  const query = useHealthInfo(conditionCode);

  return (
    <Screen>
      <ScreenHeader title="Health info" />
      <ScreenContent>
        {query.error ? (
          <HealthInfoFailure error={query.error} onRetry={query.reload} />
        ) : (
          <QueryView query={query}>
            {(healthInfo) => <HealthSummary healthInfo={healthInfo} />}
          </QueryView>
        )}
        <RowGroup>
          <EmergencyRow />
        </RowGroup>
        <DoctorDisclaimer />
      </ScreenContent>
    </Screen>
  );
}
