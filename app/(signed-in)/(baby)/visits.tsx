import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useOpenVisitSheet } from '@/components/visits/useOpenVisitSheet';
import { VisitCard } from '@/components/visits/VisitCard';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useVisits } from '@/hooks/visits/useVisits';

export default function VisitsScreen(): ReactElement {
  const { id: babyId, name } = useActiveBaby();
  const visitsQuery = useVisits(babyId);
  const openVisitSheet = useOpenVisitSheet();

  return (
    <Screen>
      <ScreenHeader title="Doctor’s visits" />
      <QueryView query={visitsQuery}>
        {(visits) => (
          <ScreenContent>
            {visits.length === 0 && (
              <EmptyState
                pictureId="stethoscope"
                tone="blue"
                title="No visits recorded"
                message={`After you talk to ${name}’s doctor, record what was cleared or confirmed. It goes into the doctor’s report.`}
              />
            )}
            {visits.map((visit) => (
              <VisitCard
                key={visit.id}
                visit={visit}
                onPress={() => openVisitSheet({ babyId, visitId: visit.id })}
              />
            ))}
          </ScreenContent>
        )}
      </QueryView>
      <ActionFooter>
        <Button icon="add" label="Record a visit" onPress={() => openVisitSheet({ babyId })} />
      </ActionFooter>
    </Screen>
  );
}
