import type { FlashListRef } from '@shopify/flash-list';
import { createContext, use, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type ListRef = RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>;

export const ListRefContext = createContext<ListRef>({ current: null });

interface ListCellProps extends ViewProps {
  index: number;
}

/**
 * A layout event arrives asynchronously, so a shorter list can have dropped its row by then.
 * FlashList 2.0.2 throws "not enough layouts" for such an event, in `validateItemSize`.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const listRef = use(ListRefContext);

  function forwardLayout(event: LayoutChangeEvent): void {
    if (listRef.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} cssInterop={false} onLayout={forwardLayout} />;
}
