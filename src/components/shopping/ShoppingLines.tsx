import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ContentList } from '@/components/content/ContentList';
import { CardRow } from '@/components/tracker/CardRow';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useMeasurementSystem } from '@/hooks/recipes/useMeasurementSystem';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { LoadedList } from '@/services/shoppingService';
import type { IsoDate } from '@/utils/dates';
import { memoizeByKey } from '@/utils/memoize';
import { AisleHeading } from './AisleHeading';
import { LineRow } from './LineRow';
import { ListFooter } from './ListFooter';
import { ListNotices } from './ListNotices';
import { listShoppingRows, type ShoppingRow } from './listRows';
import { StaplesHeading } from './StaplesHeading';

interface ShoppingLinesProps {
  list: LoadedList;
}

export function ShoppingLines({ list }: ShoppingLinesProps): ReactElement {
  const [system] = useMeasurementSystem();
  const [showsStaples, setShowsStaples] = useState(false);
  const dateFormatter = useDateFormatter();
  const formatWeekday = useMemo(
    () => memoizeByKey((date: IsoDate) => dateFormatter.formatDate(date, 'shortWeekday'), String),
    [dateFormatter],
  );

  function renderRow({ item: row }: ListRenderItemInfo<ShoppingRow>): ReactElement {
    switch (row.type) {
      case 'heading':
        return <AisleHeading section={row.section} />;
      case 'staplesHeading':
        return (
          <StaplesHeading
            section={row.section}
            isExpanded={showsStaples}
            onToggle={() => setShowsStaples(!showsStaples)}
          />
        );
      case 'line':
        return (
          <CardRow {...row.position}>
            <LineRow line={row.line} system={system} formatWeekday={formatWeekday} />
          </CardRow>
        );
    }
  }

  return (
    <ContentList
      data={listShoppingRows(list.lines, showsStaples)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListHeaderComponent={<ListNotices list={list} />}
      ListFooterComponent={<ListFooter lines={list.lines} />}
      ListEmptyComponent={
        <EmptyState
          pictureId="shopping_cart"
          tone="green"
          title="Nothing to buy yet"
          message="Plan some meals, and their ingredients appear here by aisle. Everyone in the family shares this list."
        >
          <Button
            variant="tinted"
            label="Open the week’s plan"
            onPress={() => router.navigate('/plan')}
          />
        </EmptyState>
      }
    />
  );
}
