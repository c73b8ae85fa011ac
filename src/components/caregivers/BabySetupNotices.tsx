import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useOtherMembers } from '@/hooks/caregivers/useMembers';
import { BabyAudienceNotice } from './BabyAudienceNotice';
import { HouseholdNotices } from './HouseholdNotices';
import { JoinPartnerSheet } from './JoinPartnerSheet';

/** What precedes the form of Baby Setup. An invitation replaces that screen instead. */
export function BabySetupNotices(): ReactElement {
  const openOverlay = useOpenOverlay();
  const isOnlyMember = !useOtherMembers()?.length;

  return (
    <>
      <HouseholdNotices />
      <BabyAudienceNotice />
      {isOnlyMember && (
        <RowGroup>
          <ListRow
            title="Joining a partner?"
            subtitle="Share the baby they’ve set up"
            leading={<IconTile icon="people-outline" tone="purple" />}
            onPress={() => openOverlay(<JoinPartnerSheet />)}
          />
        </RowGroup>
      )}
    </>
  );
}
