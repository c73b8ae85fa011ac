import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { HorizontalList } from './HorizontalList';

interface LazyHorizontalListProps {
  /** Enough items to fill the width of a phone. */
  initialItemCount: number;
  children: (maxItemCount: number) => ReactNode;
}

/** Mounts the remaining items once it scrolls, or if the first ones leave nothing to scroll. */
export function LazyHorizontalList({
  initialItemCount,
  children,
}: LazyHorizontalListProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [maxItemCount, setMaxItemCount] = useState(initialItemCount);

  function showAllItems(): void {
    setMaxItemCount(Infinity);
  }

  return (
    <HorizontalList
      onScroll={showAllItems}
      onContentSizeChange={(contentWidth) => contentWidth <= windowWidth && showAllItems()}
    >
      {children(maxItemCount)}
    </HorizontalList>
  );
}
