import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';

export function ShoppingFooter(): ReactElement {
  return (
    <ActionFooter>
      <Button
        icon="cart-outline"
        label="Shopping list"
        onPress={() => router.navigate('/shopping')}
      />
    </ActionFooter>
  );
}
