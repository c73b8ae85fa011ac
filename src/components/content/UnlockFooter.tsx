import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';

export function UnlockFooter(): ReactElement {
  return (
    <ActionFooter>
      <Button
        icon="lock-open-outline"
        label="Unlock with Premium"
        onPress={() => router.navigate('/paywall')}
      />
    </ActionFooter>
  );
}
