import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { useOpenShoppingCount } from '@/hooks/shopping/useShoppingItems';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { formatCount } from '@/utils/formatText';

export function ShoppingFooter(): ReactElement {
  const openCount = useOpenShoppingCount();
  const isCompact = useIsCompactLayout();
  const countText = openCount && !isCompact ? ` · ${formatCount(openCount, 'item')}` : '';

  return (
    <ActionFooter>
      <Button
        icon="cart-outline"
        label={`Shopping list${countText}`}
        onPress={() => router.navigate('/shopping')}
      />
    </ActionFooter>
  );
}
