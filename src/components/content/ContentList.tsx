import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { ListCell, ListRefContext } from './ListCell';

const HORIZONTAL_PADDING = 10;
const BOTTOM_PADDING = 16;

/** A virtualized list with pull-to-refresh. Its header and rows complete the gutter with `px-1.5`. */
export function ContentList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<Item>>(null);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // By default the list follows a row that a search moves, which scrolls the search field away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: HORIZONTAL_PADDING,
          paddingBottom: insets.bottom + BOTTOM_PADDING,
        }}
        {...listProps}
      />
    </ListRefContext>
  );
}
