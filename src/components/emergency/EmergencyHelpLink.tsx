import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { openUrgentNotice } from '@/lib/navigation';

interface EmergencyHelpLinkProps {
  onPress?: () => void;
}

/** Belongs on every screen that blocks the way to the tabs. */
export function EmergencyHelpLink({
  onPress = openUrgentNotice,
}: EmergencyHelpLinkProps): ReactElement {
  return (
    <Button variant="destructiveLink" icon="medkit" label="Emergency help" onPress={onPress} />
  );
}
