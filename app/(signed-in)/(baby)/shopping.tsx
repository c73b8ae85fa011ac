import type { ReactElement } from 'react';
import { AddItemField } from '@/components/shopping/AddItemField';
import { ShareListButton } from '@/components/shopping/ShareListButton';
import { ShoppingLines } from '@/components/shopping/ShoppingLines';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useHouseholdList } from '@/hooks/shopping/useShoppingItems';

export default function ShoppingScreen(): ReactElement {
  const listQuery = useHouseholdList();

  return (
    <Screen>
      <ScreenHeader
        title="Shopping list"
        action={<ShareListButton lines={listQuery.data?.lines ?? []} />}
      />
      <AddItemField />
      <QueryView query={listQuery}>{(list) => <ShoppingLines list={list} />}</QueryView>
    </Screen>
  );
}
