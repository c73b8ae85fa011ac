import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { useOpenShoppingCount } from '@/hooks/shopping/useShoppingItems';
import { formatCount } from '@/utils/formatText';

export function ShoppingFooter(): ReactElement {
  const openCount = useOpenShoppingCount();

  return (
    <ActionFooter>
      <Button
        icon="cart-outline"
        label={openCount ? `Shopping list · ${formatCount(openCount, 'item')}` : 'Shopping list'}
        onPress={() => router.navigate('/shopping')}
      />
    </ActionFooter>
  );
}
