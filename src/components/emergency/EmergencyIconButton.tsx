import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { openUrgentNotice } from '@/lib/navigation';

/** The EmergencyHelpLink of a header. */
export const EmergencyIconButton = memo(function EmergencyIconButton(): ReactElement {
  return <IconButton icon="medkit" color="red" label="Emergency help" onPress={openUrgentNotice} />;
});
