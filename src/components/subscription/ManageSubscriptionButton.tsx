import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { showErrorToast } from '@/lib/toast';

export function ManageSubscriptionButton(): ReactElement {
  const { billing } = usePlatformServices();
  const openManagement = useAsyncAction(
    () => billing.openManagement(),
    () => showErrorToast('We couldn’t open the store. Please try again.'),
  );

  return (
    <Button
      variant="link"
      icon="open-outline"
      label="Manage or cancel"
      accessibilityLabel="Manage or cancel subscription"
      onPress={openManagement.run}
    />
  );
}
