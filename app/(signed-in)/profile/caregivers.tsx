import type { ReactElement } from 'react';
import { InviteSheet } from '@/components/caregivers/InviteSheet';
import { LeaveHouseholdButton } from '@/components/caregivers/LeaveHouseholdButton';
import { MemberRow } from '@/components/caregivers/MemberRow';
import { SentInvitations } from '@/components/caregivers/SentInvitations';
import { SharingIntro } from '@/components/caregivers/SharingIntro';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Section } from '@/components/ui/layout/Section';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useMembers } from '@/hooks/caregivers/useMembers';

export default function CaregiversScreen(): ReactElement {
  const isOwner = useSignedInUser().role === 'owner';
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
                Only the owner can merge babies, delete one that someone else added, remove a known
                allergy or manage caregivers. Favorites and questions stay personal.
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
