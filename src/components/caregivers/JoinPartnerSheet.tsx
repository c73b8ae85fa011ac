import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useReceivedInvitations } from '@/hooks/caregivers/useInvitations';

export function JoinPartnerSheet(): ReactElement {
  const { email } = useSignedInUser();
  const { close } = useCurrentOverlay();
  const hasInvitation = Boolean(useReceivedInvitations().data?.length);

  useEffect(() => {
    if (hasInvitation) close();
  }, [hasInvitation, close]);

  return (
    <Sheet title="Joining a partner?" footer={<Button label="Got it" onPress={close} />}>
      <AppText>
        If your baby is already in their Spoonlet, there’s nothing to set up. Ask them to open
        Profile, then Caregivers, and invite this address:
      </AppText>
      <Card>
        <AppText selectable variant="item" className="text-center">
          {email}
        </AppText>
      </Card>
      <AppText color="muted">
        Their invitation appears here by itself. If they invited another address, sign out in
        Profile and sign in with that one.
      </AppText>
    </Sheet>
  );
}
