import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { ReactionHistoryList } from '@/components/reactions/ReactionHistoryList';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useReactionHistory } from '@/hooks/reactions/useReactions';

export default function ReactionHistoryScreen(): ReactElement {
  const baby = useActiveBaby();
  const historyQuery = useReactionHistory(baby.id);

  return (
    <Screen>
      <ScreenHeader
        title={`${baby.name}’s reactions`}
        action={
          <IconButton
            icon="medkit"
            color="red"
            label="Get emergency help"
            onPress={() => router.navigate('/urgent-notice')}
          />
        }
      />
      <QueryView query={historyQuery}>
        {(events) => <ReactionHistoryList events={events} />}
      </QueryView>
      <ActionFooter>
        <DoctorDisclaimer />
        <Button
          label="Report a reaction"
          icon="add"
          onPress={() => router.navigate('/reactions/report')}
        />
      </ActionFooter>
    </Screen>
  );
}
