import type { ReactElement } from 'react';
import { InviteSheet } from '@/components/caregivers/InviteSheet';
import { LeaveHouseholdButton } from '@/components/caregivers/LeaveHouseholdButton';
import { MemberRow } from '@/components/caregivers/MemberRow';
import { SentInvitations } from '@/components/caregivers/SentInvitations';
import { SharingIntro } from '@/components/caregivers/SharingIntro';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useSyncRefreshControl } from '@/components/ui/useSyncRefreshControl';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/caregivers/useMembers';

export default function CaregiversScreen(): ReactElement {
  const isOwner = useUser().role === 'owner';
  const membersQuery = useMembers();
  const openOverlay = useOpenOverlay();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <ScreenHeader title="Caregivers" />
      <QueryView query={membersQuery}>
        {(members) => (
          <ScreenContent refreshControl={refreshControl}>
            <SharingIntro />
            <Section title="Your family">
              <RowGroup>
                {members.map((member) => (
                  <MemberRow key={member.userId} member={member} />
                ))}
              </RowGroup>
              <AppText variant="caption" color="muted">
                Only the owner can delete a baby, remove a known allergy or manage caregivers.
                Favorites and questions stay personal.
              </AppText>
            </Section>
            {isOwner && <SentInvitations />}
          </ScreenContent>
        )}
      </QueryView>
      <ActionFooter>
        {isOwner ? (
          <Button
            label="Invite a caregiver"
            icon="person-add-outline"
            onPress={() => openOverlay(<InviteSheet />)}
          />
        ) : (
          <LeaveHouseholdButton />
        )}
      </ActionFooter>
    </Screen>
  );
}
